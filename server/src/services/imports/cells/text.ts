import { cpfField, emailField } from '@buriti/contracts/fields';
import { catalogueCodeField, offerInput } from '@buriti/contracts/staff/catalogue';
import type * as z from 'zod';
import { RowError } from '../importErrors';
import { validateField, type Cell, type CellParser } from './cell';

const CPF_LENGTH = 11;
const FLOAT_NOTATION = /^(\d+)(?:\.0|,00?)$/;
const SCIENTIFIC_NOTATION = /^\d([.,]\d+e\+?|e\+)\d+$/i;
// A lost character; UTF-8 read as Windows-1252 ("SÃ£o"); a DOS or Mac code page read as Windows-1252 ("S‹o").
const GARBLED_TEXT =
  /\uFFFD|Ã[¡-\u00AD³-º‡ƒ‰Šš‚€]|(?<!\p{Lu})Ã\u00A0|Â[\u00A0-¿]|â€|\p{L}[‡ƒ‹›‚¢£¡ÆŽˆ‰]\p{Ll}/u;

function convertToText(cell: Cell): string {
  if (cell instanceof Date) throw new RowError('unexpected_date');
  const text = String(cell);
  if (GARBLED_TEXT.test(text)) throw new RowError('garbled_text');
  return text.normalize();
}

/** Reads a value whose every digit matters. A spreadsheet keeps only 15 significant digits of a number. */
function convertToIdentifier(cell: Cell): string {
  const text = convertToText(cell);
  if (SCIENTIFIC_NOTATION.test(text) || (typeof cell === 'number' && cell >= 1e15)) {
    throw new RowError('scientific_notation');
  }
  return text;
}

/** For one-line text: line breaks and runs of spaces become one space. */
export function createLineParser<Output>(field: z.ZodType<Output>): CellParser<Output> {
  return (cell) => validateField(field, convertToText(cell).replace(/\s{2,}|[^\S ]/g, ' '));
}

export function createParagraphParser<Output>(field: z.ZodType<Output>): CellParser<Output> {
  return (cell) => validateField(field, convertToText(cell).replace(/\r\n?/g, '\n'));
}

export function parseCode(cell: Cell): string {
  return validateField(catalogueCodeField, convertToIdentifier(cell));
}

/** Search matches the eight bare digits, and tables often print them as 1.01.01.01-2. */
export function parseTussCode(cell: Cell): string | null {
  const text = convertToIdentifier(cell).replace(FLOAT_NOTATION, '$1');
  const digits = text.replace(/[\s.,-]/g, '');
  return validateField(offerInput.shape.tussCode, /^\d{8}$/.test(digits) ? digits : text);
}

/** Restores the leading zeros that a spreadsheet dropped. The check digits must still match. */
export function parseCpf(cell: Cell): string {
  const digits = convertToIdentifier(cell)
    .replace(FLOAT_NOTATION, '$1')
    .replace(/[\s./\u2010-\u2014-]/g, '');
  return validateField(cpfField, digits.padStart(CPF_LENGTH, '0'));
}

/** Also accepts the forms that mail programs copy: `mailto:ana@…` and `Ana <ana@…>`. */
export function parseEmail(cell: Cell): string {
  return validateField(emailField, convertToText(cell).replace(/^mailto:|^[^<>@]*<([^<>]+)>$/i, '$1'));
}
