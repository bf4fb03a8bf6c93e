import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { Platform } from 'react-native';
import type { DraftFiles } from '../draftFiles';

const DRAFT_DIRECTORY_NAME = 'referral-drafts';
/** Where expo-image-picker, expo-document-picker and expo-image-manipulator write, on both platforms. */
const TEMPORARY_DIRECTORY_NAMES = ['ImagePicker', 'DocumentPicker', 'ImageManipulator'];

/** Follows the database: iCloud would back up the document directory, and Android backup is off altogether. */
function getDraftDirectory(): Directory {
  return new Directory(Platform.OS === 'ios' ? Paths.cache : Paths.document, DRAFT_DIRECTORY_NAME);
}

function getDraftFile(fileName: string): File {
  return new File(getDraftDirectory(), fileName);
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function deleteTemporaryFiles(): void {
  for (const name of TEMPORARY_DIRECTORY_NAMES) deleteIfExists(new Directory(Paths.cache, name));
}

export function createExpoDraftFiles(): DraftFiles {
  return {
    async saveFile(fileName, sourceUri) {
      getDraftDirectory().create({ idempotent: true });
      const file = getDraftFile(fileName);
      await new File(sourceUri).copy(file);
      return file.size;
    },
    getFileUri(fileName) {
      const file = getDraftFile(fileName);
      return Promise.resolve(file.exists ? file.uri : null);
    },
    uploadFile: ({ fileName, target, signal, onProgress }) =>
      getDraftFile(fileName).upload(target.url, {
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        headers: target.headers,
        // An iOS background session waits silently for connectivity, where the app must offer Retry.
        sessionType: 'foreground',
        signal,
        onProgress: ({ bytesSent, totalBytes }) => onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
      }),
    deleteFile: (fileName) => deleteIfExists(getDraftFile(fileName)),
    deleteTemporaryFiles,
    deleteAllFiles() {
      deleteIfExists(getDraftDirectory());
      deleteTemporaryFiles();
    },
  };
}
