import type { ReportFilter } from '@buriti/contracts/staff/finance';
import * as z from 'zod';
import { usePeriod } from '../../../hooks/usePeriod';
import { useUrlFilters } from '../../../hooks/useUrlFilters';

export function useReportFilter() {
  const [period, setPeriod] = usePeriod();
  const [{ scope }, setFilters] = useUrlFilters({ scope: z.literal('flagged') });
  const filter: ReportFilter = { ...period, scope: scope ?? 'period' };
  return {
    filter,
    setPeriod,
    setFlaggedOnly: (isOn: boolean) => setFilters({ scope: isOn ? 'flagged' : undefined }),
  };
}
