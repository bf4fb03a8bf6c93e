import type { RequestTarget } from '../api/client';

export interface FileUpload {
  fileName: string;
  target: RequestTarget;
  signal: AbortSignal;
  /** Receives the fraction of the request that has been sent, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** The files of referral drafts. They are addressed by name, because an iOS update changes their URIs. */
export interface DraftFiles {
  /** Copies a temporary file to storage that survives a restart, and returns its size in bytes. */
  saveFile: (fileName: string, sourceUri: string) => Promise<number>;
  /** Null if the file is missing. */
  getFileUri: (fileName: string) => Promise<string | null>;
  /** Sends the file as the multipart part `file`. Rejects only if no response arrives. */
  uploadFile: (upload: FileUpload) => Promise<{ status: number; body: string }>;
  deleteFile: (fileName: string) => void | Promise<void>;
  /** Deletes the copies that the pickers and the image encoder leave in the cache directory. */
  deleteTemporaryFiles: () => void;
  deleteAllFiles: () => void | Promise<void>;
}
