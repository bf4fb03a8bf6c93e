import { languageField, type Language } from '@buriti/contracts/fields';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { englishTexts } from './en';
import { portugueseTexts } from './pt-BR';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof portugueseTexts };
  }
}

const LANGUAGE_STORAGE_KEY = 'buriti.console.language';

function getInitialLanguage(): Language {
  const storedLanguage = languageField.safeParse(localStorage.getItem(LANGUAGE_STORAGE_KEY)).data;
  return storedLanguage ?? (navigator.language.startsWith('en') ? 'en' : 'pt-BR');
}

export function initializeI18n(): void {
  i18next.on('languageChanged', (language) => (document.documentElement.lang = language));
  void i18next.use(initReactI18next).init({
    lng: getInitialLanguage(),
    fallbackLng: 'pt-BR',
    resources: { 'pt-BR': { translation: portugueseTexts }, en: { translation: englishTexts } },
    // React escapes rendered text.
    interpolation: { escapeValue: false },
    showSupportNotice: false,
  });
}

export function selectLanguage(language: Language): void {
  localStorage.setItem(LANGUAGE_STORAGE_KEY, language);
  void i18next.changeLanguage(language);
}
