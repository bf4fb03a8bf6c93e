import { analystApi, type QueueScope } from '@buriti/contracts/api/analyst';
import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '../../../api/queryKeys';
import { useApi } from '../../../api/useApi';
import { usePagedQuery } from '../../../api/usePagedQuery';

export function useQueue(scope: QueueScope) {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...queryKeys.analystQueue, 'list', scope],
    fetchPage: (cursor, signal) => api.call(analystApi.listQueue, { query: { scope, cursor } }, { signal }),
  });
}

export function useQueueFigures() {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.analystQueue, 'figures'],
    queryFn: async ({ signal }) => (await api.call(analystApi.getQueueFigures, {}, { signal })).data,
  });
}
