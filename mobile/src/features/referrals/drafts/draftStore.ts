import { createStore } from 'zustand';
import type { Device } from '../../../device/device';
import type { Session } from '../../../device/tokenStorage';
import { hasContent, type Draft } from './draft';

export interface SendProgress {
  /** The file being uploaded, or null before the first upload and after the last. */
  fileName: string | null;
  /** The fraction of the draft's bytes that has been sent. */
  fraction: number;
}

export type Transfer =
  | ({ status: 'sending'; cancel: () => void } & SendProgress)
  | { status: 'failed'; fileName: string | null; error: unknown };

export interface DraftState {
  isLoaded: boolean;
  drafts: Record<string, Draft>;
  /** By draft id. Kept here and not in a screen, so that sending continues when the member navigates away. */
  transfers: Record<string, Transfer | undefined>;
  /** The latest write to the database failed, so a restart would lose changes. */
  hasUnsavedChanges: boolean;
}

export type DraftStore = ReturnType<typeof createDraftStore>;

/** Changes apply to the state synchronously. The returned promises resolve once they are also on disk. */
export function createDraftStore({ database, draftFiles, crashReporter }: Device, accountId: string) {
  const keyPrefix = `${accountId}/`;
  const state = createStore<DraftState>(() => ({
    isLoaded: false,
    drafts: {},
    transfers: {},
    hasUnsavedChanges: false,
  }));
  let isClosed = false;

  async function loadDrafts(): Promise<void> {
    try {
      const rows = await database.drafts.readAll();
      const drafts = rows
        .filter(({ key }) => key.startsWith(keyPrefix))
        .map(({ value }) => JSON.parse(value) as Draft);
      state.setState({ drafts: Object.fromEntries(drafts.map((draft) => [draft.id, draft])) });
    } catch (error) {
      crashReporter.reportError(error);
    }
    state.setState({ isLoaded: true });
  }

  /** Writes the row before deleting files, so that a stored draft never names a deleted file. */
  async function persistDraft(draft: Draft, previousDraft: Draft): Promise<void> {
    // An operation that finishes after sign-out must leave nothing on the device.
    const isKept = !isClosed && (hasContent(draft) || draft.isPickerOpen);
    const keptFileNames = new Set(isKept ? draft.files.map((file) => file.fileName) : []);
    try {
      if (isKept) await database.drafts.write(keyPrefix + draft.id, JSON.stringify(draft));
      else await database.drafts.remove(keyPrefix + draft.id);
      state.setState({ hasUnsavedChanges: false });
      for (const { fileName } of [...previousDraft.files, ...draft.files]) {
        if (!keptFileNames.has(fileName)) await draftFiles.deleteFile(fileName);
      }
    } catch (error) {
      state.setState({ hasUnsavedChanges: true });
      crashReporter.reportError(error);
    }
  }

  /** Returns the latest version of `draft`, or `draft` itself if it is not stored. */
  function getLatest(draft: Draft): Draft {
    return state.getState().drafts[draft.id] ?? draft;
  }

  function updateDraft(draft: Draft, changes: Partial<Draft>): Promise<void> {
    const previousDraft = getLatest(draft);
    const updatedDraft = { ...previousDraft, ...changes };
    state.setState(({ drafts }) => ({ drafts: { ...drafts, [draft.id]: updatedDraft } }));
    return persistDraft(updatedDraft, previousDraft);
  }

  function setTransfer(draft: Draft, transfer: Transfer | undefined): void {
    state.setState(({ transfers }) => ({ transfers: { ...transfers, [draft.id]: transfer } }));
  }

  function deleteDraft(draft: Draft): Promise<void> {
    const { [draft.id]: previousDraft = draft, ...drafts } = state.getState().drafts;
    state.setState({ drafts });
    setTransfer(draft, undefined);
    return persistDraft({ ...draft, files: [], note: '', isPickerOpen: false }, previousDraft);
  }

  function close(): void {
    isClosed = true;
    for (const transfer of Object.values(state.getState().transfers)) {
      if (transfer?.status === 'sending') transfer.cancel();
    }
  }

  return { state, loaded: loadDrafts(), getLatest, updateDraft, deleteDraft, setTransfer, close };
}

const openStores = new WeakMap<Device, { session: Session; store: DraftStore }>();

/** Returns the one store that all screens of `session` share. */
export function getDraftStore(device: Device, session: Session): DraftStore {
  const entry = openStores.get(device);
  if (entry?.session === session) return entry.store;
  const store = createDraftStore(device, session.accountId);
  openStores.set(device, { session, store });
  return store;
}

/** Cancels uploads and deletes the drafts' files. The session store clears their table. */
export async function clearDrafts(device: Device): Promise<void> {
  openStores.get(device)?.store.close();
  openStores.delete(device);
  await device.draftFiles.deleteAllFiles();
}
