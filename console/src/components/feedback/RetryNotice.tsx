import { useTranslation } from 'react-i18next';
import { Notice } from './Notice';

export function RetryNotice({ message, onRetry }: { message: string; onRetry: () => unknown }) {
  const { t } = useTranslation();
  return (
    <Notice tone="warning">
      {message}{' '}
      <button type="button" onClick={() => onRetry()} className="font-medium underline">
        {t('common.retry')}
      </button>
    </Notice>
  );
}
