import { accountApi } from '@buriti/contracts/api/account';
import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '../../../api/queryKeys';
import { useApi } from '../../../api/useApi';

export function useSavings() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.savings,
    queryFn: async ({ signal }) => (await api.call(accountApi.getSavings, {}, { signal })).data,
  });
}
