import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="warning"
      title={t('errors.loadFailed')}
      message={getErrorMessage(error)}
      actionLabel={t('common.actions.retry')}
      onAction={onRetry}
    />
  );
}
