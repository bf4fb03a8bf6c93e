import { useStore } from 'zustand';
import { useDevice } from '../../../providers/environment';
import { useSession } from '../../../providers/sessionContext';
import { hasContent, type Draft } from '../drafts/draft';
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
