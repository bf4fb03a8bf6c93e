import { supportApi } from '@buriti/contracts/api/support';
import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../../api/useApi';
import { supportKeys } from './supportKeys';

export function useUnreadCount(): number {
  const api = useApi();
  const { data: unreadCount = 0 } = useQuery({
    queryKey: supportKeys.unreadCount,
    queryFn: async ({ signal }) =>
      (await api.call(supportApi.getUnreadCount, {}, { signal })).data.unreadCount,
  });
  return unreadCount;
}
