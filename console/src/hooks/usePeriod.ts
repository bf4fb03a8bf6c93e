import { dateField } from '@buriti/contracts/fields';
import { periodQuery, REPORT_TIME_ZONE, type Period } from '@buriti/contracts/staff/period';
import { TZDate } from '@date-fns/tz';
import { formatISO, subDays } from 'date-fns';
import { useUrlFilters } from './useUrlFilters';

const DEFAULT_DAY_COUNT = 30;

/** Returns the last `dayCount` days, today included. */
export function getRecentPeriod(dayCount: number): Period {
  const today = TZDate.tz(REPORT_TIME_ZONE);
  return {
    from: formatISO(subDays(today, dayCount - 1), { representation: 'date' }),
    to: formatISO(today, { representation: 'date' }),
  };
}

export function usePeriod(): [Period, (period: Period) => void] {
  const [filters, setFilters] = useUrlFilters({ from: dateField, to: dateField });
  return [periodQuery.safeParse(filters).data ?? getRecentPeriod(DEFAULT_DAY_COUNT), setFilters];
}
