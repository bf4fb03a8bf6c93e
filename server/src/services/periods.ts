import { REPORT_TIME_ZONE, type Period } from '@buriti/contracts/staff/period';
import { tz } from '@date-fns/tz';
import { addDays, parseISO, startOfDay } from 'date-fns';

/** Returns the instants at which `period` starts and ends in `timeZone`. `end` is exclusive. */
export function getPeriodBounds(
  { from, to }: Period,
  timeZone = REPORT_TIME_ZONE,
): { start: Date; end: Date } {
  const options = { in: tz(timeZone) };
  return {
    start: new Date(parseISO(from, options)),
    end: new Date(startOfDay(addDays(parseISO(to, options), 1))),
  };
}
