import type { LiveEvent } from '@buriti/contracts/api/events';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { Network } from '../device/network';
import { hasErrorCode } from './ApiError';
import { PERSISTED_ROOTS, queryKeys, ROOTS_BY_TOPIC, type QueryRoot } from './queryKeys';

const STALE_TIME_MS = 30_000;

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // A dropped connection is retried once. A timeout shows Retry instead of doubling the wait.
        retry: (failureCount, error) => failureCount < 1 && hasErrorCode(error, 'network'),
      },
      // A booking or payment must fail while offline, not be queued and sent later.
      mutations: { networkMode: 'always' },
    },
  });
  for (const root of PERSISTED_ROOTS) queryClient.setQueryDefaults(queryKeys[root], { gcTime: Infinity });
  // Refetching a search repeats each loaded page in series, and Offer detail revalidates the price anyway.
  queryClient.setQueryDefaults(queryKeys.offerSearch, {
    refetchOnWindowFocus: false,
    refetchOnReconnect: (query) => query.state.data === undefined,
  });
  return queryClient;
}

/** Tells TanStack Query when the app is online and in the foreground. Returns the unsubscribe function. */
export function connectQueryManagers(network: Network): () => void {
  const unsubscribeFromNetwork = network.subscribe((isOnline) => onlineManager.setOnline(isOnline));
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state !== 'background'),
  );
  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}

async function invalidateRoot(queryClient: QueryClient, root: QueryRoot): Promise<void> {
  const filters = { queryKey: queryKeys[root] };
  // A response already in flight may predate the change, so it is awaited and then fetched again.
  if (queryClient.isFetching(filters) > 0) {
    await queryClient.invalidateQueries(filters, { cancelRefetch: false });
  }
  await queryClient.invalidateQueries(filters, { cancelRefetch: false });
}

export async function invalidateTopic(
  queryClient: QueryClient,
  changedTopic: LiveEvent['topic'],
): Promise<void> {
  const roots = Object.entries(ROOTS_BY_TOPIC)
    .filter(([topic]) => changedTopic === 'all' || changedTopic === topic)
    .flatMap(([, topicRoots]) => topicRoots);
  await Promise.all(roots.map((root) => invalidateRoot(queryClient, root)));
}
