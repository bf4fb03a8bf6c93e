import type { UseQueryResult } from '@tanstack/react-query';
import { WifiOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { RetryNotice } from './RetryNotice';
import { Skeleton } from './Skeleton';

const SKELETON_ROW_COUNT = 5;

interface QueryStateProps<Response> {
  query: UseQueryResult<Response>;
  children: (response: Response) => ReactNode;
}

/** Renders the loading, offline and error states of `query`, and `children` once it has data. */
export function QueryState<Response>({ query, children }: QueryStateProps<Response>) {
  const { t } = useTranslation();

  if (query.isPaused && (query.isPending || query.isPlaceholderData)) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title={t('common.offline.title')}
        message={t('common.offline.message')}
      />
    );
  }
  if (query.data !== undefined) {
    return (
      <>
        {query.isRefetchError && <RetryNotice message={t('common.refreshFailed')} onRetry={query.refetch} />}
        {children(query.data)}
      </>
    );
  }
  if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return (
    <div role="status" aria-label={t('common.loading')} className="flex flex-col gap-3">
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <Skeleton key={index} className="h-11" />
      ))}
    </div>
  );
}
