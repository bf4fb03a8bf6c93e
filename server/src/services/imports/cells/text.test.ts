import { isValidCpf } from '@brazilian-utils/brazilian-utils/is-valid-cpf';
import { nameField } from '@buriti/contracts/fields';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createLineParser, parseCode, parseCpf, parseEmail, parseTussCode } from './text';

const anyCpf = fc
  .nat(999_999_999)
  .map((base) =>
    Array.from({ length: 100 }, (_value, checkDigits) => String(base * 100 + checkDigits).padStart(11, '0')),
  )
  .map((candidates) => candidates.find((candidate) => isValidCpf(candidate)))
  .filter((cpf) => cpf !== undefined);

describe('parseCpf', () => {
  it.each<[string, (cpf: string) => string | number]>([
    ['with a mask', (cpf) => cpf.replace(/(...)(...)(...)/, '$1.$2.$3-')],
    ['without leading zeros', (cpf) => String(Number(cpf))],
    ['as a number cell', Number],
    ['as a float', (cpf) => `${Number(cpf)}.0`],
  ])('reads any CPF written %s', (_format, formatCpf) => {
    fc.assert(
      fc.property(anyCpf, (cpf) => {
        expect(parseCpf(formatCpf(cpf))).toBe(cpf);
      }),
      { seed: 5, numRuns: 200 },
    );
  });

  it.each([
    ['5,29982E+10', 'scientific_notation'],
    ['529.982.247-26', 'invalid_cpf'],
    ['111.111.111-11', 'invalid_cpf'],
    ['***.982.247-**', 'invalid_cpf'],
  ])('refuses %s as %s', (cell, expectedCause) => {
    expect(() => parseCpf(cell)).toThrow(expectedCause);
  });
});

describe('parseEmail', () => {
  it.each(['Ana@Empresa.example', 'mailto:ana@empresa.example', 'Ana Lima <ana@empresa.example>'])(
    'reads %s',
    (cell) => {
      expect(parseEmail(cell)).toBe('ana@empresa.example');
    },
  );

  it('refuses two addresses in one cell', () => {
    expect(() => parseEmail('ana@empresa.example, bia@empresa.example')).toThrow('invalid_email');
  });
});

describe('parseCode', () => {
  it('refuses a code that a spreadsheet turned into a date', () => {
    expect(() => parseCode(new Date('2030-01-02'))).toThrow('unexpected_date');
  });
});

describe('parseTussCode', () => {
  it.each([10_101_012, '1.01.01.01-2', '10 101 012', '10101012.0'])('reads %s', (cell) => {
    expect(parseTussCode(cell)).toBe('10101012');
  });
});

describe('one-line text', () => {
  const parseName = createLineParser(nameField);

  it('composes accents and collapses whitespace', () => {
    expect(parseName('Sa\u0303o\u00a0Jose\u0301 \n Norte')).toBe('São José Norte');
  });

  it.each(['IRMÃ DULCE', '“MANHÃ”', 'Ângela – 1º andar', 'Botox®', 'Sant’Ana'])('keeps %s', (text) => {
    expect(parseName(text)).toBe(text);
  });

  it.each(['SÃ£o JosÃ©', 'S\uFFFDo', 'S‹o', 'Cl¡nica'])('refuses the garbled %s', (text) => {
    expect(() => parseName(text)).toThrow('garbled_text');
  });
});
