import { MAX_IMAGE_SIDE } from '@buriti/contracts/rules/referrals';
import sharp from 'sharp';
import { AppError } from '../../../errors';
import type { Bitmap } from './pdfProcess';

const MAX_PIXELS = 50_000_000;
/** A progressive JPEG or interlaced PNG is decoded whole, not row by row, so it needs far more memory. */
const MAX_PROGRESSIVE_PIXELS = 16_000_000;
const THUMBNAIL_SIDE = 240;
const THUMBNAIL_QUALITY = 60;
const PAGE_QUALITY = 82;

// Each image is processed once, so libvips's operation cache would only retain patients' data in memory.
sharp.cache(false);

function throwFileCorrupt(): never {
  throw new AppError('file_corrupt');
}

async function checkPixelCount(content: Buffer): Promise<void> {
  const header = await sharp(content, { limitInputPixels: false }).metadata().catch(throwFileCorrupt);
  const maxPixels = header.isProgressive ? MAX_PROGRESSIVE_PIXELS : MAX_PIXELS;
  if (header.width * header.height > maxPixels) {
    const message = `The image has ${header.width} × ${header.height} pixels; the limit is ${maxPixels}.`;
    throw new AppError('too_many_pixels', { message });
  }
}

/** Returns the image upright and at most MAX_IMAGE_SIDE pixels a side. sharp writes no metadata by default. */
export async function normalizeImage(
  content: Buffer,
  contentType: 'image/jpeg' | 'image/png',
): Promise<Buffer> {
  await checkPixelCount(content);
  const image = sharp(content, { autoOrient: true, failOn: 'warning' })
    .resize(MAX_IMAGE_SIDE, MAX_IMAGE_SIDE, { fit: 'inside', withoutEnlargement: true })
    // Dark ink on a transparent background would be invisible in the dark theme.
    .flatten({ background: 'white' });
  const encoder = contentType === 'image/png' ? image.png() : image.jpeg({ quality: PAGE_QUALITY });
  return encoder.toBuffer().catch(throwFileCorrupt);
}

export async function encodeBitmap({ data, width, height }: Bitmap): Promise<Buffer> {
  // PDFium returns an empty bitmap for a page that it could not load.
  if (data.length === 0) throwFileCorrupt();
  return sharp(data, { raw: { width, height, channels: 4 } })
    .jpeg({ quality: PAGE_QUALITY })
    .toBuffer();
}

export function createThumbnail(image: Buffer): Promise<Buffer> {
  return sharp(image)
    .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: THUMBNAIL_QUALITY })
    .toBuffer();
}
