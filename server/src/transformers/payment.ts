import type { Payment, PaymentHistoryItem } from '@buriti/contracts/api/payments';
import type { PaymentRow } from '../db/tables/bookings';
import type { BookingView } from '../services/bookings/bookingView';
import type { PaymentHistoryRow } from '../services/payments/listPayments';

/** Accepts the timestamps in PostgreSQL's JSON too, which carry the offset of the database session. */
export function formatUtcTime(timestamp: Date | string): string {
  return new Date(timestamp).toISOString();
}

export function serializePayment(
  row: PaymentRow | NonNullable<BookingView['payment']>,
  bookingId: string,
): Payment {
  return {
    id: row.id,
    bookingId,
    providerRef: row.provider_ref,
    amountCents: row.amount_cents,
    instalments: row.instalments,
    status: row.status,
    declineReason: row.decline_reason,
    approvedAt: row.approved_at && formatUtcTime(row.approved_at),
    createdAt: formatUtcTime(row.created_at),
    updatedAt: formatUtcTime(row.updated_at),
  };
}

export function serializePaymentHistoryItem(row: PaymentHistoryRow): PaymentHistoryItem {
  return {
    ...serializePayment(row, row.booking_id),
    serviceName: row.service_name,
    refundStatus: row.refund_status,
  };
}
