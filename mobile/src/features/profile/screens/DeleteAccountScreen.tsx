import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/feedback/ConfirmDialog';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { Notice } from '../../../components/feedback/Notice';
import { OfflineNote } from '../../../components/feedback/OfflineNote';
import { QueryState } from '../../../components/feedback/QueryState';
import { Screen } from '../../../components/layout/Screen';
import { Button } from '../../../components/ui/Button';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { DeletionSummary } from '../components/DeletionSummary';
import { useDeleteAccount, useDeletionPreview } from '../hooks/useAccountDeletion';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const previewQuery = useDeletionPreview();
  const deleteMutation = useDeleteAccount();
  const [isConfirming, setConfirming] = useState(false);

  return (
    <Screen
      title={t('profile.deletion.title')}
      subtitle={t('profile.deletion.subtitle')}
      footer={
        <>
          <OfflineNote />
          <Button
            variant="danger"
            label={t('profile.deletion.action')}
            disabled={isOffline || !previewQuery.data}
            onPress={() => setConfirming(true)}
          />
        </>
      }
    >
      <Notice tone="warning" message={t('profile.deletion.irreversible')} />
      <QueryState query={previewQuery}>{(preview) => <DeletionSummary preview={preview} />}</QueryState>
      <ConfirmDialog
        danger
        visible={isConfirming}
        title={t('profile.deletion.confirmTitle')}
        message={t('profile.deletion.irreversible')}
        confirmLabel={t('profile.deletion.confirm')}
        busy={deleteMutation.isPending}
        onConfirm={() => deleteMutation.mutate()}
        onDismiss={() => setConfirming(false)}
      >
        <ErrorNotice error={deleteMutation.error} />
      </ConfirmDialog>
    </Screen>
  );
}
