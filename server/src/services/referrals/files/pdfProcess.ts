// Entry point of the child process that renderPdf starts. It answers one request, then exits.
import { once } from 'node:events';
import { PDFiumLibrary, type PDFiumPage } from '@hyzyla/pdfium';

export interface RenderRequest {
  content: Uint8Array;
  maxPageCount: number;
  maxSide: number;
}

/** RGBA pixels. */
export interface Bitmap {
  width: number;
  height: number;
  data: Uint8Array;
}

export type RenderResponse =
  { bitmaps: Bitmap[] } | { errorCode: 'file_corrupt' | 'file_password_protected' | 'too_many_pages' };

async function renderPage(page: PDFiumPage, maxSide: number): Promise<Bitmap> {
  const { originalWidth, originalHeight } = page.getOriginalSize();
  const scale = maxSide / Math.max(originalWidth, originalHeight);
  // An electronic order may keep its text and signature in form fields.
  const { width, height, data } = await page.render({ scale, render: 'bitmap', renderFormFields: true });
  return { width, height, data };
}

async function renderDocument({ content, maxPageCount, maxSide }: RenderRequest): Promise<RenderResponse> {
  const library = await PDFiumLibrary.init();
  try {
    const document = await library.loadDocument(content);
    if (document.getPageCount() === 0) return { errorCode: 'file_corrupt' };
    if (document.getPageCount() > maxPageCount) return { errorCode: 'too_many_pages' };
    const bitmaps: Bitmap[] = [];
    for (const page of document.pages()) bitmaps.push(await renderPage(page, maxSide));
    return { bitmaps };
  } catch (error) {
    // The library throws a plain Error with no code, so only the message identifies the cause.
    return {
      errorCode: /password|security/i.test(String(error)) ? 'file_password_protected' : 'file_corrupt',
    };
  }
}

const [request] = (await once(process, 'message')) as [RenderRequest];
process.send?.(await renderDocument(request));
