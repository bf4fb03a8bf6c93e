import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { isCancelWindowOpen } from './cancelWindow';
import { findCity, searchCities } from './cities';
import { getDistanceKm } from './distance';
import { getInstalmentCents, getMaxInstalments } from './instalments';
import { formatMoney, getDiscountPercent, MAX_PRICE_CENTS } from './money';

const PROPERTY_OPTIONS = { seed: 192, numRuns: 500 };

const centsArbitrary = fc.integer({ min: 1, max: MAX_PRICE_CENTS });

describe('getDiscountPercent', () => {
  test.each([
    [20_000, 6_000, 70],
    [20_000, 14_300, 29],
    [20_000, 100, 90],
    [20_000, 20_000, 0],
  ])('private %i and member %i give %i', (privateCents, memberCents, expected) => {
    expect(getDiscountPercent(privateCents, memberCents)).toBe(expected);
  });

  test('equals exact integer rounding, capped at 90', () => {
    fc.assert(
      fc.property(centsArbitrary, centsArbitrary, (first, second) => {
        const [memberCents, privateCents] = [Math.min(first, second), Math.max(first, second)];
        const rounded =
          (BigInt(privateCents - memberCents) * 200n + BigInt(privateCents)) / (2n * BigInt(privateCents));
        expect(getDiscountPercent(privateCents, memberCents)).toBe(Math.min(90, Number(rounded)));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('instalments', () => {
  test('the instalment is the smallest whole number of cents that covers the total', () => {
    fc.assert(
      fc.property(centsArbitrary, fc.integer({ min: 1, max: 36 }), (totalCents, count) => {
        const instalmentCents = getInstalmentCents(totalCents, count);
        expect(instalmentCents * count).toBeGreaterThanOrEqual(totalCents);
        expect((instalmentCents - 1) * count).toBeLessThan(totalCents);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each([
    [6_000, null, 36],
    [6_000, { maxInstalments: 18, minInstalmentCents: 500 }, 12],
    [60_000, { maxInstalments: 18, minInstalmentCents: 500 }, 18],
    [300, { maxInstalments: 18, minInstalmentCents: 500 }, 1],
    [6_000, { maxInstalments: 48, minInstalmentCents: 0 }, 36],
  ])('%i cents with limits %j allow %i', (totalCents, limits, expected) => {
    expect(getMaxInstalments(totalCents, limits)).toBe(expected);
  });
});

describe('formatMoney', () => {
  test.each([
    [123_450, 'pt-BR', 'R$\u00a01.234,50'],
    [123_450, 'en', 'R$\u00a01,234.50'],
    [-5, 'pt-BR', '-R$\u00a00,05'],
  ])('formats %i in %s', (cents, locale, expected) => {
    expect(formatMoney(cents, locale)).toBe(expected);
  });

  test('loses no cent', () => {
    fc.assert(
      fc.property(centsArbitrary, (cents) => {
        expect(Number(formatMoney(cents, 'pt-BR').replace(/\D/g, ''))).toBe(cents);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('isCancelWindowOpen', () => {
  const startsAt = new Date('2030-01-14T12:30:00Z');

  test('is open at exactly 24 hours', () => {
    expect(isCancelWindowOpen(startsAt, new Date('2030-01-13T12:30:00.000Z'))).toBe(true);
  });

  test('is closed one millisecond later', () => {
    expect(isCancelWindowOpen(startsAt, new Date('2030-01-13T12:30:00.001Z'))).toBe(false);
  });

  test('stays open for a walk-in booking', () => {
    expect(isCancelWindowOpen(null, startsAt)).toBe(true);
  });
});

describe('getDistanceKm', () => {
  const pointArbitrary = fc.record({
    lat: fc.double({ min: -34, max: 6, noNaN: true }),
    lng: fc.double({ min: -74, max: -32, noNaN: true }),
  });

  test('São Paulo is about 361 km from Rio de Janeiro', () => {
    expect(getDistanceKm({ lat: -23.5505, lng: -46.6333 }, { lat: -22.9068, lng: -43.1729 })).toBeCloseTo(
      361,
      0,
    );
  });

  test('satisfies the triangle inequality', () => {
    fc.assert(
      fc.property(pointArbitrary, pointArbitrary, pointArbitrary, (from, via, to) => {
        expect(getDistanceKm(from, to)).toBeLessThanOrEqual(
          getDistanceKm(from, via) + getDistanceKm(via, to) + 1e-6,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('cities', () => {
  test.each(['São Paulo, SP', 'sao paulo - sp', 'SAO PAULO/SP'])(
    '%s resolves to the official spelling',
    (text) => {
      expect(findCity(text)).toBe('São Paulo, SP');
    },
  );

  test.each(['São Paulo', 'São Paulo, RJ'])('%s is not a city', (text) => {
    expect(findCity(text)).toBeUndefined();
  });

  test('a search lists each state that has the name', () => {
    expect(searchCities('bom jesus', 10)).toEqual(expect.arrayContaining(['Bom Jesus, PI', 'Bom Jesus, RS']));
  });
});
