import type { DraftFiles, FileUpload } from '@buriti/mobile/src/device/draftFiles';

const CACHE_NAME = 'referral-drafts';

async function readBlob(fileName: string): Promise<Blob | undefined> {
  return (await caches.match(fileName, { cacheName: CACHE_NAME }))?.blob();
}

/** Uses XMLHttpRequest because fetch reports no upload progress. */
async function uploadFile({ fileName, target, signal, onProgress }: FileUpload) {
  const blob = await readBlob(fileName);
  if (!blob) throw new Error(`Draft file ${fileName} is missing`);
  signal.throwIfAborted();
  const form = new FormData();
  form.set('file', blob, fileName);

  const request = new XMLHttpRequest();
  request.open('POST', target.url);
  for (const [name, value] of Object.entries(target.headers)) request.setRequestHeader(name, value);
  request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
  signal.addEventListener('abort', () => request.abort());
  return new Promise<{ status: number; body: string }>((resolve, reject) => {
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = request.onabort = () => reject(new Error('The upload ended with no response'));
    request.send(form);
  });
}

/** Keeps the files in Cache Storage, which survives a reload. */
export function createBrowserDraftFiles(): DraftFiles {
  return {
    async saveFile(fileName, sourceUri) {
      const blob = await (await fetch(sourceUri)).blob();
      await (await caches.open(CACHE_NAME)).put(fileName, new Response(blob));
      return blob.size;
    },
    async getFileUri(fileName) {
      const blob = await readBlob(fileName);
      return blob ? URL.createObjectURL(blob) : null;
    },
    uploadFile,
    async deleteFile(fileName) {
      await (await caches.open(CACHE_NAME)).delete(fileName);
    },
    // In a browser, the pickers return blob URLs and write no files.
    deleteTemporaryFiles: () => undefined,
    async deleteAllFiles() {
      await caches.delete(CACHE_NAME);
    },
  };
}
