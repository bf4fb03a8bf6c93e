import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatters } from '../locales/formatters';
import { getLanguage } from '../locales/i18n';

export function useFormat() {
  // The identity of `t` changes with the language.
  const { t } = useTranslation();
  return useMemo(() => createFormatters(getLanguage(), t), [t]);
}
