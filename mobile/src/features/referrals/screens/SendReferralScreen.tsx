import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { Screen } from '../../../components/layout/Screen';
import type { ScreenProps } from '../../../navigation/types';
import { InactiveMemberNotice } from '../../profile/components/InactiveMemberNotice';
import { AnalystRequestNotice } from '../components/AnalystRequestNotice';
import { DiscardDraftButton } from '../components/DiscardDraftButton';
import { DraftCard } from '../components/DraftCard';
import { DraftDetails } from '../components/DraftDetails';
import { DraftFilesCard } from '../components/DraftFilesCard';
import { SendFooter } from '../components/SendFooter';
import { createDraft, hasContent } from '../drafts/draft';
import { useDrafts, useDraftState } from '../hooks/useDrafts';

export function SendReferralScreen({ route }: ScreenProps<'SendReferral'>) {
  const { t } = useTranslation();
  const [blankDraft] = useState(() => createDraft(route.params?.unclearReferralId));
  const { isLoaded, drafts, transfers, hasUnsavedChanges } = useDraftState((state) => state);
  const [latestDraft] = useDrafts();
  const draft = drafts[route.params?.draftId ?? ''] ?? drafts[blankDraft.id] ?? blankDraft;
  const isSending = transfers[draft.id]?.status === 'sending';
  const isReadOnly = isSending || draft.isSubmitUnconfirmed;
  const title = t(draft.isResubmission ? 'referrals.send.newPagesTitle' : 'referrals.send.title');

  if (!isLoaded) {
    return (
      <Screen title={title}>
        <Skeleton />
      </Screen>
    );
  }

  return (
    <Screen title={title} footer={<SendFooter draft={draft} />}>
      <InactiveMemberNotice />
      {hasUnsavedChanges && <Notice tone="danger" message={t('referrals.send.unsaved')} />}
      {draft.isSubmitUnconfirmed && !isSending && (
        <Notice tone="info" message={t('referrals.send.unconfirmed')} />
      )}
      {draft === blankDraft && !draft.isResubmission && latestDraft && <DraftCard draft={latestDraft} />}
      {draft.isResubmission && <AnalystRequestNotice referralId={draft.id} />}
      <DraftFilesCard key={draft.id} draft={draft} isReadOnly={isReadOnly} />
      {!draft.isResubmission && !isReadOnly && <DraftDetails draft={draft} />}
      {hasContent(draft) && !isSending && !draft.isPickerOpen && <DiscardDraftButton draft={draft} />}
    </Screen>
  );
}
