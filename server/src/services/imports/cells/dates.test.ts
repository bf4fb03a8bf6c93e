import { addDays, format } from 'date-fns';
import { enUS, ptBR } from 'date-fns/locale';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseDate, parseTime } from './dates';

const SEEDED = { seed: 5, numRuns: 200 };
const anyDay = fc.nat(20_000).map((dayCount) => addDays(new Date(2020, 0, 1, 12), dayCount));
const anyTime = fc.integer({ min: 1, max: 1439 }).map((minutes) => new Date(2020, 0, 1, 0, minutes));

describe('parseDate', () => {
  it.each([
    ['dd/MM/yyyy', ptBR],
    ['d/M/yy', ptBR],
    ['dd.MM.yyyy', ptBR],
    ['dd-MM-yyyy 00:00:00', ptBR],
    ['yyyy-MM-dd', ptBR],
    ['dd/MMM/yy', ptBR],
    ["EEEE, d 'de' MMMM 'de' yyyy", ptBR],
    ['MMMM do, yyyy', enUS],
    ['d MMM yyyy', enUS],
  ])('reads any date written as %s', (pattern, locale) => {
    fc.assert(
      fc.property(anyDay, (day) => {
        expect(parseDate(format(day, pattern, { locale })).date).toBe(format(day, 'yyyy-MM-dd'));
      }),
      SEEDED,
    );
  });

  it.each([
    ['03/25/2030', 'month_first_date'],
    ['30/02/2030', 'invalid_date'],
    ['25/03', 'invalid_date'],
    [47_000, 'invalid_date'],
    [new Date(NaN), 'invalid_date'],
  ])('refuses %s as %s', (cell, expectedCause) => {
    expect(() => parseDate(cell)).toThrow(expectedCause);
  });
});

describe('parseTime', () => {
  it.each(['HH:mm', 'H:mm:ss', "H'h'mm", "HH'h'mm'min'", "H:mm 'hs'", 'h:mm a'])(
    'reads any time written as %s',
    (pattern) => {
      fc.assert(
        fc.property(anyTime, (time) => {
          expect(parseTime(format(time, pattern))).toBe(format(time, 'HH:mm'));
        }),
        SEEDED,
      );
    },
  );

  it('reads any fraction of a day', () => {
    fc.assert(
      fc.property(anyTime, (time) => {
        expect(parseTime((time.getHours() * 60 + time.getMinutes()) / 1440)).toBe(format(time, 'HH:mm'));
      }),
      SEEDED,
    );
  });

  it('rounds a time cell that is a millisecond short', () => {
    expect(parseTime(new Date('1899-12-30T09:29:59.999Z'))).toBe('09:30');
  });

  it.each(['24:00', '9:75', '9:5', '9,5', 9.3, '930', '13:00 PM', '09:30:15'])('refuses %s', (cell) => {
    expect(() => parseTime(cell)).toThrow('invalid_time');
  });
});
