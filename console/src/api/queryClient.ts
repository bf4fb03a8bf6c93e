import type { EventTopic } from '@buriti/contracts/api/events';
import type { StaffUser } from '@buriti/contracts/staff/session';
import { matchQuery, MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { hasErrorCode } from './ApiError';
import { SESSION_QUERY_KEY } from './queryKeys';
import { setSessionHint } from './sessionHint';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics?: EventTopic[]; memberId?: string };
  }
}

function handleApiError(error: Error): void {
  if (hasErrorCode(error, 'signed_out')) setSessionUser(null);
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: handleApiError }),
  mutationCache: new MutationCache({ onError: handleApiError }),
  defaultOptions: {
    queries: { retry: (failureCount, error) => failureCount < 1 && hasErrorCode(error, 'unreachable') },
    // A change made offline fails at once. By default it would be queued and sent later, unseen.
    mutations: { networkMode: 'always' },
  },
});

export function clearUserData(): void {
  queryClient.removeQueries({ predicate: (query) => !matchQuery({ queryKey: SESSION_QUERY_KEY }, query) });
  queryClient.getMutationCache().clear();
}

/** Replaces the signed-in user, and discards everything cached for the previous one. */
export function setSessionUser(user: StaffUser | null): void {
  setSessionHint(user !== null);
  void queryClient.cancelQueries({ queryKey: SESSION_QUERY_KEY });
  queryClient.setQueryData(SESSION_QUERY_KEY, user);
  clearUserData();
}
