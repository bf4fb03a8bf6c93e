import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/feedback/ConfirmDialog';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { Button } from '../../../components/ui/Button';
import { useIsOffline } from '../../../hooks/useIsOffline';

/** The parent stops rendering it once the referral is closed, which also removes the dialog. */
export function CloseReferralButton({ mutation }: { mutation: UseMutationResult<unknown, Error, void> }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isConfirming, setConfirming] = useState(false);

  return (
    <>
      <Button
        variant="text"
        icon="archive-outline"
        label={t('referrals.close.action')}
        disabled={isOffline}
        onPress={() => setConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        title={t('referrals.close.title')}
        message={t('referrals.close.message')}
        confirmLabel={t('referrals.close.confirm')}
        busy={mutation.isPending}
        onConfirm={() => mutation.mutate()}
        onDismiss={() => setConfirming(false)}
      >
        <ErrorNotice error={mutation.error} />
      </ConfirmDialog>
    </>
  );
}
