import type { EndpointInput, Page } from '@buriti/contracts/endpoint';
import { hashKey, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useApiQuery } from './useApiQuery';
import type { PagedEndpoint, PagedList, PageRow } from './usePagedQuery';

/** Pages a search sent by POST. Its text and cursors may hold personal data, so they stay out of the URL. */
export function usePagedSearch<E extends PagedEndpoint>(
  endpoint: E,
  input: EndpointInput<E> & { body: object },
): PagedList<PageRow<E>> {
  const inputHash = hashKey([input]);
  const [paging, setPaging] = useState({ inputHash, cursors: [] as string[] });
  const cursors = paging.inputHash === inputHash ? paging.cursors : [];
  const query = useApiQuery(
    endpoint,
    { ...input, body: { ...input.body, cursor: cursors.at(-1) } },
    { keepsPreviousData: true },
  ) as UseQueryResult<Page<PageRow<E>>>;
  const nextCursor = query.data?.nextCursor;

  return {
    query,
    rows: query.data?.data ?? [],
    hasPreviousPage: cursors.length > 0,
    hasNextPage: Boolean(nextCursor),
    goToPreviousPage: () => setPaging({ inputHash, cursors: cursors.slice(0, -1) }),
    goToNextPage: () => {
      if (nextCursor && !query.isPlaceholderData) setPaging({ inputHash, cursors: [...cursors, nextCursor] });
    },
  };
}
