import type { ReferralSummary } from '@buriti/contracts/api/referrals';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useDevice } from '../../../providers/environment';
import { useSession } from '../../../providers/sessionContext';
import { hasContent, isDraftSubmitted, type Draft } from '../drafts/draft';
import { getDraftStore, type DraftState, type DraftStore } from '../drafts/draftStore';

export function useDraftStore(): DraftStore {
  const device = useDevice();
  const { session } = useSession();
  if (!session) throw new Error('useDraftStore requires a signed-in session');
  return getDraftStore(device, session);
}

export function useDraftState<Slice>(selectSlice: (state: DraftState) => Slice): Slice {
  return useStore(useDraftStore().state, selectSlice);
}

/** The drafts that have a file or a note, newest first. */
export function useDrafts(): Draft[] {
  const drafts = useDraftState((state) => state.drafts);
  return Object.values(drafts)
    .filter(hasContent)
    .sort((left, right) => right.createdAt.localeCompare(left.createdAt));
}

/** Deletes each draft whose submit response was lost, once `referrals` shows that it arrived. */
export function useDeleteSubmittedDrafts(referrals: ReferralSummary[] | undefined): void {
  const store = useDraftStore();
  const { drafts, transfers } = useDraftState((state) => state);
  // A draft that is open on a screen above must not vanish from it.
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    for (const draft of Object.values(drafts)) {
      const isSubmitted = referrals?.some((referral) => isDraftSubmitted(draft, referral));
      if (isSubmitted && transfers[draft.id]?.status !== 'sending') void store.deleteDraft(draft);
    }
  }, [isFocused, drafts, transfers, referrals, store]);
}
