import { dateField } from '@buriti/contracts/fields';
import { normalizeText } from '@buriti/contracts/rules/text';
import { millisecondsInDay } from 'date-fns/constants';
import { RowError } from '../importErrors';
import type { Cell } from './cell';

const MONTH_NAMES = [
  ['janeiro', 'january'],
  ['fevereiro', 'february'],
  ['marco', 'march'],
  ['abril', 'april'],
  ['maio', 'may'],
  ['junho', 'june'],
  ['julho', 'july'],
  ['agosto', 'august'],
  ['setembro', 'september'],
  ['outubro', 'october'],
  ['novembro', 'november'],
  ['dezembro', 'december'],
];

const WEEKDAY_PREFIX = /^(seg|ter|qua|qui|sex|sab|dom|mon|tue|wed|thu|fri|sat|sun)[a-z-]*\.?,? /;
const TIME_SUFFIX = /[ t](\d{1,2}:\d\d(:\d\d)?|00:00:00(\.0+)?z?)$/;
const DATE_SEPARATOR = /(?:[ ,./º°-]|\bde\b|(?<=\d)(?:st|nd|rd|th))+/;
const TIME_OF_DAY =
  /^(\d{1,2})(?: ?[:h] ?([0-5]\d)(?::00(?:\.0+)?)?)? ?(?:h|hs|hrs?|horas?|m|min|([ap])\.?m\.?)?$/;

interface ParsedDate {
  /** YYYY-MM-DD */
  date: string;
  /** Whether the same text would be another valid date if read month first. */
  isOrderAmbiguous: boolean;
}

/** Spreadsheets store times as fractions of a day, so 09:30 may arrive as 09:29:59.999. */
function formatToNearestSecond(timeMs: number): string {
  const instant = new Date(Math.round(timeMs / 1000) * 1000);
  return Number.isNaN(instant.getTime()) ? '' : instant.toISOString();
}

function findMonthNumber(text: string): number {
  if (/^\d{1,2}$/.test(text)) return Number(text);
  return (
    MONTH_NAMES.findIndex((names) => text.length >= 3 && names.some((name) => name.startsWith(text))) + 1
  );
}

function buildDate(year: string, month: string, day: string): string | undefined {
  const fullYear = year.length === 2 ? `20${year}` : year;
  const monthNumber = String(findMonthNumber(month)).padStart(2, '0');
  return dateField.safeParse(`${fullYear}-${monthNumber}-${day.padStart(2, '0')}`).data;
}

/** Reads a date cell, or text that is day first, year first or names its month. */
export function parseDate(cell: Cell): ParsedDate {
  const text = cell instanceof Date ? formatToNearestSecond(cell.getTime()).slice(0, 10) : String(cell);
  const parts = normalizeText(text)
    .replace(WEEKDAY_PREFIX, '')
    .replace(TIME_SUFFIX, '')
    .split(DATE_SEPARATOR);
  const [first = '', second = '', third = ''] = parts;
  if (parts.length !== 3) throw new RowError('invalid_date');

  const yearFirstDate = /^\d{4}$/.test(first) ? buildDate(first, second, third) : undefined;
  if (yearFirstDate) return { date: yearFirstDate, isOrderAmbiguous: false };

  const dayFirstDate = buildDate(third, second, first);
  const monthFirstDate = buildDate(third, first, second);
  if (dayFirstDate) {
    return { date: dayFirstDate, isOrderAmbiguous: (monthFirstDate ?? dayFirstDate) !== dayFirstDate };
  }
  if (!monthFirstDate) throw new RowError('invalid_date');
  if (/^\d/.test(first)) throw new RowError('month_first_date');
  return { date: monthFirstDate, isOrderAmbiguous: false };
}

function convertToTimeText(cell: Cell): string {
  if (cell instanceof Date) return formatToNearestSecond(cell.getTime()).slice(11, 19);
  const isDayFraction = typeof cell === 'number' && cell > 0 && cell < 1;
  return isDayFraction
    ? formatToNearestSecond(cell * millisecondsInDay).slice(11, 19)
    : normalizeText(String(cell));
}

/** Reads a time cell, or text such as 9:30, 9h30, 14h or 2:30 PM. Returns HH:MM. */
export function parseTime(cell: Cell): string {
  const [, hourText, minutes = '00', meridiem] = TIME_OF_DAY.exec(convertToTimeText(cell)) ?? [];
  if (hourText === undefined || Number(hourText) > (meridiem ? 12 : 23)) throw new RowError('invalid_time');
  const afternoonOffset = meridiem === 'p' ? 12 : 0;
  const hours = meridiem ? (Number(hourText) % 12) + afternoonOffset : Number(hourText);
  return `${String(hours).padStart(2, '0')}:${minutes}`;
}
