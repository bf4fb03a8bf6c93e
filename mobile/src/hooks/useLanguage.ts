import { useTranslation } from 'react-i18next';
import { getLanguage, type LanguagePreference } from '../locales/i18n';
import { useDevice } from '../providers/environment';
import { saveLanguagePreference, useLanguageStore } from '../store/languageStore';

export function useLanguage() {
  // Subscribes the component to language changes.
  useTranslation();
  const device = useDevice();
  const preference = useLanguageStore((state) => state.preference ?? 'system');
  return {
    language: getLanguage(),
    preference,
    setPreference: (newPreference: LanguagePreference) => saveLanguagePreference(device, newPreference),
  };
}
