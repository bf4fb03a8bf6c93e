import type { RefundStatus } from '@buriti/contracts/api/payments';
import type { Page } from '@buriti/contracts/endpoint';
import type { DatabaseContext } from '../../context';
import { fetchPage } from '../../db/pagination';
import type { PaymentRow } from '../../db/tables/bookings';

export interface PaymentHistoryRow extends PaymentRow {
  booking_id: string;
  service_name: string;
  refund_status: RefundStatus | null;
}

/** Omits checkouts that were closed or expired without the member submitting a card. */
export function listPayments(
  { db, clock }: DatabaseContext,
  memberId: string,
  cursor?: string,
): Promise<Page<PaymentHistoryRow>> {
  const refundStatus = db('refunds')
    .where('refunds.payment_id', db.ref('payments.id'))
    .orderBy([
      { column: 'retried_at', order: 'desc' },
      { column: 'refunds.created_at', order: 'desc' },
    ])
    .first('refunds.status');
  const query = db({ payments: 'payments' })
    .join('bookings', 'bookings.id', 'payments.booking_id')
    .where('bookings.member_id', memberId)
    .where('payments.abandoned', false)
    .whereRaw(`(payments.status <> 'pending' or (payments.closed_at is null and payments.expires_at > ?))`, [
      clock.now(),
    ])
    .select('payments.*', 'bookings.service_name', refundStatus.as('refund_status'));
  return fetchPage<PaymentHistoryRow>(query, {
    cursor,
    direction: 'desc',
    sortKeys: [
      { column: 'payments.created_at', property: 'created_at', type: 'timestamp' },
      { column: 'payments.id', property: 'id', type: 'uuid' },
    ],
  });
}
