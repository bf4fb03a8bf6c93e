import { ApiError } from '@buriti/mobile/src/api/ApiError';
import type { SharingDevice } from '@buriti/mobile/src/device/sharing';
import { saveBlob } from './saveBlob';

/** Downloads what a phone would pass to its share sheet. */
export function createBrowserSharing(): SharingDevice {
  return {
    shareText: (text) => Promise.resolve(saveBlob(new Blob([text]), 'shared-text.txt')),
    async shareDownload({ target, fileName }) {
      const response = await fetch(target.url, { headers: target.headers }).catch(() => null);
      if (!response?.ok) throw new ApiError('network');
      saveBlob(await response.blob(), fileName);
    },
    deleteDownloads: () => undefined,
  };
}
