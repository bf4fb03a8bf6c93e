import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import * as z from 'zod';
import { collectFieldErrors, PARSE_OPTIONS } from './fieldErrors';
import { allowBlank, birthDateField, cpfField, emailField, nameField, phoneField } from './fields';

function getErrorCode(field: z.ZodType, value: unknown) {
  const { error } = field.safeParse(value, PARSE_OPTIONS);
  return error && collectFieldErrors(error, 'value').value;
}

function appendCheckDigit(digits: number[]): number[] {
  const sum = digits.reduce((total, digit, index) => total + digit * (digits.length + 1 - index), 0);
  return [...digits, ((sum * 10) % 11) % 10];
}

describe('cpfField', () => {
  test('accepts exactly the modulo-11 check digits', () => {
    const baseArbitrary = fc
      .array(fc.nat(9), { minLength: 9, maxLength: 9 })
      .filter((digits) => new Set(digits).size > 1);
    fc.assert(
      fc.property(baseArbitrary, (baseDigits) => {
        const candidates = Array.from(
          { length: 100 },
          (_, suffix) => baseDigits.join('') + String(suffix).padStart(2, '0'),
        );
        const accepted = candidates.filter((cpf) => cpfField.safeParse(cpf).success);
        expect(accepted).toEqual([appendCheckDigit(appendCheckDigit(baseDigits)).join('')]);
      }),
      { seed: 11, numRuns: 50 },
    );
  });

  test('removes the mask', () => {
    expect(cpfField.parse(' 529.982.247-25 ')).toBe('52998224725');
  });
});

test('phoneField removes the mask and the country code', () => {
  expect(phoneField.parse('+55 (11) 98765-4321')).toBe('11987654321');
});

test.each([{}, { cpf: null }, { cpf: ' ' }])('allowBlank parses %j to null', (input) => {
  expect(z.object({ cpf: allowBlank(cpfField) }).parse(input)).toEqual({ cpf: null });
});

test.each([
  [undefined, 'required', nameField],
  ['  ', 'required', nameField],
  [7, 'invalid', nameField],
  ['a'.repeat(121), 'too_long', nameField],
  ['Li\0a', 'invalid_characters', nameField],
  ['Li\ud800', 'invalid_characters', nameField],
  ["Conceição D'Ávila 🌴", undefined, nameField],
  ['111.111.111-11', 'invalid_cpf', cpfField],
  ['lia@', 'invalid_email', emailField],
  ['2023-02-29', 'invalid_date', birthDateField],
  ['0000-01-01', 'invalid_date', birthDateField],
  ['2190-01-01', 'future_date', birthDateField],
])('%j gives the field error %s', (value, expected, field) => {
  expect(getErrorCode(field, value)).toBe(expected);
});
