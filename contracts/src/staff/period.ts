import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import * as z from 'zod';
import { dateField } from '../fields';

/** The time zone in which the days of reports start and end. */
export const REPORT_TIME_ZONE = 'America/Sao_Paulo';
export const MAX_PERIOD_DAYS = 366;

/** A range of calendar dates. Both ends are inclusive. */
export interface Period {
  from: string;
  to: string;
}

function countPeriodDays({ from, to }: Period): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from)) + 1;
}

export const periodQuery = z
  .object({ from: dateField, to: dateField })
  .refine((period) => period.from <= period.to, { path: ['to'], error: 'invalid_range' })
  .refine((period) => countPeriodDays(period) <= MAX_PERIOD_DAYS, { path: ['to'], error: 'too_big' });
