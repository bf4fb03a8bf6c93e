import { crc32, deflateSync } from 'node:zlib';
import { PDFDocument, PDFName } from '@cantoo/pdf-lib';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { generateJpeg, generatePdf, generatePng } from '../../../../../test/support/referralFiles';
import { AppError } from '../../../errors';
import { processFile } from './processFile';
import { renderPdf } from './renderPdf';

function processUpload(content: Buffer, maxPageCount = 5) {
  return processFile('member-id', content, maxPageCount);
}

async function readPixel(image: Buffer | undefined, left: number, top: number): Promise<number[]> {
  const pixel = await sharp(image).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return [...pixel].map((value) => Math.round(value / 255));
}

/** Rewrites the header of a small PNG, so that it declares a size without holding its pixels. */
async function generatePngHeader(side: number, isInterlaced: boolean): Promise<Buffer> {
  const png = await generatePng(8, 8);
  png.writeUInt32BE(side, 16);
  png.writeUInt32BE(side, 20);
  png.writeUInt8(Number(isInterlaced), 28);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

describe('images', () => {
  it('limits the longest side to 1600 px', async () => {
    const { content } = await processUpload(await generateJpeg(2400, 3200));
    expect(await sharp(content).metadata()).toMatchObject({ width: 1200, height: 1600 });
  });

  it('does not enlarge a small image', async () => {
    const { content } = await processUpload(await generatePng(90, 120));
    expect(await sharp(content).metadata()).toMatchObject({ format: 'png', width: 90, height: 120 });
  });

  it('applies the EXIF orientation to the pixels', async () => {
    const redLeftHalf = await sharp({ create: { width: 40, height: 40, channels: 3, background: 'red' } })
      .extend({ right: 40, background: 'blue' })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    const { content } = await processUpload(redLeftHalf);
    expect([await readPixel(content, 20, 10), await readPixel(content, 20, 70)]).toEqual([
      [1, 0, 0],
      [0, 0, 1],
    ]);
  });

  it.each(['jpeg', 'png'] as const)('strips the metadata of a %s', async (format) => {
    const upload = await sharp(await generateJpeg())
      .withExif({ IFD0: { Artist: 'Marina' }, IFD3: { GPSLatitude: '23/1 33/1 0/1' } })
      .toFormat(format)
      .toBuffer();
    const { content } = await processUpload(upload);
    expect([upload.includes('Marina'), content.includes('Marina')]).toEqual([true, false]);
    expect((await sharp(content).metadata()).exif).toBeUndefined();
  });

  it('puts a transparent image on white', async () => {
    const transparent = sharp({ create: { width: 4, height: 4, channels: 4, background: '#00000000' } });
    const { content } = await processUpload(await transparent.png().toBuffer());
    expect(await readPixel(content, 0, 0)).toEqual([1, 1, 1]);
  });

  it('makes a 240 px thumbnail', async () => {
    const { thumbnails } = await processUpload(await generatePng());
    expect(await sharp(thumbnails[0]).metadata()).toMatchObject({ format: 'jpeg', width: 180, height: 240 });
  });

  it.each([
    { side: 7100, isInterlaced: false },
    { side: 30_000, isInterlaced: false },
    { side: 4100, isInterlaced: true },
  ])('refuses too many pixels from the header alone: %o', async ({ side, isInterlaced }) => {
    const upload = await generatePngHeader(side, isInterlaced);
    await expect(processUpload(upload)).rejects.toMatchObject({ code: 'too_many_pixels' });
  });
});

describe('PDFs', () => {
  it('keeps the original bytes', async () => {
    const upload = await generatePdf(1);
    expect((await processUpload(upload)).content.equals(upload)).toBe(true);
  });

  it('renders each page in colour, with a thumbnail', async () => {
    const { pageCount, pageImages, thumbnails } = await processUpload(await generatePdf(2));
    expect([pageCount, pageImages.length, thumbnails.length]).toEqual([2, 2, 2]);
    expect(await readPixel(pageImages[1], 10, 1580)).toEqual([1, 0, 0]);
  });

  it('refuses more pages than maxPageCount', async () => {
    await expect(processUpload(await generatePdf(3), 2)).rejects.toMatchObject({ code: 'too_many_pages' });
  });

  it('refuses a PDF that needs a password', async () => {
    const upload = await generatePdf(1, 'secret');
    await expect(processUpload(upload)).rejects.toMatchObject({ code: 'file_password_protected' });
  });

  it('accepts a PDF whose password only restricts editing', async () => {
    expect((await processUpload(await generatePdf(1, ''))).pageCount).toBe(1);
  });

  it('refuses a PDF that exceeds the render timeout', async () => {
    await expect(renderPdf(await generatePdf(1), 5, 1)).rejects.toMatchObject({ code: 'file_corrupt' });
  });

  it('refuses a PDF whose content inflates past the memory limit', async () => {
    const document = await PDFDocument.create();
    const { context } = document;
    const stream = context.stream(deflateSync(Buffer.alloc(16 * 1024 * 1024, ' ')), {
      Filter: 'FlateDecode',
    });
    const streamRefs = Array.from({ length: 40 }, () => context.register(stream));
    document.addPage().node.set(PDFName.of('Contents'), context.obj(streamRefs));
    const upload = Buffer.from(await document.save());
    await expect(processUpload(upload)).rejects.toMatchObject({ code: 'file_corrupt' });
  });
});

describe('bad files', () => {
  it.each([
    ['an empty file', ''],
    ['text', 'Solicito hemograma'],
    ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg"/>'],
    ['a GIF', 'GIF89a\u0001\u0000\u0001\u0000'],
    ['a HEIC photo', '\u0000\u0000\u0000\u0018ftypheic\u0000\u0000\u0000\u0000mif1heic'],
    ['a truncated ZIP archive', 'PK\u0003\u0004\u0014\u0000'],
    ['a truncated TIFF', 'II*\u0000\u0008'],
  ])('refuses %s as an unsupported type', async (_name, text) => {
    await expect(processUpload(Buffer.from(text))).rejects.toMatchObject({ code: 'file_type_unsupported' });
  });

  it.each([
    ['JPEG', () => generateJpeg()],
    ['PNG', () => generatePng()],
    ['PDF', () => generatePdf(2)],
  ])('refuses a truncated %s', async (_name, generateFile) => {
    const content = await generateFile();
    const upload = content.subarray(0, content.length * 0.8);
    await expect(processUpload(upload)).rejects.toMatchObject({ code: 'file_corrupt' });
  });

  it('refuses a PDF with no valid structure', async () => {
    const upload = Buffer.from('%PDF-1.7\nnot a document\n%%EOF');
    await expect(processUpload(upload)).rejects.toMatchObject({ code: 'file_corrupt' });
  });

  it('either accepts a mutated image or refuses it with an AppError', async () => {
    const images = [await generateJpeg(30, 40), await generatePng(30, 40)];
    const mutations = fc.record({
      image: fc.constantFrom(...images),
      index: fc.nat(),
      value: fc.nat(255),
      length: fc.nat(1500),
    });
    await fc.assert(
      fc.asyncProperty(mutations, async ({ image, index, value, length }) => {
        const upload = Buffer.from(image);
        upload[index % upload.length] = value;
        return processUpload(upload.subarray(0, length)).then(
          ({ pageCount }) => pageCount === 1,
          (error) => error instanceof AppError,
        );
      }),
      { seed: 4, numRuns: 200 },
    );
  });
});
