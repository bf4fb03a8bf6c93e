import type { Knex } from 'knex';
import type { RefundRow } from '../../db/tables/bookings';
import { requireFound } from '../../errors';
import { scheduleRefund } from './processRefund';

/** Saves a refund of all that the gateway confirmed. The gateway is called by a job, after `trx` commits. */
export async function createRefund(trx: Knex.Transaction, paymentId: string, now: Date): Promise<RefundRow> {
  const { amount_cents } = requireFound(await trx('payments').where({ id: paymentId }).first());
  const [row] = await trx('refunds')
    .insert({ payment_id: paymentId, amount_cents, status: 'pending', created_at: now })
    .returning('*');
  const refund = requireFound(row);
  await scheduleRefund(trx, refund.id);
  return refund;
}
