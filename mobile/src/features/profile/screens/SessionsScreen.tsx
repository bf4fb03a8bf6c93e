import type { MemberSession } from '@buriti/contracts/api/account';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/feedback/ConfirmDialog';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { Notice } from '../../../components/feedback/Notice';
import { PagedList } from '../../../components/layout/PagedList';
import { Screen } from '../../../components/layout/Screen';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { useFormat } from '../../../hooks/useFormat';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { showToast } from '../../../store/toastStore';
import { useEndSession, useSessions } from '../hooks/useSessions';

export function SessionsScreen() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const isOffline = useIsOffline();
  const sessionsQuery = useSessions();
  const endMutation = useEndSession();
  const [selectedSession, setSelectedSession] = useState<MemberSession | null>(null);

  function getDeviceName({ current, deviceName }: MemberSession): string {
    return current ? t('profile.sessions.current') : (deviceName ?? t('profile.sessions.unnamedDevice'));
  }

  function closeDialog(): void {
    setSelectedSession(null);
    endMutation.reset();
  }

  function handleEnded(): void {
    closeDialog();
    showToast(t('profile.sessions.ended'));
  }

  return (
    <Screen scroll={false} title={t('profile.sessions.title')}>
      <PagedList
        query={sessionsQuery}
        header={<Notice tone="info" icon="shield-checkmark" message={t('profile.sessions.intro')} />}
        // The list always holds the current session.
        empty={<></>}
        renderItem={(session) => (
          <Card>
            <ListRow
              icon="phone-portrait"
              tone={session.current ? 'success' : 'info'}
              title={getDeviceName(session)}
              description={t('profile.sessions.signedInAt', { date: formatDateTime(session.createdAt) })}
            />
            {!session.current && (
              <Button
                compact
                variant="danger"
                label={t('profile.sessions.end')}
                accessibilityLabel={t('profile.sessions.endDevice', { deviceName: getDeviceName(session) })}
                disabled={isOffline}
                onPress={() => setSelectedSession(session)}
              />
            )}
          </Card>
        )}
      />
      {selectedSession && (
        <ConfirmDialog
          danger
          visible
          title={t('profile.sessions.endDevice', { deviceName: getDeviceName(selectedSession) })}
          message={t('profile.sessions.endMessage')}
          confirmLabel={t('profile.sessions.end')}
          busy={endMutation.isPending}
          onConfirm={() => endMutation.mutate(selectedSession.id, { onSuccess: handleEnded })}
          onDismiss={closeDialog}
        >
          <ErrorNotice error={endMutation.error} />
        </ConfirmDialog>
      )}
    </Screen>
  );
}
