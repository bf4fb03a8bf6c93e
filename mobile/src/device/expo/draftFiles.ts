import { Directory, File, Paths, UploadType } from 'expo-file-system';
import type { DraftFiles } from '../draftFiles';

/** Also named in config/withBackupExclusion.ts. */
const DRAFT_DIRECTORY_NAME = 'referral-drafts';
/** Where expo-image-picker, expo-document-picker and expo-image-manipulator write, on both platforms. */
const TEMPORARY_DIRECTORY_NAMES = ['ImagePicker', 'DocumentPicker', 'ImageManipulator'];

function getDraftDirectory(): Directory {
  return new Directory(Paths.document, DRAFT_DIRECTORY_NAME);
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
      // The directory itself stays, because it carries the attribute that excludes it from iOS backups.
      const directory = getDraftDirectory();
      if (directory.exists) for (const entry of directory.list()) entry.delete();
      deleteTemporaryFiles();
    },
  };
}
