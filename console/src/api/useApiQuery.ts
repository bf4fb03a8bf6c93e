import type { EventTopic } from '@buriti/contracts/api/events';
import type { Endpoint, EndpointInput, EndpointResponse } from '@buriti/contracts/endpoint';
import { keepPreviousData, useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from './client';
import { getQueryKey } from './queryKeys';

export interface ApiQueryOptions<Response> extends Pick<
  UseQueryOptions<Response>,
  'enabled' | 'refetchInterval'
> {
  /** The live events that refetch the query. */
  topics?: EventTopic[];
  /** Ignores the live events that name another member. */
  memberId?: string;
  /** Keeps the previous response on screen while a changed input loads. */
  keepsPreviousData?: boolean;
}

export function buildQueryOptions<E extends Endpoint>(endpoint: E, input: EndpointInput<E>) {
  return {
    queryKey: getQueryKey(endpoint, input),
    queryFn: ({ signal }: { signal: AbortSignal }) => callApi(endpoint, input, { signal }),
  };
}

export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  { topics, memberId, keepsPreviousData, ...options }: ApiQueryOptions<EndpointResponse<E>> = {},
): UseQueryResult<EndpointResponse<E>> {
  return useQuery<EndpointResponse<E>>({
    ...buildQueryOptions(endpoint, input),
    ...options,
    meta: { topics, memberId },
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
