import { useTranslation } from 'react-i18next';
import { ApiError } from '../api/ApiError';

export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => (error instanceof ApiError ? t(`errors.codes.${error.code}`) : t('errors.unexpected'));
}
