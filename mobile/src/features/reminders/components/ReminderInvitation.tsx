import { useTranslation } from 'react-i18next';
import { SectionCard } from '../../../components/composite/SectionCard';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { useMember } from '../../../hooks/useMember';
import { useNotificationPermission } from '../hooks/useNotificationPermission';

/** Explains reminders before the system's permission prompt, which iOS shows only once. */
export function ReminderInvitation() {
  const { t } = useTranslation();
  const { remindersEnabled } = useMember();
  const { permission, requestPermission } = useNotificationPermission();
  if (!remindersEnabled || permission !== 'requestable') return null;

  return (
    <SectionCard icon="notifications" title={t('reminders.invitation.title')}>
      <Text color="textSecondary">{t('reminders.invitation.message')}</Text>
      <Button variant="tonal" label={t('reminders.allow')} onPress={requestPermission} />
    </SectionCard>
  );
}
