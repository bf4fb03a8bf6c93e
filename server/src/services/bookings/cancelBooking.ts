import { isCancelWindowOpen } from '@buriti/contracts/rules/cancelWindow';
import type { Knex } from 'knex';
import type { Clock } from '../../config/clock';
import type { DatabaseContext } from '../../context';
import type { BookingRow } from '../../db/tables/bookings';
import { AppError } from '../../errors';
import { closePayments } from '../payments/closePayments';
import { createRefund } from '../refunds/createRefund';
import { isUnpaid } from './bookingState';
import { lockBooking } from './locks';
import { getNameAfterClosing } from './patients';
import { adjustBookedSeats } from './seats';
import { notifyMember, updateBooking } from './updateBooking';

interface Cancellation {
  cancelledBy: NonNullable<BookingRow['cancelled_by']>;
  now: Date;
  reason?: string;
}

export function canMemberCancel(booking: Pick<BookingRow, 'status' | 'starts_at'>, now: Date): boolean {
  return isUnpaid(booking) || (booking.status === 'confirmed' && isCancelWindowOpen(booking.starts_at, now));
}

/** Cancels a locked booking that is unpaid or confirmed. A confirmed one loses its seat and policy, and is refunded. */
export async function applyCancellation(
  trx: Knex.Transaction,
  booking: BookingRow,
  { cancelledBy, now, reason }: Cancellation,
): Promise<BookingRow> {
  if (booking.status === 'confirmed') {
    await adjustBookedSeats(trx, booking.slot_id, -1);
    await trx('insurance_policies').where({ booking_id: booking.id }).update({ status: 'void' });
    if (booking.payment_id) await createRefund(trx, booking.payment_id, now);
    await notifyMember(trx, booking, cancelledBy === 'provider' ? 'slot_cancelled' : 'booking_cancelled');
  }
  await closePayments(trx, [booking.id], now);
  return updateBooking(trx, booking, {
    status: 'cancelled',
    failure_reason: null,
    hold_expires_at: null,
    patient_name: getNameAfterClosing(booking),
    cancelled_at: now,
    cancelled_by: cancelledBy,
    cancel_reason: reason ?? null,
  });
}

/** The member's own cancellation. Repeating it changes nothing. */
export async function cancelBooking(
  { db, clock }: DatabaseContext,
  memberId: string,
  id: string,
): Promise<void> {
  await db.transaction(async (trx) => {
    const booking = await lockBooking(trx, { id, member_id: memberId });
    const now = clock.now();
    if (booking.status === 'cancelled') return;
    if (booking.status === 'completed')
      throw new AppError('invalid_state', { message: 'The booking is completed.' });
    if (!canMemberCancel(booking, now)) throw new AppError('cancel_window_closed');
    await applyCancellation(trx, booking, { cancelledBy: 'member', now });
  });
}

/** The support team's cancellation, which has no deadline. A completed visit is refunded and stays completed. */
export async function cancelAndRefundBooking(
  trx: Knex.Transaction,
  clock: Clock,
  { bookingId, reason }: { bookingId: string; reason: string },
): Promise<BookingRow> {
  const booking = await lockBooking(trx, { id: bookingId });
  const now = clock.now();
  if (booking.status === 'cancelled' || booking.anonymized_at) {
    throw new AppError('invalid_state', { message: 'The booking is already cancelled or anonymized.' });
  }
  if (booking.status !== 'completed')
    return applyCancellation(trx, booking, { cancelledBy: 'support', now, reason });

  const { payment_id } = booking;
  if (!payment_id || (await trx('refunds').where({ payment_id }).first('id'))) {
    throw new AppError('invalid_state', { message: 'The booking has no payment left to refund.' });
  }
  await createRefund(trx, payment_id, now);
  return updateBooking(trx, booking, { cancel_reason: reason });
}

/** Leaves a paid booking unchanged, so that a late approval is not undone by a member who has not seen it. */
export async function dropBooking(
  { db, clock }: DatabaseContext,
  memberId: string,
  id: string,
): Promise<void> {
  await db.transaction(async (trx) => {
    const booking = await lockBooking(trx, { id, member_id: memberId });
    if (isUnpaid(booking)) await applyCancellation(trx, booking, { cancelledBy: 'member', now: clock.now() });
  });
}
