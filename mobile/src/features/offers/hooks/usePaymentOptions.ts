import { paymentApi } from '@buriti/contracts/api/payments';
import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '../../../api/queryKeys';
import { useApi } from '../../../api/useApi';

export function usePaymentOptions() {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.payments, 'options'],
    queryFn: async ({ signal }) => (await api.call(paymentApi.getPaymentOptions, {}, { signal })).data,
  });
}
