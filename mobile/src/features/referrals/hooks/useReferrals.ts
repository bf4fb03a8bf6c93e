import { referralApi, type Referral, type ReferralSummary } from '@buriti/contracts/api/referrals';
import type { Page } from '@buriti/contracts/endpoint';
import { useMutation, useQuery, useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { queryKeys } from '../../../api/queryKeys';
import { useApi } from '../../../api/useApi';
import { usePagedQuery } from '../../../api/usePagedQuery';

const LIST_KEY = [...queryKeys.referrals, 'list'];

export function useReferrals() {
  const api = useApi();
  return usePagedQuery({
    queryKey: LIST_KEY,
    fetchPage: (cursor, signal) => api.call(referralApi.listReferrals, { query: { cursor } }, { signal }),
  });
}

/** `summary` comes from the cached list until `query` has data, so the screen renders at once and offline. */
export function useReferral(id: string) {
  const api = useApi();
  const list = useQueryClient().getQueryData<InfiniteData<Page<ReferralSummary>>>(LIST_KEY);
  const query = useQuery({
    queryKey: [...queryKeys.referrals, id],
    queryFn: async ({ signal }) =>
      (await api.call(referralApi.getReferral, { params: { id } }, { signal })).data,
  });
  const summary =
    query.data ?? list?.pages.flatMap((page) => page.data).find((referral) => referral.id === id);
  return { query, summary };
}

export function useCacheReferral(): (referral: Referral) => void {
  const queryClient = useQueryClient();
  return (referral) => {
    queryClient.setQueryData([...queryKeys.referrals, referral.id], referral);
    // The referral itself is invalidated too, since an analyst may have changed it while the response was in transit.
    void queryClient.invalidateQueries({ queryKey: queryKeys.referrals });
  };
}

export function useCloseReferral(id: string) {
  const api = useApi();
  const cacheReferral = useCacheReferral();
  return useMutation({
    mutationFn: () => api.call(referralApi.closeReferral, { params: { id } }),
    onSuccess: ({ data }) => cacheReferral(data),
  });
}
