import type { Knex } from 'knex';
import type { Clock } from '../../config/clock';
import type { RefundRow } from '../../db/tables/bookings';
import { AppError, requireFound } from '../../errors';
import { lockPayment } from '../bookings/locks';
import { publishBookingChange } from '../bookings/updateBooking';
import { createRefund } from './createRefund';

/** Replaces a failed refund with a new one, whose new id makes the gateway try again. */
export async function retryRefund(trx: Knex.Transaction, clock: Clock, refundId: string): Promise<RefundRow> {
  const { payment_id } = requireFound(await trx('refunds').where({ id: refundId }).first());
  const { booking } = await lockPayment(trx, payment_id);
  const now = clock.now();
  const updatedCount = await trx('refunds')
    .where({ id: refundId, status: 'failed', retried_at: null })
    .update({ retried_at: now });
  if (updatedCount === 0) {
    throw new AppError('invalid_state', { message: 'Only a failed refund can be retried, and only once.' });
  }
  if (booking) await publishBookingChange(trx, booking);
  return createRefund(trx, payment_id, now);
}
