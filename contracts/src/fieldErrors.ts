import type * as z from 'zod';

/** Why a field was refused. Forms translate the code; the text here goes into API error messages. */
export const FIELD_ERRORS = {
  required: 'is required',
  invalid: 'has an invalid type or value',
  too_short: 'is too short',
  too_long: 'is too long',
  too_small: 'is below the minimum',
  too_big: 'is above the maximum',
  invalid_characters: 'contains control characters',
  invalid_cpf: 'is not a valid CPF',
  invalid_email: 'is not a valid e-mail address',
  invalid_phone: 'is not a Brazilian phone number with area code',
  invalid_date: 'is not a valid date',
  future_date: 'is in the future',
  past_date: 'is in the past',
  closed_day: 'is a day on which the provider is closed',
  invalid_range: 'is before the start of the range',
  invalid_city: 'is not an official city in the form "São Paulo, SP"',
  invalid_code: 'is not a six-digit code',
  invalid_url: 'is not an https URL',
  same_as_work_email: 'equals the work e-mail',
  taken: 'is already in use',
  not_found: 'references a record that does not exist',
} as const;

export type FieldErrorCode = keyof typeof FIELD_ERRORS;
export type FieldErrors = Record<string, FieldErrorCode>;

export function isFieldErrorCode(value: unknown): value is FieldErrorCode {
  return typeof value === 'string' && value in FIELD_ERRORS;
}

function getFieldErrorCode(issue: z.core.$ZodRawIssue): FieldErrorCode {
  if (issue.input === undefined || issue.input === null || issue.input === '') return 'required';
  if (issue.code === 'too_small') return typeof issue.input === 'number' ? 'too_small' : 'too_short';
  if (issue.code === 'too_big') return typeof issue.input === 'number' ? 'too_big' : 'too_long';
  return 'invalid';
}

/** Pass to `safeParse` or `zodResolver` so that every issue message is a FieldErrorCode. */
export const PARSE_OPTIONS = { error: getFieldErrorCode };

/** Keeps the first issue of each field. An issue on the whole value is reported under `rootName`. */
export function collectFieldErrors(error: z.ZodError, rootName: string): FieldErrors {
  const fields: FieldErrors = {};
  for (const issue of error.issues) {
    fields[issue.path.join('.') || rootName] ??= isFieldErrorCode(issue.message) ? issue.message : 'invalid';
  }
  return fields;
}
