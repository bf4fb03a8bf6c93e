import { spacing } from '@buriti/contracts/tokens';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PagedQuery } from '../../api/usePagedQuery';
import { ErrorState } from '../feedback/ErrorState';
import { QueryState } from '../feedback/QueryState';
import { Skeleton } from '../feedback/Skeleton';
import { useRefreshControl } from './useRefreshControl';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  /** Rows are recycled, so they must keep no state of their own. */
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
  header?: ReactNode;
}

export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
}: PagedListProps<Item>) {
  const refreshControl = useRefreshControl(query.refetch);
  return (
    <FlashList
      tabIndex={0}
      data={query.data ?? []}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={styles.row}>{renderItem(item)}</View>}
      ListHeaderComponent={header ? <View style={styles.row}>{header}</View> : null}
      ListEmptyComponent={<QueryState query={query}>{() => empty}</QueryState>}
      ListFooterComponent={<NextPageState query={query} />}
      onEndReached={query.loadMore}
      onEndReachedThreshold={1}
      // Otherwise a row inserted at the top, such as a new booking, lands above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

function NextPageState<Item>({ query }: { query: PagedQuery<Item> }) {
  if (query.isFetchingNextPage) return <Skeleton cardCount={1} />;
  if (query.isFetchNextPageError) return <ErrorState error={query.error} onRetry={query.fetchNextPage} />;
  return null;
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  row: { gap: spacing.md, paddingBottom: spacing.md },
});
