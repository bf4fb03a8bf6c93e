import type { Knex } from 'knex';
import type { Context } from '../../context';
import type { BookingRow, PaymentRow } from '../../db/tables/bookings';
import { requireGateway } from '../../integrations/paymentGateway';
import type { CheckoutState } from '../../integrations/paymentProvider';
import { canConfirmBooking, confirmBooking } from '../bookings/confirmBooking';
import { releaseDeclinedHold } from '../bookings/holds';
import { lockPayment } from '../bookings/locks';
import { publishBookingChange } from '../bookings/updateBooking';
import { createRefund } from '../refunds/createRefund';
import { closePayments, isPaymentOpen } from './closePayments';

/** How many of a booking's newest payments one request asks the gateway about. Jobs cover the older ones. */
const MAX_PAYMENTS_PER_REQUEST = 3;

interface Settlement {
  payment: PaymentRow;
  booking: BookingRow | null;
  state: CheckoutState;
  now: Date;
}

async function recordApproval(
  trx: Knex.Transaction,
  { payment, booking, state, now }: Settlement,
): Promise<void> {
  await trx('payments').where({ id: payment.id }).update({
    status: 'approved',
    amount_cents: state.amountCents,
    instalments: state.instalments,
    decline_reason: null,
    abandoned: false,
    approved_at: now,
    updated_at: now,
  });
  if (booking && (await canConfirmBooking(trx, booking, now))) {
    await confirmBooking(trx, booking, payment.id, now);
  } else {
    await createRefund(trx, payment.id, now);
  }
}

async function recordDecline(
  trx: Knex.Transaction,
  { payment, booking, state, now }: Settlement,
): Promise<void> {
  const wasOpen = isPaymentOpen(payment, now);
  await trx('payments')
    .where({ id: payment.id })
    .update({
      status: 'declined',
      decline_reason: state.declineReason ?? null,
      // Vendors also report an expired or closed checkout as declined.
      abandoned: !wasOpen,
      updated_at: now,
    });
  // The decline of a superseded payment must not release the hold of the current one.
  if (booking && wasOpen) {
    await releaseDeclinedHold(trx, booking);
    await closePayments(trx, [booking.id], now);
  }
}

/** An approval is final, and may follow a decline. Any other answer can be stale by the time it is applied. */
function isTransition(payment: PaymentRow, { status }: CheckoutState): boolean {
  if (status === 'approved') return payment.status === 'pending' || payment.status === 'declined';
  return status === 'declined' && payment.status === 'pending';
}

/**
 * The only step that settles a payment: it asks the gateway, then records the answer under the booking's
 * locks. Webhooks, status calls and jobs may run it any number of times, in any order and concurrently.
 */
export async function settlePayment(context: Context, unlocked: PaymentRow): Promise<void> {
  if (unlocked.provider_ref === null || unlocked.approved_at !== null) return;
  const state = await requireGateway(context).getCheckout(unlocked.provider_ref);
  if (!isTransition(unlocked, state)) return;

  await context.db.transaction(async (trx) => {
    const { payment, booking } = await lockPayment(trx, unlocked.id);
    if (!payment || !isTransition(payment, state)) return;
    const settlement = { payment, booking, state, now: context.clock.now() };
    if (state.status === 'approved') await recordApproval(trx, settlement);
    else await recordDecline(trx, settlement);
    if (booking) await publishBookingChange(trx, booking);
  });
}

/** Settles the newest payments of a member's booking, unless it already keeps one. */
export async function settleBookingPayments(
  context: Context,
  memberId: string,
  bookingId: string,
): Promise<void> {
  const { db } = context;
  const payments = await db('payments')
    .whereIn(
      'booking_id',
      db('bookings').where({ id: bookingId, member_id: memberId, payment_id: null }).select('id'),
    )
    .orderBy('created_at', 'desc')
    .limit(MAX_PAYMENTS_PER_REQUEST);
  await Promise.all(payments.map((payment) => settlePayment(context, payment)));
}
