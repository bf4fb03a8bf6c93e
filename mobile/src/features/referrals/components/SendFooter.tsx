import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ApiError } from '../../../api/ApiError';
import { Notice } from '../../../components/feedback/Notice';
import { OfflineNote } from '../../../components/feedback/OfflineNote';
import { Button } from '../../../components/ui/Button';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useMember } from '../../../hooks/useMember';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { showToast } from '../../../store/toastStore';
import type { Draft } from '../drafts/draft';
import { useDraftState } from '../hooks/useDrafts';
import { useSendDraft } from '../hooks/useSendDraft';
import { SendProgressBar } from './SendProgressBar';

export function SendFooter({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const member = useMember();
  const isOffline = useIsOffline();
  const getErrorMessage = useErrorMessage();
  const sendDraft = useSendDraft();
  const transfer = useDraftState((state) => state.transfers[draft.id]);

  async function handleSend() {
    Keyboard.dismiss();
    const referral = await sendDraft(draft);
    // The member may have left the screen while the upload continued.
    if (!navigation.isFocused()) {
      if (!referral) showToast(t('referrals.send.failedInBackground'));
    } else if (referral) {
      navigation.popTo('ReferralDetail', { referralId: referral.id });
    }
  }

  function getFailureMessage(error: unknown): string {
    const isPatientDeleted = error instanceof ApiError && error.fields?.dependantId === 'not_found';
    return isPatientDeleted ? t('referrals.send.patientDeleted') : getErrorMessage(error);
  }

  if (transfer?.status === 'sending')
    return <SendProgressBar draft={draft} progress={transfer} onCancel={transfer.cancel} />;

  const isRetry = transfer !== undefined || draft.files.some((file) => file.serverFileId !== null);
  return (
    <>
      <OfflineNote message={t('referrals.send.offline')} />
      {transfer && !isOffline && (
        <Notice
          tone="danger"
          title={t('referrals.send.failed')}
          message={getFailureMessage(transfer.error)}
        />
      )}
      <Button
        icon={isRetry ? 'refresh' : 'paper-plane-outline'}
        label={t(isRetry ? 'common.actions.retry' : 'referrals.send.action')}
        disabled={isOffline || !member.active || draft.isPickerOpen || draft.files.length === 0}
        onPress={handleSend}
      />
    </>
  );
}
