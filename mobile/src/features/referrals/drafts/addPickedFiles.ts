import { countPages, MAX_FILE_BYTES, MAX_SUBMISSION_PAGES } from '@buriti/contracts/rules/referrals';
import { randomUUID } from 'expo-crypto';
import { ApiError } from '../../../api/ApiError';
import type { Device } from '../../../device/device';
import type { PickedFile } from '../../../device/filePicker';
import type { Draft, DraftFile } from './draft';
import type { DraftStore } from './draftStore';

const FILE_EXTENSIONS = { photo: 'jpg', pdf: 'pdf' };

async function encodePhoto({ filePicker }: Device, uri: string): Promise<string> {
  try {
    return await filePicker.encodePhoto(uri);
  } catch {
    throw new ApiError('file_corrupt');
  }
}

async function saveDraftFile(device: Device, { kind, uri, name }: PickedFile): Promise<DraftFile> {
  const fileName = `${randomUUID()}.${FILE_EXTENSIONS[kind]}`;
  const sourceUri = kind === 'photo' ? await encodePhoto(device, uri) : uri;
  const byteCount = await device.draftFiles.saveFile(fileName, sourceUri);
  if (byteCount === 0 || byteCount > MAX_FILE_BYTES) {
    await device.draftFiles.deleteFile(fileName);
    throw new ApiError(byteCount === 0 ? 'file_corrupt' : 'file_too_large');
  }
  return { fileName, kind, name, byteCount, pageCount: 1, serverFileId: null };
}

/** Adds every acceptable file, then rejects with the first refusal, under the code that the server would use. */
export async function addPickedFiles(
  device: Device,
  store: DraftStore,
  draft: Draft,
  pickedFiles: PickedFile[],
): Promise<void> {
  const errors: unknown[] = [];
  // One at a time, because a decoded photo takes tens of megabytes.
  for (const pickedFile of pickedFiles) {
    try {
      if (countPages(store.getLatest(draft).files) >= MAX_SUBMISSION_PAGES)
        throw new ApiError('too_many_pages');
      const file = await saveDraftFile(device, pickedFile);
      await store.updateDraft(draft, { files: [...store.getLatest(draft).files, file] });
    } catch (error) {
      errors.push(error);
    }
  }
  device.draftFiles.deleteTemporaryFiles();
  if (errors.length > 0) throw errors[0];
}
