import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/feedback/ConfirmDialog';
import { Notice } from '../../../components/feedback/Notice';
import { ListRow } from '../../../components/ui/ListRow';
import { useMember } from '../../../hooks/useMember';
import { useSignOut } from '../../../hooks/useSignOut';

export function SignOutRow() {
  const { t } = useTranslation();
  const { active, personalEmail } = useMember();
  const signOut = useSignOut();
  const [isConfirming, setConfirming] = useState(false);

  return (
    <>
      <ListRow
        icon="log-out"
        tone="neutral"
        title={t('profile.signOut.action')}
        onPress={() => setConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        title={t('profile.signOut.title')}
        message={t('profile.signOut.message')}
        confirmLabel={t('profile.signOut.action')}
        onConfirm={signOut}
        onDismiss={() => setConfirming(false)}
      >
        {!active && !personalEmail && <Notice tone="warning" message={t('profile.signOut.lockedOut')} />}
      </ConfirmDialog>
    </>
  );
}
