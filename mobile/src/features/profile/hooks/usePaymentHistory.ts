import { paymentApi } from '@buriti/contracts/api/payments';
import { queryKeys } from '../../../api/queryKeys';
import { useApi } from '../../../api/useApi';
import { usePagedQuery } from '../../../api/usePagedQuery';

export function usePaymentHistory() {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...queryKeys.payments, 'history'],
    fetchPage: (cursor, signal) => api.call(paymentApi.listPayments, { query: { cursor } }, { signal }),
  });
}
