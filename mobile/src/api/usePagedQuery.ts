import type { Page } from '@buriti/contracts/endpoint';
import { keepPreviousData, useInfiniteQuery, type InfiniteData, type QueryKey } from '@tanstack/react-query';

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Page<Item>>;
  enabled?: boolean;
  /** Keeps showing the items of the previous `queryKey` while the new ones load. */
  keepPreviousData?: boolean;
}

export type PagedQuery<Item> = ReturnType<typeof usePagedQuery<Item>>;

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.data);
}

/** A cursor-paged list whose `data` is the items of all loaded pages. */
export function usePagedQuery<Item>(options: PagedQueryOptions<Item>) {
  const query = useInfiniteQuery({
    queryKey: options.queryKey,
    queryFn: ({ pageParam, signal }) => options.fetchPage(pageParam ?? undefined, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: flattenPages<Item>,
    enabled: options.enabled,
    placeholderData: options.keepPreviousData ? keepPreviousData : undefined,
  });

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError)
      void query.fetchNextPage();
  }

  return { ...query, loadMore };
}
