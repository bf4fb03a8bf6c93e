import type * as z from 'zod';
import { RowError } from '../importErrors';
import { validateField, type Cell, type CellParser } from './cell';

const CURRENCY = /^(?:r\$|brl)\s*|\s?(?:r\$|brl|reais)$/i;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const DECIMAL_COMMA = /^(\d+|[1-9]\d{0,2}(?:[.\s]\d{3})+)(?:,(\d+))?$/;
const DECIMAL_POINT = /^(\d+|[1-9]\d{0,2}(?:[,\s]\d{3})+)(?:\.(\d+))?$/;
const MINUS_SIGN = /^[-\u2212\u2013]\s*/;
// Covers binary floating-point error, such as 59.900000000000006, and nothing that a person could type.
const CENT_TOLERANCE = 1e-5;

// Brazil with its islands. The ranges barely overlap, so swapped columns and lost signs fall outside them.
const LATITUDE_RANGE = { min: -34, max: 6 };
const LONGITUDE_RANGE = { min: -74.5, max: -28 };

function parseUnsignedNumber(text: string): number {
  const digits = text.replace(CURRENCY, '');
  // After a currency symbol, "1.234" can only be Brazilian notation for thousands.
  const isBrazilianAmount = digits !== text && digits.includes('.');
  if (THOUSANDS_OR_DECIMALS.test(digits) && !isBrazilianAmount) throw new RowError('ambiguous_number');
  const [, integerPart, fraction = '0'] = DECIMAL_COMMA.exec(digits) ?? DECIMAL_POINT.exec(digits) ?? [];
  if (integerPart === undefined) throw new RowError('invalid_number');
  return Number(`${integerPart.replace(/\D/g, '')}.${fraction}`);
}

function parseNumber(cell: Cell): number {
  if (typeof cell === 'number') return cell;
  if (cell instanceof Date) throw new RowError('unexpected_date');
  const text = String(cell);
  return (MINUS_SIGN.test(text) ? -1 : 1) * parseUnsignedNumber(text.replace(MINUS_SIGN, ''));
}

/** Reads an amount in reais and returns cents. */
export function createMoneyParser(centsField: z.ZodType<number>): CellParser<number> {
  return (cell) => {
    const cents = parseNumber(cell) * 100;
    if (Math.abs(cents - Math.round(cents)) > CENT_TOLERANCE) throw new RowError('fractional_cents');
    return validateField(centsField, Math.round(cents));
  };
}

export function createIntegerParser(field: z.ZodType<number>): CellParser<number> {
  return (cell) => {
    const value = parseNumber(cell);
    if (!Number.isInteger(value)) throw new RowError('not_integer');
    return validateField(field, value);
  };
}

function createCoordinateParser(range: { min: number; max: number }): CellParser<number> {
  return (cell) => {
    // A coordinate has no thousands, so its one separator is the decimal mark.
    const text = String(cell).replace(MINUS_SIGN, '-').replace(',', '.').replace(/[°º]$/, '');
    const degrees = Number(text);
    if (!/^[+-]?\d+(\.\d+)?$/.test(text) || degrees < range.min || degrees > range.max) {
      throw new RowError('invalid_coordinate');
    }
    return degrees;
  };
}

export const parseLatitude = createCoordinateParser(LATITUDE_RANGE);
export const parseLongitude = createCoordinateParser(LONGITUDE_RANGE);
