import type { ReferralFile } from '@buriti/contracts/api/referrals';
import { fileTypeFromBuffer } from 'file-type';
import pLimit from 'p-limit';
import { AppError } from '../../../errors';
import { createThumbnail, encodeBitmap, normalizeImage } from './images';
import { MemoryBudget } from './memoryBudget';
import { renderPdf } from './renderPdf';

export interface ProcessedFile {
  contentType: ReferralFile['contentType'];
  content: Buffer;
  pageCount: number;
  /** Empty for an image, which is its own page. */
  pageImages: Buffer[];
  thumbnails: Buffer[];
}

// Separate queues, so that a slow PDF does not delay photos.
const limitImageConcurrency = pLimit(2);
const limitPdfConcurrency = pLimit(2);
// A queued file stays in memory even after its client has disconnected.
const queueBudget = new MemoryBudget();

async function processImage(upload: Buffer, contentType: 'image/jpeg' | 'image/png'): Promise<ProcessedFile> {
  const content = await normalizeImage(upload, contentType);
  return { contentType, content, pageCount: 1, pageImages: [], thumbnails: [await createThumbnail(content)] };
}

/** The PDF itself is kept byte for byte, since any change would invalidate the doctor's digital signature. */
async function processPdf(content: Buffer, maxPageCount: number): Promise<ProcessedFile> {
  const bitmaps = await renderPdf(content, maxPageCount);
  const pageImages = await Promise.all(bitmaps.map(encodeBitmap));
  const thumbnails = await Promise.all(pageImages.map(createThumbnail));
  return { contentType: 'application/pdf', content, pageCount: pageImages.length, pageImages, thumbnails };
}

/** Validates `upload` by its bytes, ignoring its name and declared type, and derives what is stored. */
export async function processFile(
  memberId: string,
  upload: Buffer,
  maxPageCount: number,
): Promise<ProcessedFile> {
  const releaseBytes = queueBudget.reserveBytes(memberId, upload.length);
  try {
    const mimeType = (await fileTypeFromBuffer(upload))?.mime;
    if (mimeType === 'application/pdf')
      return await limitPdfConcurrency(() => processPdf(upload, maxPageCount));
    if (mimeType === 'image/jpeg' || mimeType === 'image/png') {
      return await limitImageConcurrency(() => processImage(upload, mimeType));
    }
    throw new AppError('file_type_unsupported', { message: 'The file type must be JPEG, PNG or PDF.' });
  } finally {
    releaseBytes();
  }
}
