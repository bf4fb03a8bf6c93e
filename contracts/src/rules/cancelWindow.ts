import { subHours } from 'date-fns/subHours';

export const CANCEL_WINDOW_HOURS = 24;

export function getCancelDeadline(startsAt: Date): Date {
  return subHours(startsAt, CANCEL_WINDOW_HOURS);
}

/** Also governs rescheduling. The deadline is inclusive; a walk-in booking (`startsAt` null) has none. */
export function isCancelWindowOpen(startsAt: Date | null, now: Date): boolean {
  return startsAt === null || now <= getCancelDeadline(startsAt);
}
