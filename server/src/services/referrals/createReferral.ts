import type { ReferralInput } from '@buriti/contracts/api/referrals';
import type { DatabaseContext } from '../../context';
import { reserveResourceId, type Idempotency } from '../idempotency';
import { resolveDetails } from './details';
import { getRecord, type ReferralRecord } from './records';

export function createReferral(
  { db, clock }: DatabaseContext,
  memberId: string,
  input: ReferralInput,
  idempotency: Idempotency | null,
): Promise<ReferralRecord> {
  return db.transaction(async (trx) => {
    const { id } = await reserveResourceId(trx, idempotency);
    const details = await resolveDetails(trx, memberId, input);
    // A replay inserts only if the first draft has since been deleted as abandoned.
    await trx('referrals')
      .insert({ id, member_id: memberId, ...details, created_at: clock.now() })
      .onConflict('id')
      .ignore();
    return getRecord(trx, id);
  });
}
