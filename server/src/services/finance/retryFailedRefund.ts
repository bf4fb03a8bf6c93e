import type { DatabaseContext } from '../../context';
import type { Actor } from '../actors';
import { recordAudit } from '../audit/recordAudit';
import { retryRefund } from '../refunds/retryRefund';

export function retryFailedRefund(
  { db, clock }: DatabaseContext,
  actor: Actor,
  refundId: string,
): Promise<void> {
  return db.transaction(async (trx) => {
    await retryRefund(trx, clock, refundId);
    await recordAudit(trx, clock, { actor, action: 'retry', targetType: 'refund', targetId: refundId });
  });
}
