import { languageField } from '@buriti/contracts/fields';
import { useTranslation } from 'react-i18next';
import { createFormatters } from '../locales/formatters';

const FORMATTERS = { 'pt-BR': createFormatters('pt-BR'), en: createFormatters('en') };

export function useFormat() {
  const { i18n } = useTranslation();
  return FORMATTERS[languageField.parse(i18n.language)];
}
