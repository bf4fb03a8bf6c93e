import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatZonedTime } from './time';

test.each([
  ['America/Sao_Paulo', '2030-01-14T00:30:00-03:00'],
  ['America/Manaus', '2030-01-13T23:30:00-04:00'],
  ['America/Rio_Branco', '2030-01-13T22:30:00-05:00'],
])('formats an instant in %s', (timeZone, expected) => {
  expect(formatZonedTime(new Date('2030-01-14T03:30:00Z'), timeZone)).toBe(expected);
});

test('the result parses back to the same instant', () => {
  const zoneArbitrary = fc.constantFrom('America/Sao_Paulo', 'America/Noronha', 'America/Cuiaba', 'UTC');
  fc.assert(
    fc.property(
      fc.integer({ min: 1_500_000_000, max: 2_100_000_000 }),
      zoneArbitrary,
      (unixSeconds, timeZone) => {
        expect(Date.parse(formatZonedTime(new Date(unixSeconds * 1000), timeZone))).toBe(unixSeconds * 1000);
      },
    ),
    { seed: 3 },
  );
});
