import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../../../api/queryKeys';
import { useDevice } from '../../../providers/environment';

export function useNotificationPermission() {
  const { t } = useTranslation();
  const { notifications } = useDevice();
  const queryClient = useQueryClient();
  // Always stale, so that it is read again when the member returns from the settings app.
  const { data: permission } = useQuery({
    queryKey: queryKeys.notificationPermission,
    queryFn: notifications.getPermission,
    networkMode: 'always',
    staleTime: 0,
  });
  const { mutate } = useMutation({
    mutationFn: () => notifications.requestPermission(t('reminders.title')),
    onSuccess: (result) => queryClient.setQueryData(queryKeys.notificationPermission, result),
  });
  return { permission, requestPermission: () => mutate() };
}
