import { ERRORS } from '@buriti/contracts/errors';
import { FIELD_ERRORS } from '@buriti/contracts/fieldErrors';
import i18next from 'i18next';
import { en } from './en';
import { selectLanguage } from './i18n';
import { ptBR } from './pt-BR';

/** Lists each non-empty text as its key followed by its placeholders. */
function listTexts(texts: object, prefix = ''): string[] {
  return Object.entries(texts).flatMap(([name, value]: [string, string | object]) => {
    if (typeof value === 'object') return listTexts(value, `${prefix}${name}.`);
    const placeholders = [...new Set(value.match(/{{.+?}}/g))].sort();
    return value.trim() ? [`${prefix}${name} ${placeholders.join(' ')}`] : [];
  });
}

afterEach(() => jest.restoreAllMocks());

test('both languages have the same texts, with the same placeholders', () => {
  expect(listTexts(ptBR).sort()).toEqual(listTexts(en).sort());
});

test('every error code has a text', () => {
  expect(Object.keys(en.errors.codes).sort()).toEqual([...Object.keys(ERRORS), 'network', 'timeout'].sort());
});

test('every field error code has a text', () => {
  expect(Object.keys(en.errors.fields).sort()).toEqual(Object.keys(FIELD_ERRORS).sort());
});

test('plurals work without Intl.PluralRules', async () => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });
  const t = await i18next
    .createInstance()
    .init({ lng: 'pt-BR', resources: i18next.options.resources, showSupportNotice: false });

  expect(t('common.tabs.unread', { label: 'Suporte', count: 1 })).toBe('Suporte, 1 mensagem não lida');
  expect(t('common.tabs.unread', { label: 'Suporte', count: 2 })).toBe('Suporte, 2 mensagens não lidas');
});

test.each([
  { preference: 'system', deviceCodes: ['en', 'pt'], expected: 'en' },
  { preference: 'system', deviceCodes: ['es', 'pt', 'en'], expected: 'pt-BR' },
  { preference: 'system', deviceCodes: ['ja'], expected: 'pt-BR' },
  { preference: 'en', deviceCodes: ['pt'], expected: 'en' },
] as const)(
  'preference $preference on a device in $deviceCodes selects $expected',
  ({ preference, deviceCodes, expected }) => {
    expect(selectLanguage(preference, [...deviceCodes])).toBe(expected);
  },
);
