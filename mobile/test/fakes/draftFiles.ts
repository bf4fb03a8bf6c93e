import type { DraftFiles, FileUpload } from '../../src/device/draftFiles';

const FILE_BYTES = 200_000;

/** Uploads fail as if offline until a test mocks `uploadFile`. */
export function createFakeDraftFiles() {
  const sourceUrisByName = new Map<string, string>();
  const draftFiles = {
    saveFile: jest.fn((fileName: string, sourceUri: string) => {
      sourceUrisByName.set(fileName, sourceUri);
      return Promise.resolve(FILE_BYTES);
    }),
    getFileUri: (fileName: string) =>
      Promise.resolve(sourceUrisByName.has(fileName) ? `file:///drafts/${fileName}` : null),
    uploadFile: jest.fn((_upload: FileUpload): ReturnType<DraftFiles['uploadFile']> =>
      Promise.reject(new Error('No connection')),
    ),
    deleteFile: (fileName: string) => void sourceUrisByName.delete(fileName),
    deleteTemporaryFiles: jest.fn(),
    deleteAllFiles: () => sourceUrisByName.clear(),
  } satisfies DraftFiles;
  return { ...draftFiles, listSourceUris: () => [...sourceUrisByName.values()] };
}
