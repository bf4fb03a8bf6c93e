import { staffSessionApi, type StaffUser } from '@buriti/contracts/staff/session';
import { queryOptions } from '@tanstack/react-query';
import { hasErrorCode } from './ApiError';
import { callApi } from './client';
import { clearUserData, queryClient } from './queryClient';
import { SESSION_QUERY_KEY } from './queryKeys';
import { hasSessionHint, setSessionHint } from './sessionHint';

const SESSION_CHECK_INTERVAL_MS = 60_000;

async function fetchSessionUser(): Promise<StaffUser | null> {
  if (!hasSessionHint()) return null;
  try {
    return (await callApi(staffSessionApi.getCurrentUser, {})).data;
  } catch (error) {
    if (!hasErrorCode(error, 'signed_out')) throw error;
    setSessionHint(false);
    return null;
  }
}

/** The signed-in user, or null. It is polled so that an expired session takes its records off the screen. */
export const sessionQuery = queryOptions({
  queryKey: SESSION_QUERY_KEY,
  queryFn: async () => {
    const user = await fetchSessionUser();
    const previousUser = queryClient.getQueryData<StaffUser | null>(SESSION_QUERY_KEY);
    // The session ended, or another tab signed in as someone else.
    if (previousUser && previousUser.id !== user?.id) clearUserData();
    return user;
  },
  staleTime: SESSION_CHECK_INTERVAL_MS,
  refetchOnWindowFocus: 'always',
  refetchInterval: ({ state }) => (state.data ? SESSION_CHECK_INTERVAL_MS : false),
  meta: { topics: ['sessions'] },
});
