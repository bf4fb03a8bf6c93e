import { MAX_FILE_BYTES } from '@buriti/contracts/rules/referrals';
import { createFakeDevice, type FakeDevice } from '../../../../test/fakes/device';
import { PICKED_PHOTO } from '../../../../test/fakes/filePicker';
import { addPickedFiles } from './addPickedFiles';
import { createDraft, type Draft } from './draft';
import { clearDrafts, getDraftStore, type DraftStore } from './draftStore';

let device: FakeDevice;
let store: DraftStore;
let draft: Draft;

async function openStore(accountId = 'member-1'): Promise<DraftStore> {
  const openedStore = getDraftStore(device, { token: 'token', accountId });
  await openedStore.loaded;
  return openedStore;
}

beforeEach(async () => {
  device = createFakeDevice();
  store = await openStore();
  draft = createDraft();
  await addPickedFiles(device, store, draft, [PICKED_PHOTO]);
});

it('restores a draft after a restart', async () => {
  expect((await openStore()).state.getState().drafts).toEqual({ [draft.id]: store.getLatest(draft) });
});

it("does not load another account's drafts", async () => {
  expect((await openStore('member-2')).state.getState().drafts).toEqual({});
});

it('deletes the row and the files of a discarded draft', async () => {
  await store.deleteDraft(draft);
  expect([await device.database.drafts.readAll(), device.draftFiles.listSourceUris()]).toEqual([[], []]);
});

it('stores nothing from a picker that returns after sign-out', async () => {
  await Promise.all([device.database.drafts.clear(), clearDrafts(device)]);
  await addPickedFiles(device, store, draft, [PICKED_PHOTO]);
  expect([await device.database.drafts.readAll(), device.draftFiles.listSourceUris()]).toEqual([[], []]);
});

it('cancels an upload at sign-out', async () => {
  const cancel = jest.fn();
  store.setTransfer(draft, { status: 'sending', fileName: null, fraction: 0, cancel });
  await clearDrafts(device);
  expect(cancel).toHaveBeenCalledTimes(1);
});

it('keeps and flags a change that the database refused', async () => {
  jest.spyOn(device.database.drafts, 'write').mockRejectedValue(new Error('disk full'));
  await store.updateDraft(draft, { note: 'Manhã' });
  expect(store.state.getState()).toMatchObject({
    hasUnsavedChanges: true,
    drafts: { [draft.id]: { note: 'Manhã' } },
  });
});

describe('addPickedFiles', () => {
  it('stores the re-encoded photo, not the picked one', () => {
    expect(device.draftFiles.listSourceUris()).toEqual(['file:///cache/encoded.jpg']);
  });

  it('stops at five pages', async () => {
    const photos = Array.from({ length: 5 }, () => PICKED_PHOTO);
    await expect(addPickedFiles(device, store, draft, photos)).rejects.toMatchObject({
      code: 'too_many_pages',
    });
    expect(store.getLatest(draft).files).toHaveLength(5);
  });

  it('refuses a file over 10 MB and keeps no copy', async () => {
    const saveFile = device.draftFiles.saveFile.getMockImplementation();
    device.draftFiles.saveFile.mockImplementationOnce(async (fileName, uri) => {
      await saveFile?.(fileName, uri);
      return MAX_FILE_BYTES + 1;
    });
    const pickedFiles = await device.filePicker.pickDocuments();
    await expect(addPickedFiles(device, store, draft, pickedFiles)).rejects.toMatchObject({
      code: 'file_too_large',
    });
    expect(device.draftFiles.listSourceUris()).toHaveLength(1);
  });

  it('adds the other photos when one cannot be decoded', async () => {
    device.filePicker.encodePhoto.mockRejectedValueOnce(new Error('Could not load the image'));
    await expect(addPickedFiles(device, store, draft, [PICKED_PHOTO, PICKED_PHOTO])).rejects.toMatchObject({
      code: 'file_corrupt',
    });
    expect(store.getLatest(draft).files).toHaveLength(2);
  });
});
