import { clamp } from 'date-fns/clamp';
import { subHours } from 'date-fns/subHours';

const EARLY_REMINDER_HOURS = 48;
const SAME_DAY_MIN_NOTICE_HOURS = 2;
const SAME_DAY_LOCAL_TIME = '07:00:00';

export type ReminderKind = 'two_days' | 'same_day';

/**
 * `startsAt` carries the provider's offset. The same-day reminder is at 07:00 there, or two hours before
 * an earlier visit, but never on the previous day.
 */
export function getReminderTimes(startsAt: string): { kind: ReminderKind; remindAt: Date }[] {
  const start = new Date(startsAt);
  const getInstantOnVisitDay = (localTime: string) => new Date(startsAt.replace(/T[\d:.]+/, `T${localTime}`));
  const sameDayRange = {
    start: getInstantOnVisitDay('00:00:00'),
    end: getInstantOnVisitDay(SAME_DAY_LOCAL_TIME),
  };
  return [
    { kind: 'two_days', remindAt: subHours(start, EARLY_REMINDER_HOURS) },
    { kind: 'same_day', remindAt: clamp(subHours(start, SAME_DAY_MIN_NOTICE_HOURS), sameDayRange) },
  ];
}
