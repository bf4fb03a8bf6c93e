import { accountApi } from '@buriti/contracts/api/account';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../../../api/queryKeys';
import { useApi } from '../../../api/useApi';
import { useSession } from '../../../providers/sessionContext';
import { showToast } from '../../../store/toastStore';

// A booking stops being refundable as time passes, which no live event reports.
const PREVIEW_REFRESH_INTERVAL_MS = 30_000;

/** Never cached: a stale preview could promise a refund that is no longer due. */
export function useDeletionPreview() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.deletionPreview,
    queryFn: async ({ signal }) => (await api.call(accountApi.previewDeletion, {}, { signal })).data,
    gcTime: 0,
    staleTime: 0,
    refetchInterval: PREVIEW_REFRESH_INTERVAL_MS,
  });
}

export function useDeleteAccount() {
  const { t } = useTranslation();
  const { api, endSession } = useSession();
  return useMutation({
    mutationFn: () => api.call(accountApi.deleteAccount, {}),
    onSuccess: async () => {
      await endSession();
      showToast(t('profile.deletion.done'));
    },
  });
}
