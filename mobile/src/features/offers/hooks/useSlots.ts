import { offerApi } from '@buriti/contracts/api/offers';
import { queryKeys } from '../../../api/queryKeys';
import { useApi } from '../../../api/useApi';
import { usePagedQuery } from '../../../api/usePagedQuery';

export function useSlots(offerId: string, enabled = true) {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...queryKeys.slots, offerId],
    fetchPage: (cursor, signal) =>
      api.call(offerApi.listSlots, { params: { id: offerId }, query: { cursor } }, { signal }),
    enabled,
  });
}

export type SlotsQuery = ReturnType<typeof useSlots>;
