import type { RequestTarget } from '../api/client';

export interface SharedDownload {
  target: RequestTarget;
  fileName: string;
  mimeType: string;
}

export interface SharingDevice {
  shareText: (text: string) => Promise<void>;
  /** Downloads the file, then opens the system share sheet. Rejects with an ApiError if the download fails. */
  shareDownload: (download: SharedDownload) => Promise<void>;
  deleteDownloads: () => void;
}
