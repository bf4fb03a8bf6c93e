import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks/useIsOffline';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch: () => unknown };
  /** Shown when the data is an empty array. */
  empty?: ReactNode;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the data of `query`, or else its offline, error or loading state. Cached data takes priority. */
export function QueryState<Data>({ query, empty, skeleton, children }: QueryStateProps<Data>) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { data, error, isFetching } = query;

  if (empty && Array.isArray(data) && data.length === 0) return empty;
  if (data !== undefined) return children(data);
  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common.offline.emptyTitle')}
        message={t('common.offline.emptyMessage')}
      />
    );
  }
  if (error && !isFetching) return <ErrorState error={error} onRetry={query.refetch} />;
  return skeleton ?? <Skeleton />;
}
