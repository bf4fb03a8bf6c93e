import type { Language } from '@buriti/contracts/fields';
import { lightColors } from '@buriti/contracts/tokens';
import {
  breakTextIntoLines,
  colorString,
  PageSizes,
  PDFDocument,
  StandardFonts,
  type PDFFont,
} from '@cantoo/pdf-lib';
import { buildReceiptContent, type Receipt } from './receiptContent';

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
const MARGIN = 56;
const HEADER_HEIGHT = 112;
const VALUE_COLUMN_X = MARGIN + 120;
const LINE_SPACING = 1.35;

interface TextStyle {
  font: PDFFont;
  size: number;
  color: string;
  x?: number;
}

/** The standard PDF fonts cover Portuguese. Any other letter loses its diacritics, or else becomes "?". */
function restrictToFont(text: string, font: PDFFont): string {
  const supported = new Set(font.getCharacterSet().map((codePoint) => String.fromCodePoint(codePoint)));
  return [...text.normalize('NFC').replace(/[\t\r\n]+/g, ' ')]
    .map(
      (character) =>
        [character, character.normalize('NFKD').charAt(0)].find((form) => supported.has(form)) ?? '?',
    )
    .join('');
}

/** Writes wrapped text from top to bottom, and adds a page when one is full. */
class PageWriter {
  page;
  y = PAGE_HEIGHT;

  constructor(private readonly document: PDFDocument) {
    this.page = document.addPage(PageSizes.A4);
  }

  moveDown(distance: number): void {
    this.y -= distance;
    if (this.y >= MARGIN) return;
    this.page = this.document.addPage(PageSizes.A4);
    this.y = PAGE_HEIGHT - MARGIN;
  }

  /** Leaves `y` at the baseline of the last line. */
  writeText(text: string, { font, size, color, x = MARGIN }: TextStyle): void {
    const wrapText = (content: string, separator: string) =>
      breakTextIntoLines(content, [separator], PAGE_WIDTH - MARGIN - x, (part) =>
        font.widthOfTextAtSize(part, size),
      );
    // The second pass splits a word that is wider than the column, such as a long payment reference.
    const lines = wrapText(restrictToFont(text, font), ' ').flatMap((line) => wrapText(line, ''));
    for (const [index, line] of lines.entries()) {
      if (index > 0) this.moveDown(size * LINE_SPACING);
      this.page.drawText(line, { x, y: this.y, font, size, color: colorString(color).rgb });
    }
  }

  drawDivider(): void {
    const { y } = this;
    this.page.drawLine({
      start: { x: MARGIN, y },
      end: { x: PAGE_WIDTH - MARGIN, y },
      color: colorString(lightColors.line).rgb,
    });
  }
}

export async function renderReceipt(
  language: Language,
  receipt: Receipt,
): Promise<{ fileName: string; content: Buffer }> {
  const { texts, total, sections } = buildReceiptContent(language, receipt);
  const document = await PDFDocument.create();
  document.setTitle(texts.title);
  document.setAuthor('Buriti');
  document.setLanguage(language);
  const regular = await document.embedFont(StandardFonts.Helvetica);
  const bold = await document.embedFont(StandardFonts.HelveticaBold);
  const labelStyle = { font: regular, size: 10, color: lightColors.textSecondary };
  const writer = new PageWriter(document);

  writer.page.drawRectangle({
    y: PAGE_HEIGHT - HEADER_HEIGHT,
    width: PAGE_WIDTH,
    height: HEADER_HEIGHT,
    color: colorString(lightColors.primary).rgb,
  });
  writer.moveDown(58);
  writer.writeText('Buriti', { font: bold, size: 28, color: lightColors.onPrimary });
  writer.moveDown(24);
  writer.writeText(texts.title, { font: regular, size: 14, color: lightColors.onPrimary });

  writer.moveDown(72);
  writer.writeText(texts.total, labelStyle);
  writer.moveDown(30);
  writer.writeText(total, { font: bold, size: 26, color: lightColors.price });
  writer.moveDown(24);
  writer.writeText(texts.notice, { font: bold, size: 11, color: lightColors.warningText });

  for (const { title, rows } of sections) {
    writer.moveDown(44);
    writer.writeText(title, { font: bold, size: 13, color: lightColors.primary });
    writer.moveDown(9);
    writer.drawDivider();
    for (const [label, value] of rows) {
      if (!value) continue;
      writer.moveDown(22);
      writer.writeText(label, labelStyle);
      writer.writeText(value, { font: regular, size: 11, color: lightColors.text, x: VALUE_COLUMN_X });
    }
  }
  writer.moveDown(48);
  writer.writeText(texts.footer, labelStyle);
  return { fileName: texts.fileName, content: Buffer.from(await document.save()) };
}
