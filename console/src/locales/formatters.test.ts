import { expect, test } from 'vitest';
import { createFormatters } from './formatters';

const portuguese = createFormatters('pt-BR');

test.each([
  [59, '< 1 min'],
  [38 * 60, '38 min'],
  [3_600, '1 h'],
  [7_500, '2 h 5 min'],
  [86_400, '1 d'],
  [97_260, '1 d 3 h'],
])('a wait of %i seconds reads "%s"', (seconds, expected) => {
  expect(portuguese.formatWait(seconds)).toBe(expected);
});

test('the time of a visit keeps the offset of its provider', () => {
  expect(portuguese.formatVisitDateTime('2026-03-10T23:30:00-05:00')).toBe('10/03/2026, 23:30');
});

test('a plain date is not shifted by the time zone', () => {
  expect(portuguese.formatDate('2026-03-01')).toBe('01/03/2026');
});

test('an English date spells out the month, so that it cannot be read month-first', () => {
  expect(createFormatters('en').formatDate('2026-03-01')).toBe('1\u00a0Mar\u00a02026');
});

test.each([
  ['2026-03-10T11:22:00Z', /^há 38 min/],
  ['2026-03-10T12:00:20Z', /^agora$/],
])('at noon, %s reads %s', (timestamp, expected) => {
  expect(portuguese.formatTimeAgo(timestamp, new Date('2026-03-10T12:00:00Z'))).toMatch(expected);
});
