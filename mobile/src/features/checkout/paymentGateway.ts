import { paymentApi } from '@buriti/contracts/api/payments';
import type { ApiClient } from '../../api/client';

/** The app's view of payments. Card data goes only to the vendor's hosted form. */
interface PaymentGateway {
  /** Returns the URL of the hosted form. */
  createPayment(bookingId: string, instalments: number): Promise<string>;
  getStatus(bookingId: string): Promise<'pending' | 'approved' | 'declined'>;
}

export function createPaymentGateway(api: ApiClient): PaymentGateway {
  return {
    async createPayment(id, instalments) {
      const { data } = await api.call(paymentApi.createPayment, { params: { id }, body: { instalments } });
      return data.url;
    },
    async getStatus(id) {
      const { data } = await api.call(paymentApi.getPayment, { params: { id } });
      // A refunded payment was approved first. The booking's status says whether it was kept.
      return data.status === 'refunded' ? 'approved' : data.status;
    },
  };
}
