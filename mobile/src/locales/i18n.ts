import type { Language } from '@buriti/contracts/fields';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { ptBR } from './pt-BR';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type LanguagePreference = Language | 'system';

const DEFAULT_LANGUAGE: Language = 'pt-BR';

// Where Intl.PluralRules is missing, as in Hermes, i18next selects `_one` for 1 and `_other` otherwise.
void i18next.use(initReactI18next).init({
  resources: { 'pt-BR': { translation: ptBR }, en: { translation: en } },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  showSupportNotice: false,
  interpolation: { escapeValue: false },
});

/** `deviceLanguageCodes` are ISO 639 codes in the user's order of preference. */
export function selectLanguage(
  preference: LanguagePreference,
  deviceLanguageCodes: (string | null)[],
): Language {
  if (preference !== 'system') return preference;
  return deviceLanguageCodes.find((code) => code === 'pt' || code === 'en') === 'en'
    ? 'en'
    : DEFAULT_LANGUAGE;
}

export function getLanguage(): Language {
  return i18next.language as Language;
}

export function applyLanguage(language: Language): void {
  if (language !== getLanguage()) void i18next.changeLanguage(language);
}
