import { isValidCpf } from '@brazilian-utils/brazilian-utils/is-valid-cpf';
import { isValidPhone } from '@brazilian-utils/brazilian-utils/is-valid-phone';
import { parseCpf } from '@brazilian-utils/brazilian-utils/parse-cpf';
import { parsePhone } from '@brazilian-utils/brazilian-utils/parse-phone';
import * as z from 'zod';
import { findCity } from './rules/cities';

// PostgreSQL rejects NUL, and unpaired surrogates have no UTF-8 encoding. Tab, CR and LF are allowed.
// eslint-disable-next-line no-control-regex
const FORBIDDEN_CHARACTERS = /[\u0000-\u0008\u000B\u000C\u000E-\u001F\u007F\uD800-\uDFFF]/u;
const MIN_DATE = '1900-01-01';
const MAX_DATE = '2199-12-31';

/** Trimmed text that may be empty. Chain `.min(1)` to require it. */
export function defineTextField(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => !FORBIDDEN_CHARACTERS.test(text), 'invalid_characters');
}

/** Makes a string field optional: a missing, null or blank value parses to null. */
export function allowBlank<Output>(field: z.ZodType<Output, string>) {
  return z
    .string()
    .nullish()
    .transform((text) => text?.trim() || null)
    .pipe(field.nullable());
}

const requiredString = z.string().trim().min(1, { abort: true });

export const idField = z.guid().toLowerCase();
export const nameField = defineTextField(120).min(1);
export const cpfField = requiredString.max(20).refine(isValidCpf, 'invalid_cpf').overwrite(parseCpf);
export const emailField = requiredString.max(254).toLowerCase().pipe(z.email('invalid_email'));
export const codeField = requiredString.regex(/^\d{6}$/, 'invalid_code');

export const phoneField = requiredString
  .max(25)
  .refine((phone) => isValidPhone(phone), 'invalid_phone')
  .overwrite(parsePhone);

/** A calendar date, `YYYY-MM-DD`, with no time zone. */
export const dateField = requiredString.pipe(
  z.iso.date('invalid_date').refine((date) => date >= MIN_DATE && date <= MAX_DATE, 'invalid_date'),
);

export const birthDateField = dateField.refine((date) => new Date(date) <= new Date(), 'future_date');

/** Accepts any letter case and accenting, and parses to the official spelling. */
export const cityField = requiredString
  .max(80)
  .refine((city) => findCity(city) !== undefined, 'invalid_city')
  .overwrite((city) => findCity(city) ?? city);

export const LANGUAGES = ['pt-BR', 'en'] as const;
export const languageField = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageField>;

/** ISO 8601 with an offset. The time of a visit carries its provider's offset; other times are UTC. */
export const timestampField = z.iso.datetime({ offset: true });

export const idParams = z.object({ id: idField });
export const pageQuery = z.object({ cursor: z.string().max(2000).optional() });
