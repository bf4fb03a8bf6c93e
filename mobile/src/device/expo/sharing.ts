import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { ApiError } from '../../api/ApiError';
import type { SharedDownload, SharingDevice } from '../sharing';

const IDLE_TIMEOUT_MS = 20_000;

function getDownloadDirectory(): Directory {
  return new Directory(Paths.cache, 'downloads');
}

/** Times out on inactivity only, so that a large file can finish on a slow connection. */
async function downloadFile({ target, fileName }: SharedDownload): Promise<File> {
  const directory = getDownloadDirectory();
  directory.create({ idempotent: true });

  const abortController = new AbortController();
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  function restartIdleTimer(): void {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(() => abortController.abort(), IDLE_TIMEOUT_MS);
  }

  restartIdleTimer();
  try {
    return await File.downloadFileAsync(target.url, new File(directory, fileName), {
      headers: target.headers,
      idempotent: true,
      signal: abortController.signal,
      onProgress: restartIdleTimer,
    });
  } catch {
    throw new ApiError(abortController.signal.aborted ? 'timeout' : 'network');
  } finally {
    clearTimeout(idleTimer);
  }
}

export function createExpoSharing(): SharingDevice {
  return {
    async shareText(text) {
      await Share.share({ message: text });
    },
    async shareDownload(download) {
      // The file is kept until sign-out: on Android the receiving app may read it after shareAsync resolves.
      const file = await downloadFile(download);
      await shareAsync(file.uri, { mimeType: download.mimeType });
    },
    deleteDownloads() {
      const directory = getDownloadDirectory();
      if (directory.exists) directory.delete();
    },
  };
}
