import { formatMoney, MAX_PRICE_CENTS } from '@buriti/contracts/rules/money';
import { offerInput } from '@buriti/contracts/staff/catalogue';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createMoneyParser, parseLatitude, parseLongitude } from './numbers';

const parsePrice = createMoneyParser(offerInput.shape.memberPriceCents);
const SEEDED = { seed: 5, numRuns: 500 };

describe('money', () => {
  it.each<[string, (cents: number) => string | number]>([
    ['Brazilian currency', (cents) => formatMoney(cents, 'pt-BR')],
    ['English currency', (cents) => formatMoney(cents, 'en')],
    ['Brazilian digit groups', (cents) => formatMoney(cents, 'pt-BR').slice(3)],
    ['a decimal comma without trailing zeros', (cents) => String(cents / 100).replace('.', ',')],
    ['a decimal point', (cents) => (cents / 100).toFixed(2)],
    ['a number cell', (cents) => cents / 100],
  ])('reads any amount written as %s', (_format, formatAmount) => {
    fc.assert(
      fc.property(fc.nat(MAX_PRICE_CENTS), (cents) => {
        expect(parsePrice(formatAmount(cents))).toBe(cents);
      }),
      SEEDED,
    );
  });

  it.each([
    ['R$ 1.500', 150_000],
    ['1 234,50', 123_450],
    ['80 reais', 8_000],
    [59.900000000000006, 5_990],
  ])('reads %s', (cell, expectedCents) => {
    expect(parsePrice(cell)).toBe(expectedCents);
  });

  it.each([
    ['1.234', 'ambiguous_number'],
    ['1,234', 'ambiguous_number'],
    ['R$ 1,500', 'ambiguous_number'],
    ['33,3333', 'fractional_cents'],
    [1.234, 'fractional_cents'],
    ['12.34,5', 'invalid_number'],
    ['US$ 10', 'invalid_number'],
    ['70%', 'invalid_number'],
    ['-R$ 10,00', 'too_small'],
    ['99999999999', 'too_big'],
  ])('refuses %s as %s', (cell, expectedCause) => {
    expect(() => parsePrice(cell)).toThrow(expectedCause);
  });
});

describe('coordinates', () => {
  it.each(['-23,564', '-23.564', '−23.564°', -23.564])('reads %s', (cell) => {
    expect(parseLatitude(cell)).toBe(-23.564);
  });

  it.each(['23,5646', '-46,6917', '-235.646', '-23.564.600'])('refuses latitude %s', (cell) => {
    expect(() => parseLatitude(cell)).toThrow('invalid_coordinate');
  });

  it('refuses a latitude in the longitude column', () => {
    expect(() => parseLongitude('-23,5646')).toThrow('invalid_coordinate');
  });
});
