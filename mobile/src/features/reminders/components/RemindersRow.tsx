import { memberApi } from '@buriti/contracts/api/member';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../../../api/queryKeys';
import { useApi } from '../../../api/useApi';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { Button } from '../../../components/ui/Button';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useMember } from '../../../hooks/useMember';
import { useDevice } from '../../../providers/environment';
import { useNotificationPermission } from '../hooks/useNotificationPermission';

/** One switch for reminders by e-mail and by notification. */
export function RemindersRow() {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const { notifications } = useDevice();
  const { remindersEnabled } = useMember();
  const isOffline = useIsOffline();
  const { permission, requestPermission } = useNotificationPermission();
  const saveMutation = useMutation({
    mutationFn: (isEnabled: boolean) =>
      api.call(memberApi.savePreferences, { body: { remindersEnabled: isEnabled } }),
    onSuccess: ({ data }) => queryClient.setQueryData(queryKeys.member, data),
  });

  return (
    <>
      <SwitchRow
        icon="notifications"
        title={t('reminders.title')}
        description={t(permission === 'granted' ? 'reminders.byNotificationAndMail' : 'reminders.byMail')}
        value={saveMutation.isPending ? saveMutation.variables : remindersEnabled}
        disabled={isOffline || saveMutation.isPending}
        onValueChange={(isEnabled) => saveMutation.mutate(isEnabled)}
      />
      {remindersEnabled && permission === 'requestable' && (
        <Button variant="text" label={t('reminders.allow')} onPress={requestPermission} />
      )}
      {remindersEnabled && permission === 'blocked' && (
        <Button variant="text" label={t('reminders.openSettings')} onPress={notifications.openSettings} />
      )}
      <ErrorNotice error={saveMutation.error} />
    </>
  );
}
