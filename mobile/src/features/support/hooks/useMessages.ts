import { supportApi } from '@buriti/contracts/api/support';
import { useApi } from '../../../api/useApi';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { supportKeys } from './supportKeys';

/** The thread, newest message first. */
export function useMessages() {
  const api = useApi();
  return usePagedQuery({
    queryKey: supportKeys.messages,
    fetchPage: (cursor, signal) => api.call(supportApi.listMessages, { query: { cursor } }, { signal }),
  });
}
