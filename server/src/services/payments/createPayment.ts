import { getMaxInstalments } from '@buriti/contracts/rules/instalments';
import type { Knex } from 'knex';
import type { Context } from '../../context';
import type { PaymentRow } from '../../db/tables/bookings';
import { AppError, InvalidInputError, requireFound } from '../../errors';
import { requireGateway } from '../../integrations/paymentGateway';
import { getTotalCents, isUnpaid } from '../bookings/bookingState';
import { ensureHold } from '../bookings/holds';
import { lockBooking } from '../bookings/locks';
import { publishBookingChange } from '../bookings/updateBooking';
import { reserveResourceId, type Idempotency } from '../idempotency';
import { closePayments, isPaymentOpen } from './closePayments';
import { openCheckout } from './openCheckout';
import { schedulePaymentPoll } from './pollPayment';
import { settleBookingPayments } from './settlePayment';

interface PaymentRequest {
  memberId: string;
  bookingId: string;
  instalments: number;
}

/** Returns the booking's open payment if it matches `request`; otherwise replaces it with a new one. */
async function ensurePayment(
  context: Context,
  trx: Knex.Transaction,
  newId: string,
  request: PaymentRequest,
): Promise<PaymentRow> {
  const { memberId, bookingId, instalments } = request;
  const booking = await lockBooking(trx, { id: bookingId, member_id: memberId });
  if (booking.status === 'cancelled')
    throw new AppError('invalid_state', { message: 'The booking was cancelled.' });
  if (!isUnpaid(booking)) throw new AppError('already_paid');
  const totalCents = getTotalCents(booking);
  if (instalments > getMaxInstalments(totalCents, requireGateway(context).limits)) {
    throw new InvalidInputError({ instalments: 'too_big' });
  }

  const now = context.clock.now();
  const holdExpiresAt = await ensureHold(trx, booking, context.settings.HOLD_SECONDS, now);
  const current = await trx('payments')
    .where({ booking_id: bookingId, closed_at: null, status: 'pending' })
    .first();
  if (current && isPaymentOpen(current, now) && current.requested_instalments === instalments) return current;

  await closePayments(trx, [bookingId], now);
  const [row] = await trx('payments')
    .insert({
      id: newId,
      booking_id: bookingId,
      requested_amount_cents: totalCents,
      requested_instalments: instalments,
      amount_cents: totalCents,
      instalments,
      status: 'pending',
      created_at: now,
      expires_at: holdExpiresAt,
      updated_at: now,
    })
    .returning('*');
  const payment = requireFound(row);
  await schedulePaymentPoll(trx, payment, now);
  await publishBookingChange(trx, booking);
  return payment;
}

/** Starts, resumes or retries the payment of a booking. The payment is saved before the gateway is called. */
export async function createPayment(
  context: Context,
  request: PaymentRequest,
  idempotency: Idempotency | null,
): Promise<{ payment: PaymentRow; url: string }> {
  // An earlier checkout may have been paid or declined without its webhook arriving.
  await settleBookingPayments(context, request.memberId, request.bookingId);
  const payment = await context.db.transaction(async (trx) => {
    const { id, isReplay } = await reserveResourceId(trx, idempotency);
    // A request that resumed an open payment created no row under its id, so its replay runs again.
    const replayed = isReplay ? await trx('payments').where({ id }).first() : undefined;
    return replayed ?? ensurePayment(context, trx, id, request);
  });
  return openCheckout(context, payment);
}
