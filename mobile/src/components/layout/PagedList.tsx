import { spacing } from '@buriti/contracts/tokens';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PagedQuery } from '../../api/usePagedQuery';
import { ErrorState } from '../feedback/ErrorState';
import { QueryState } from '../feedback/QueryState';
import { Skeleton } from '../feedback/Skeleton';
import { useRefreshControl } from './useRefreshControl';

type ListQuery<Item> = { data: Item[] | undefined } & Pick<
  PagedQuery<Item>,
  | 'error'
  | 'isFetching'
  | 'refetch'
  | 'loadMore'
  | 'isFetchingNextPage'
  | 'isFetchNextPageError'
  | 'fetchNextPage'
>;

interface PagedListProps<Item> {
  query: ListQuery<Item>;
  /** Rows are recycled, so they must keep no state of their own. */
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
  header?: ReactNode;
  /** The list scrolls to the top whenever this changes. */
  scrollResetKey?: string;
}

export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  scrollResetKey,
}: PagedListProps<Item>) {
  const refreshControl = useRefreshControl(query.refetch);
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      tabIndex={0}
      data={query.data ?? []}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={styles.row}>{renderItem(item)}</View>}
      ListHeaderComponent={header ? <View style={styles.row}>{header}</View> : null}
      ListEmptyComponent={<QueryState query={query}>{() => empty}</QueryState>}
      ListFooterComponent={<NextPageState query={query} />}
      onEndReached={query.loadMore}
      // In viewport heights: early enough for the next page to arrive on a slow connection.
      onEndReachedThreshold={4}
      // Otherwise a row inserted at the top, such as a new booking, lands above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

function NextPageState<Item>({ query }: { query: ListQuery<Item> }) {
  if (query.isFetchingNextPage) return <Skeleton cardCount={1} />;
  if (query.isFetchNextPageError) return <ErrorState error={query.error} onRetry={query.fetchNextPage} />;
  return null;
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  row: { gap: spacing.md, paddingBottom: spacing.md },
});
