import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/feedback/ConfirmDialog';
import { useFormat } from '../../../hooks/useFormat';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useSignInAlert } from '../hooks/useSessions';

export function SignInAlertDialog() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const navigation = useAppNavigation();
  const { alert, dismissAlert } = useSignInAlert();
  if (!alert) return null;

  return (
    <ConfirmDialog
      visible
      requiresChoice
      title={t('profile.signInAlert.title')}
      message={t('profile.signInAlert.message', {
        deviceName: alert.deviceName ?? t('profile.sessions.unnamedDevice'),
        date: formatDateTime(alert.signedInAt),
      })}
      cancelLabel={t('profile.signInAlert.acknowledge')}
      confirmLabel={t('profile.signInAlert.review')}
      onDismiss={() => dismissAlert(alert.id)}
      onConfirm={() => {
        dismissAlert(alert.id);
        navigation.navigate('Sessions');
      }}
    />
  );
}
