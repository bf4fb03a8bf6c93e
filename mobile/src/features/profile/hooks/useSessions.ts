import { accountApi } from '@buriti/contracts/api/account';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { ignoreNotFound } from '../../../api/ignoreNotFound';
import { queryKeys } from '../../../api/queryKeys';
import { useApi } from '../../../api/useApi';
import { usePagedQuery } from '../../../api/usePagedQuery';

const SESSION_LIST_KEY = [...queryKeys.sessions, 'list'];
const SIGN_IN_ALERT_KEY = [...queryKeys.sessions, 'alert'];

export function useSessions() {
  const api = useApi();
  return usePagedQuery({
    queryKey: SESSION_LIST_KEY,
    fetchPage: (cursor, signal) => api.call(accountApi.listSessions, { query: { cursor } }, { signal }),
  });
}

export function useEndSession() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => api.call(accountApi.endSession, { params: { id } }).catch(ignoreNotFound),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: SESSION_LIST_KEY }),
  });
}

/** An alert hides as soon as it is dismissed. If the dismissal fails, it shows again at the next start. */
export function useSignInAlert() {
  const api = useApi();
  const { data: alert, refetch } = useQuery({
    queryKey: SIGN_IN_ALERT_KEY,
    queryFn: async ({ signal }) => (await api.call(accountApi.getSignInAlert, {}, { signal })).data,
  });
  const { mutate: dismissAlert, variables: dismissedId } = useMutation({
    mutationFn: (id: string) => api.call(accountApi.dismissSignInAlert, { params: { id } }),
    onSuccess: () => void refetch(),
  });
  return { alert: alert && alert.id !== dismissedId ? alert : null, dismissAlert };
}
