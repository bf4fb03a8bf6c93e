import { useLocales } from 'expo-localization';
import { useEffect, useLayoutEffect } from 'react';
import { applyLanguage, selectLanguage } from '../locales/i18n';
import { restoreLanguagePreference, useLanguageStore } from '../store/languageStore';
import { useDevice } from './environment';

/** Keeps i18next on the preferred language. Returns false until the stored preference has been read. */
export function useLanguageSetup(): boolean {
  const device = useDevice();
  const preference = useLanguageStore((state) => state.preference);
  const deviceLanguageCodes = useLocales().map((locale) => locale.languageCode);
  const language = selectLanguage(preference ?? 'system', deviceLanguageCodes);

  useEffect(() => {
    void restoreLanguagePreference(device);
  }, [device]);

  useLayoutEffect(() => applyLanguage(language), [language]);

  return preference !== null;
}
