import { addMilliseconds } from 'date-fns';

const MIN_DELAY_MS = 5_000;

/** Exponential backoff without a counter: the delay is half the time elapsed since `startedAt`. */
export function getNextPollTime(startedAt: Date, now: Date, maxDelayMs: number): Date {
  const elapsedMs = now.getTime() - startedAt.getTime();
  return addMilliseconds(now, Math.min(Math.max(elapsedMs / 2, MIN_DELAY_MS), maxDelayMs));
}
