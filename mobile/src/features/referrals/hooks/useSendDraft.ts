import type { Referral } from '@buriti/contracts/api/referrals';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../api/useApi';
import { useDevice } from '../../../providers/environment';
import { showToast } from '../../../store/toastStore';
import type { Draft } from '../drafts/draft';
import type { SendProgress } from '../drafts/draftStore';
import { sendDraft } from '../drafts/sendDraft';
import { useDraftStore } from './useDrafts';
import { useCacheReferral } from './useReferrals';

/** The returned function resolves to null if sending fails or is cancelled; the draft's transfer holds the error. */
export function useSendDraft(): (draft: Draft) => Promise<Referral | null> {
  const { t } = useTranslation();
  const api = useApi();
  const device = useDevice();
  const store = useDraftStore();
  const cacheReferral = useCacheReferral();

  return async (draft) => {
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (progress: SendProgress) =>
      store.setTransfer(draft, { status: 'sending', cancel: () => controller.abort(), ...progress });

    onProgress({ fileName: null, fraction: 0 });
    try {
      const referral = await sendDraft({ api, device, store, signal, onProgress }, draft);
      cacheReferral(referral);
      void store.deleteDraft(draft);
      device.haptics.playSuccess();
      showToast(t('referrals.send.sent'));
      return referral;
    } catch (error) {
      const fileName = store.state.getState().transfers[draft.id]?.fileName ?? null;
      store.setTransfer(draft, signal.aborted ? undefined : { status: 'failed', fileName, error });
      return null;
    }
  };
}
