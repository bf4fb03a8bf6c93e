import { analystApi, type AnswerInput, type Review } from '@buriti/contracts/api/analyst';
import { useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { hasErrorCode } from '../../../api/ApiError';
import { queryKeys } from '../../../api/queryKeys';
import { useApi } from '../../../api/useApi';

/** Outside the live `analystQueue` root: each fetch is audited, so other referrals' events must not repeat it. */
function getReviewKey(id: string) {
  return ['analystReview', id];
}

function cacheReview(queryClient: QueryClient, review: Review | null): void {
  if (review) queryClient.setQueryData(getReviewKey(review.id), review);
  void queryClient.invalidateQueries({ queryKey: queryKeys.analystQueue });
}

export function useReview(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: getReviewKey(id),
    queryFn: async ({ signal }) =>
      (await api.call(analystApi.getReview, { params: { id } }, { signal })).data,
    gcTime: 0,
  });
}

export function useClaimNextReferral() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.call(analystApi.claimNextReferral, {}),
    onSuccess: ({ data }) => cacheReview(queryClient, data),
  });
}

export function useReviewMutations(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const params = { id };
  const callbacks = {
    onSuccess: ({ data }: { data: Review }) => cacheReview(queryClient, data),
    onError: (error: Error) => {
      const isStale = hasErrorCode(error, 'referral_claimed', 'invalid_state');
      if (isStale) void queryClient.invalidateQueries({ queryKey: getReviewKey(id) });
    },
  };

  return {
    claim: useMutation({ mutationFn: () => api.call(analystApi.claimReferral, { params }), ...callbacks }),
    release: useMutation({
      mutationFn: () => api.call(analystApi.releaseReferral, { params }),
      ...callbacks,
    }),
    close: useMutation({ mutationFn: () => api.call(analystApi.closeReferral, { params }), ...callbacks }),
    answer: useMutation({
      mutationFn: (body: AnswerInput) => api.call(analystApi.answerReferral, { params, body }),
      ...callbacks,
    }),
  };
}
