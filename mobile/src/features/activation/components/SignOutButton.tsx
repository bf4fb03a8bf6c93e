import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/feedback/ConfirmDialog';
import { IconButton } from '../../../components/ui/IconButton';
import { useSignOut } from '../../../hooks/useSignOut';

/** The way out of the onboarding screens, which have no back button. */
export function SignOutButton() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const [isDialogVisible, setDialogVisible] = useState(false);
  return (
    <>
      <IconButton
        variant="header"
        icon="log-out-outline"
        label={t('activation.signOut.action')}
        onPress={() => setDialogVisible(true)}
      />
      <ConfirmDialog
        danger
        visible={isDialogVisible}
        title={t('activation.signOut.title')}
        message={t('activation.signOut.message')}
        confirmLabel={t('activation.signOut.action')}
        onConfirm={signOut}
        onDismiss={() => setDialogVisible(false)}
      />
    </>
  );
}
