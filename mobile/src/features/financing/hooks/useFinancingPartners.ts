import { financingApi } from '@buriti/contracts/api/financing';
import type { Category } from '@buriti/contracts/api/offers';
import { queryKeys } from '../../../api/queryKeys';
import { useApi } from '../../../api/useApi';
import { usePagedQuery } from '../../../api/usePagedQuery';

export function useFinancingPartners(category: Category | undefined) {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...queryKeys.financing, category ?? 'all'],
    fetchPage: (cursor, signal) =>
      api.call(financingApi.listPartners, { query: { category, cursor } }, { signal }),
  });
}
