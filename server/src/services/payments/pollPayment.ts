import { addDays, addMinutes, milliseconds } from 'date-fns';
import type { Knex } from 'knex';
import type { Context } from '../../context';
import type { PaymentRow } from '../../db/tables/bookings';
import { attemptGatewayOperation, requireGateway } from '../../integrations/paymentGateway';
import { defineJob, enqueueJob } from '../../jobs/queue';
import { GATEWAY_JOB_PRIORITY, getNextPollTime } from './gatewayJobs';
import { isPaymentOpen } from './closePayments';
import { openCheckout } from './openCheckout';
import { settlePayment } from './settlePayment';

const MAX_DELAY_WHILE_OPEN_MS = milliseconds({ seconds: 30 });
const MAX_DELAY_AFTER_CLOSING_MS = milliseconds({ days: 1 });
// Both count from the checkout's expiry.
const ABANDON_AFTER_MINUTES = 30;
const STOP_POLLING_AFTER_DAYS = 7;

export const POLL_PAYMENT_JOB = defineJob<{ paymentId: string }>('poll_payment');

export async function schedulePaymentPoll(db: Knex, payment: PaymentRow, now: Date): Promise<void> {
  const runAt = isPaymentOpen(payment, now)
    ? getNextPollTime(payment.created_at, now, MAX_DELAY_WHILE_OPEN_MS)
    : getNextPollTime(payment.closed_at ?? payment.expires_at, now, MAX_DELAY_AFTER_CLOSING_MS);
  await enqueueJob(
    db,
    POLL_PAYMENT_JOB,
    { paymentId: payment.id },
    { runAt, priority: GATEWAY_JOB_PRIORITY, jobKey: `poll_payment:${payment.id}` },
  );
}

/** Settles a payment whose webhook may never come, and queues the next poll. */
export async function pollPayment(context: Context, { paymentId }: { paymentId: string }): Promise<void> {
  const { db, clock } = context;
  const payment = await db('payments').where({ id: paymentId, approved_at: null }).first();
  if (!payment) return;

  let { provider_ref: ref } = payment;
  const hasAnswer = await attemptGatewayOperation(context, async () => {
    ref ??= (await openCheckout(context, payment)).payment.provider_ref;
    await settlePayment(context, { ...payment, provider_ref: ref });
  });
  // Without a reference no form URL was ever returned, so nobody can have paid.
  const isStatusKnown = hasAnswer || ref === null;
  const now = clock.now();
  if (isStatusKnown && now >= addMinutes(payment.expires_at, ABANDON_AFTER_MINUTES)) {
    await db('payments')
      .where({ id: paymentId, status: 'pending' })
      .update({ status: 'declined', abandoned: true, updated_at: now });
  }
  if (isStatusKnown && now >= addDays(payment.expires_at, STOP_POLLING_AFTER_DAYS)) return;
  await schedulePaymentPoll(db, payment, now);
}

export async function closeCheckout(context: Context, { paymentId }: { paymentId: string }): Promise<void> {
  const payment = await context.db('payments').where({ id: paymentId, approved_at: null }).first();
  const ref = payment?.provider_ref;
  if (!ref) return;
  const requestClosing = () => requireGateway(context).closeCheckout(ref);
  // An expired checkout closes by itself, so a failure is then not worth a retry.
  if (payment.expires_at <= context.clock.now()) await attemptGatewayOperation(context, requestClosing);
  else await requestClosing();
}
