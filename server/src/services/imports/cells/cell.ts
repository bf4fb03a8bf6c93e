import { PARSE_OPTIONS } from '@buriti/contracts/fieldErrors';
import { ROW_CAUSE_CODES } from '@buriti/contracts/staff/importCauses';
import type * as z from 'zod';
import { RowError } from '../importErrors';

/** A CSV cell is always a string. An XLSX date or time is a Date whose UTC fields hold the wall clock. */
export type Cell = string | number | boolean | Date;

/** Converts a non-blank cell to a value, or throws a RowError. */
export type CellParser<Value> = (cell: Cell) => Value;

const INVISIBLE_CHARACTERS = /[\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;
// ="0123" and '0123 are the two ways that exports keep a spreadsheet from dropping leading zeros.
const FORCED_TEXT = /^(?:="([^"]*)"|'([\d.,/:-]+))$/;

/** Removes padding and markers that are not part of the value. A blank cell becomes ''. */
export function cleanCell(cell: Cell | undefined): Cell {
  if (typeof cell !== 'string') return cell ?? '';
  return cell.replace(INVISIBLE_CHARACTERS, '').trim().replace(FORCED_TEXT, '$1$2');
}

export function isBlankCell(cell: Cell): boolean {
  return cleanCell(cell) === '';
}

/** Applies the field rule that the console's forms also use. */
export function validateField<Output>(field: z.ZodType<Output>, value: unknown): Output {
  const result = field.safeParse(value, PARSE_OPTIONS);
  if (result.success) return result.data;
  const fieldErrorCode = result.error.issues[0]?.message;
  throw new RowError(ROW_CAUSE_CODES.find((code) => code === fieldErrorCode) ?? 'invalid');
}
