import type { Knex } from 'knex';
import type { PaymentRow } from '../../db/tables/bookings';
import { defineJob, enqueueJob } from '../../jobs/queue';
import { GATEWAY_JOB_PRIORITY } from './gatewayJobs';

export const CLOSE_CHECKOUT_JOB = defineJob<{ paymentId: string }>('close_checkout');

/** Whether the booking is still waiting for this payment. A booking has at most one open payment. */
export function isPaymentOpen(payment: PaymentRow, now: Date): boolean {
  return payment.closed_at === null && payment.expires_at > now;
}

/** Stops waiting for the unapproved payments of locked bookings, and queues the closing of their checkouts. */
export async function closePayments(trx: Knex.Transaction, bookingIds: string[], now: Date): Promise<void> {
  const payments = await trx('payments')
    .whereIn('booking_id', bookingIds)
    .where({ closed_at: null, approved_at: null })
    .update({ closed_at: now })
    .returning('id');
  for (const { id } of payments) {
    await enqueueJob(trx, CLOSE_CHECKOUT_JOB, { paymentId: id }, { priority: GATEWAY_JOB_PRIORITY });
  }
}
