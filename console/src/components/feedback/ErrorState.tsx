import { CircleAlert, RotateCw } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { Button } from '../ui/Button';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <div role="alert">
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title={t('common.loadFailed')}
        message={getErrorMessage(error)}
        action={
          <Button variant="secondary" icon={RotateCw} onClick={() => onRetry()}>
            {t('common.retry')}
          </Button>
        }
      />
    </div>
  );
}
