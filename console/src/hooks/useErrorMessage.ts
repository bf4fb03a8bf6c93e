import { useTranslation } from 'react-i18next';
import { ApiError } from '../api/ApiError';

export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  // The second key covers a code that a newer server added.
  return (error) =>
    error instanceof ApiError
      ? t([`errors.${error.code}`, 'errors.internal_error'])
      : t('errors.internal_error');
}
