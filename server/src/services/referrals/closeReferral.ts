import { canCloseReferral } from '@buriti/contracts/rules/referrals';
import type { Knex } from 'knex';
import type { DatabaseContext } from '../../context';
import type { ReferralRow } from '../../db/tables/referrals';
import { AppError } from '../../errors';
import { auditReferral, type Analyst } from './analyst';
import { enqueueFileDeletion } from './files/storedFiles';
import {
  getRecord,
  lockOwnReferral,
  lockSubmittedReferral,
  queryPendingFiles,
  updateReferral,
  type ReferralRecord,
} from './records';

async function closeLockedReferral(trx: Knex.Transaction, referral: ReferralRow, now: Date) {
  if (referral.status === 'closed') return getRecord(trx, referral.id);
  if (!canCloseReferral(referral.status)) {
    throw new AppError('invalid_state', {
      message: `A referral with status ${referral.status} cannot be closed.`,
    });
  }
  const deletedCount = await queryPendingFiles(trx, referral).delete();
  if (deletedCount > 0) await enqueueFileDeletion(trx);
  return updateReferral(trx, referral, { status: 'closed', closed_at: now });
}

export function closeOwnReferral(
  { db, clock }: DatabaseContext,
  memberId: string,
  id: string,
): Promise<ReferralRecord> {
  return db.transaction(async (trx) =>
    closeLockedReferral(trx, await lockOwnReferral(trx, memberId, id), clock.now()),
  );
}

export function closeReferralAsAnalyst(
  { db, clock }: DatabaseContext,
  analyst: Analyst,
  id: string,
): Promise<ReferralRecord> {
  return db.transaction(async (trx) => {
    const referral = await lockSubmittedReferral(trx, id);
    await auditReferral(trx, clock, { analyst, action: 'update', referral, details: { status: 'closed' } });
    return closeLockedReferral(trx, referral, clock.now());
  });
}
