import { PDFDocument, rgb } from '@cantoo/pdf-lib';
import sharp from 'sharp';

/** A sheet with a letterhead, lines of handwriting and a signature, drawn without fonts. */
function drawOrder(width: number, height: number) {
  const lines = [38, 48, 58, 68].map((y) => `<path d="M12 ${y} q4 -5 8 0 ${'t8 0 '.repeat(4 + (y % 4))}"/>`);
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 90 120"
      preserveAspectRatio="none">
      <rect width="90" height="120" fill="#f4f1e8"/>
      <rect x="12" y="12" width="44" height="4" fill="#456"/>
      <rect x="12" y="19" width="28" height="2" fill="#9aa"/>
      <g fill="none" stroke="#238" stroke-width="0.6">${lines.join('')}<path d="M48 102 q6 -14 8 0 t8 -3 t14 0"/></g>
    </svg>`;
  return sharp(Buffer.from(svg));
}

export function generateJpeg(width = 600, height = 800): Promise<Buffer> {
  return drawOrder(width, height).jpeg().toBuffer();
}

export function generatePng(width = 600, height = 800): Promise<Buffer> {
  return drawOrder(width, height).png().toBuffer();
}

/** Each A4 page has its number and, in the bottom left corner, a red square. */
export async function generatePdf(pageCount: number, password?: string): Promise<Buffer> {
  const document = await PDFDocument.create();
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    const page = document.addPage();
    page.drawText(`Solicito hemograma completo (${pageNumber}/${pageCount})`, { x: 60, y: 740, size: 20 });
    page.drawSquare({ x: 0, y: 0, size: 40, color: rgb(1, 0, 0) });
  }
  if (password !== undefined) document.encrypt({ userPassword: password, ownerPassword: 'owner' });
  return Buffer.from(await document.save());
}
