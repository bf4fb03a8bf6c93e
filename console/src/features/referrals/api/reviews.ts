import type { Review } from '@buriti/contracts/api/analyst';
import { staffReferralApi } from '@buriti/contracts/staff/referrals';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { toast } from 'sonner';
import { hasErrorCode } from '../../../api/ApiError';
import { queryClient } from '../../../api/queryClient';
import { getQueryKey } from '../../../api/queryKeys';
import { useApiMutation } from '../../../api/useApiMutation';
import { buildQueryOptions } from '../../../api/useApiQuery';
import { useErrorMessage } from '../../../hooks/useErrorMessage';

export const QUEUE_PATH = '/referrals';
/** Long enough that opening a referral that was just claimed does not fetch it again. */
const REVIEW_STALE_TIME_MS = 5_000;

function getReviewKey(id: string) {
  return getQueryKey(staffReferralApi.getReview, { params: { id } });
}

export function cacheReview({ data }: { data: Review }): void {
  queryClient.setQueryData(getReviewKey(data.id), { data });
}

/** Follows no live topic: each fetch is audited, so other referrals' events must not repeat it. */
export function useReview(id: string) {
  return useQuery({
    ...buildQueryOptions(staffReferralApi.getReview, { params: { id } }),
    staleTime: REVIEW_STALE_TIME_MS,
  });
}

/** Shows the failure of a change, and reloads the referral if someone else changed it first. */
export function useReviewErrorHandler(id: string): (error: Error) => void {
  const getErrorMessage = useErrorMessage();
  return (error) => {
    toast.error(getErrorMessage(error));
    if (hasErrorCode(error, 'referral_claimed') || hasErrorCode(error, 'invalid_state')) {
      void queryClient.invalidateQueries({ queryKey: getReviewKey(id) });
    }
  };
}

/** Claims and opens the oldest available referral, or returns to the queue if there is none. */
export function useOpenNextReferral() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const mutation = useApiMutation(staffReferralApi.claimNextReferral, {
    onSuccess: ({ data }) => {
      if (data) cacheReview({ data });
      else toast.info(t('referrals.queue.noneAvailable'));
      return navigate(data ? `${QUEUE_PATH}/${data.id}` : QUEUE_PATH);
    },
  });

  function openNextReferral(): void {
    if (!mutation.isPending) mutation.mutate({});
  }

  return { openNextReferral, isOpeningNext: mutation.isPending };
}
