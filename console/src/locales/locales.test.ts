import { bookingStatusSchema } from '@buriti/contracts/api/bookings';
import { CATEGORIES } from '@buriti/contracts/api/offers';
import { paymentStatusSchema, refundStatusSchema } from '@buriti/contracts/api/payments';
import { ERRORS } from '@buriti/contracts/errors';
import { FIELD_ERRORS } from '@buriti/contracts/fieldErrors';
import { AUDIT_ACTIONS, AUDIT_TARGETS } from '@buriti/contracts/staff/auditTerms';
import { STAFF_ROLES } from '@buriti/contracts/staff/session';
import { expect, test } from 'vitest';
import { englishTexts } from './en';
import { portugueseTexts } from './pt-BR';

function flattenTexts(texts: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(texts).flatMap(([name, value]: [string, string | object]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

function listKeys(texts: object): string[] {
  return flattenTexts(texts)
    .map(([key]) => key)
    .sort();
}

function listPlaceholders(texts: object): string[] {
  return flattenTexts(texts)
    .flatMap(([key, text]) =>
      [...new Set(text.match(/\{\{\w+/g))].map((placeholder) => `${key} ${placeholder}`),
    )
    .sort();
}

test('both languages have the same keys', () => {
  expect(listKeys(englishTexts)).toEqual(listKeys(portugueseTexts));
});

test('each text has the same placeholders in both languages', () => {
  expect(listPlaceholders(englishTexts)).toEqual(listPlaceholders(portugueseTexts));
});

test('no text is blank', () => {
  expect(flattenTexts({ englishTexts, portugueseTexts }).filter(([, text]) => !text.trim())).toEqual([]);
});

test.each([
  ['errors', Object.keys(ERRORS)],
  ['fieldErrors', Object.keys(FIELD_ERRORS)],
  ['enums.category', CATEGORIES],
  ['enums.bookingStatus', bookingStatusSchema.options],
  ['enums.paymentStatus', paymentStatusSchema.options],
  ['enums.refundStatus', refundStatusSchema.options],
  ['enums.staffRole', STAFF_ROLES],
  ['audit.actions', AUDIT_ACTIONS],
  ['audit.targets', AUDIT_TARGETS],
])('%s has a text for every value of the contract', (prefix, values) => {
  const keys = new Set(listKeys(portugueseTexts));
  expect(values.filter((value) => !keys.has(`${prefix}.${value}`))).toEqual([]);
});
