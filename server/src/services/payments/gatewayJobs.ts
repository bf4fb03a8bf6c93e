import { addMilliseconds } from 'date-fns';

/** Runs after other due jobs, so that the backlog of a hanging gateway does not delay mail. */
export const GATEWAY_JOB_PRIORITY = 1;

const MIN_DELAY_MS = 5_000;

/** Exponential backoff without a counter: the delay is half the time elapsed since `startedAt`. */
export function getNextPollTime(startedAt: Date, now: Date, maxDelayMs: number): Date {
  const elapsedMs = now.getTime() - startedAt.getTime();
  return addMilliseconds(now, Math.min(Math.max(elapsedMs / 2, MIN_DELAY_MS), maxDelayMs));
}
