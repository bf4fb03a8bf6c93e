import type { Endpoint, EndpointInput, EndpointResponse, Page } from '@buriti/contracts/endpoint';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLocation, useSearchParams } from 'react-router';
import type * as z from 'zod';
import { useApiQuery, type ApiQueryOptions } from './useApiQuery';

export const CURSOR_PARAM = 'cursor';

export type PagedEndpoint = Endpoint & { response: z.ZodType<Page<unknown>> };
export type PageRow<E extends PagedEndpoint> = EndpointResponse<E>['data'][number];

/** For each cursor parameter, the cursors of the pages between the first and the current one. */
type CursorHistory = Record<string, string[] | undefined>;

interface PagedQueryOptions<Response> extends ApiQueryOptions<Response> {
  /** Name of the URL parameter, for a page with several lists. */
  cursorParam?: `${typeof CURSOR_PARAM}${string}`;
}

export interface PagedList<Row> {
  query: UseQueryResult<Page<Row>>;
  rows: Row[];
  hasPreviousPage: boolean;
  hasNextPage: boolean;
  goToPreviousPage: () => void;
  goToNextPage: () => void;
}

/** Fetches the page that the URL names. Cursors only lead forward, so earlier ones are kept in history state. */
export function usePagedQuery<E extends PagedEndpoint>(
  endpoint: E,
  input: EndpointInput<E> & { query?: object },
  { cursorParam = CURSOR_PARAM, ...options }: PagedQueryOptions<EndpointResponse<E>> = {},
): PagedList<PageRow<E>> {
  const [searchParams, setSearchParams] = useSearchParams();
  const history = useLocation().state as CursorHistory | null;
  const previousCursors = history?.[cursorParam] ?? [];
  const cursor = searchParams.get(cursorParam) ?? undefined;

  const query = useApiQuery(
    endpoint,
    { ...input, query: { ...input.query, cursor } },
    { keepsPreviousData: true, ...options },
  ) as UseQueryResult<Page<PageRow<E>>>;
  const nextCursor = query.data?.nextCursor ?? undefined;

  function goToPage(pageCursor: string | undefined, cursorHistory: string[]): void {
    if (query.isPlaceholderData) return;
    const nextParams = new URLSearchParams(searchParams);
    if (pageCursor) nextParams.set(cursorParam, pageCursor);
    else nextParams.delete(cursorParam);
    setSearchParams(nextParams, { state: { ...history, [cursorParam]: cursorHistory } });
  }

  return {
    query,
    rows: query.data?.data ?? [],
    hasPreviousPage: cursor !== undefined,
    hasNextPage: nextCursor !== undefined,
    goToPreviousPage: () => goToPage(previousCursors.at(-1), previousCursors.slice(0, -1)),
    goToNextPage: () => goToPage(nextCursor, cursor ? [...previousCursors, cursor] : []),
  };
}
