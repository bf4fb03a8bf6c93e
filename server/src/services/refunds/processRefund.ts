import { milliseconds } from 'date-fns';
import type { Knex } from 'knex';
import type { Context, DatabaseContext } from '../../context';
import type { RefundRow } from '../../db/tables/bookings';
import { attemptGatewayOperation, requireGateway } from '../../integrations/paymentGateway';
import { defineJob, enqueueJob } from '../../jobs/queue';
import { lockPayment } from '../bookings/locks';
import { notifyMember, publishBookingChange } from '../bookings/updateBooking';
import { GATEWAY_JOB_PRIORITY, getNextPollTime } from '../payments/gatewayJobs';

const MAX_POLL_DELAY_MS = milliseconds({ hours: 1 });

export const PROCESS_REFUND_JOB = defineJob<{ refundId: string }>('process_refund');

export async function scheduleRefund(db: Knex, refundId: string, runAt?: Date): Promise<void> {
  await enqueueJob(
    db,
    PROCESS_REFUND_JOB,
    { refundId },
    { runAt, priority: GATEWAY_JOB_PRIORITY, jobKey: `process_refund:${refundId}` },
  );
}

async function recordOutcome(
  { db, clock }: DatabaseContext,
  refund: RefundRow,
  status: 'done' | 'failed',
): Promise<void> {
  await db.transaction(async (trx) => {
    const { booking } = await lockPayment(trx, refund.payment_id);
    const now = clock.now();
    const updatedCount = await trx('refunds')
      .where({ id: refund.id, status: 'pending' })
      .update({ status, completed_at: status === 'done' ? now : null });
    if (updatedCount === 0) return;
    if (status === 'done') {
      await trx('payments').where({ id: refund.payment_id }).update({ status: 'refunded', updated_at: now });
      if (booking) await notifyMember(trx, booking, 'refund_done');
    }
    if (booking) await publishBookingChange(trx, booking);
  });
}

/** Requests the refund under its own id, again and again, until the gateway answers `done` or `failed`. */
export async function processRefund(context: Context, { refundId }: { refundId: string }): Promise<void> {
  const { db, clock } = context;
  const findPendingRefund = () => db('refunds').where({ id: refundId, status: 'pending' }).first();
  const refund = await findPendingRefund();
  if (!refund) return;
  const payment = await db('payments').where({ id: refund.payment_id }).first('provider_ref');
  const ref = payment?.provider_ref;
  if (!ref) throw new Error(`Payment ${refund.payment_id} has no provider_ref`);

  await attemptGatewayOperation(context, async () => {
    const status = await requireGateway(context).refund({ refundId, ref, amountCents: refund.amount_cents });
    if (status !== 'pending') await recordOutcome(context, refund, status);
  });
  if (await findPendingRefund()) {
    await scheduleRefund(db, refundId, getNextPollTime(refund.created_at, clock.now(), MAX_POLL_DELAY_MS));
  }
}
