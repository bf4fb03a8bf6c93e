import { REPORT_TIME_ZONE, type Period } from '@buriti/contracts/staff/period';
import { tz } from '@date-fns/tz';
import { addDays, parseISO, startOfDay } from 'date-fns';

/** Returns the instants at which `period` starts and ends in REPORT_TIME_ZONE. `end` is exclusive. */
export function getPeriodBounds({ from, to }: Period): { start: Date; end: Date } {
  const options = { in: tz(REPORT_TIME_ZONE) };
  return {
    start: new Date(parseISO(from, options)),
    end: new Date(startOfDay(addDays(parseISO(to, options), 1))),
  };
}
