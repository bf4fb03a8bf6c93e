import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/feedback/ConfirmDialog';
import { Button } from '../../../components/ui/Button';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { Draft } from '../drafts/draft';
import { useDraftStore } from '../hooks/useDrafts';

export function DiscardDraftButton({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const store = useDraftStore();
  const navigation = useAppNavigation();
  const [isConfirming, setConfirming] = useState(false);

  function discardDraft() {
    void store.deleteDraft(draft);
    navigation.goBack();
  }

  return (
    <>
      <Button
        variant="text"
        icon="trash-outline"
        label={t('referrals.discard.action')}
        onPress={() => setConfirming(true)}
      />
      <ConfirmDialog
        danger
        visible={isConfirming}
        title={t('referrals.discard.title')}
        message={t('referrals.discard.message')}
        confirmLabel={t('referrals.discard.confirm')}
        onConfirm={discardDraft}
        onDismiss={() => setConfirming(false)}
      />
    </>
  );
}
