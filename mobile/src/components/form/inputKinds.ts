import { formatCpf } from '@brazilian-utils/brazilian-utils/format-cpf';
import { formatPhone } from '@brazilian-utils/brazilian-utils/format-phone';
import { parsePhone } from '@brazilian-utils/brazilian-utils/parse-phone';
import type { TextFieldProps } from '../ui/TextField';

export type InputKindName = 'text' | 'name' | 'email' | 'cpf' | 'phone' | 'date' | 'code';

interface InputKind {
  inputProps?: Partial<TextFieldProps>;
  /** Converts the typed text to the form value. */
  parseText?: (text: string) => string;
  /** Converts the form value to the displayed text. */
  formatValue?: (value: string) => string;
}

const ISO_DATE = /^(\d{4})-(\d{2})-(\d{2})$/;
const DAY_FIRST_DATE = /^(\d{2})\/(\d{2})\/(\d{4})$/;

function extractDigits(text: string, maxLength: number): string {
  return text.replace(/\D/g, '').slice(0, maxLength);
}

function maskPhone(text: string): string {
  return formatPhone(parsePhone(text), { mask: 'nanp' });
}

function maskDate(text: string): string {
  const digits = extractDigits(text.replace(ISO_DATE, '$3$2$1'), 8);
  return [digits.slice(0, 2), digits.slice(2, 4), digits.slice(4)].filter(Boolean).join('/');
}

/** The keyboard, autofill hint and mask of each kind of input. */
export const INPUT_KINDS: Record<InputKindName, InputKind> = {
  text: {},
  name: { inputProps: { autoComplete: 'name', autoCapitalize: 'words', autoCorrect: false } },
  email: {
    inputProps: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
  },
  cpf: {
    inputProps: { inputMode: 'numeric', autoComplete: 'off', placeholder: '000.000.000-00' },
    parseText: formatCpf,
    formatValue: formatCpf,
  },
  phone: {
    inputProps: { inputMode: 'tel', autoComplete: 'tel', placeholder: '(00) 00000-0000' },
    parseText: maskPhone,
    formatValue: maskPhone,
  },
  // A complete date is held as ISO 8601. A partial one stays as typed, and fails validation.
  date: {
    inputProps: { inputMode: 'numeric' },
    parseText: (text) => maskDate(text).replace(DAY_FIRST_DATE, '$3-$2-$1'),
    formatValue: maskDate,
  },
  code: {
    inputProps: { inputMode: 'numeric', autoComplete: 'one-time-code' },
    parseText: (text) => extractDigits(text, 6),
  },
};
