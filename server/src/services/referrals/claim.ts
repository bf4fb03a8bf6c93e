import type { ClaimState } from '@buriti/contracts/api/analyst';
import { subMinutes } from 'date-fns';
import type { Knex } from 'knex';
import type { Clock } from '../../config/clock';
import type { DatabaseContext } from '../../context';
import type { ReferralRow } from '../../db/tables/referrals';
import { AppError } from '../../errors';
import { auditReferral, type Analyst } from './analyst';
import { IS_PENDING_SQL } from './queue';
import { lockSubmittedReferral, updateReferral, type ReferralRecord } from './records';

const CLAIM_TIMEOUT_MINUTES = 30;

/** A claim made at or before the returned instant has expired. */
function getClaimCutoff(now: Date): Date {
  return subMinutes(now, CLAIM_TIMEOUT_MINUTES);
}

export function getClaimState(
  referral: Pick<ReferralRow, 'status' | 'claimed_by' | 'claimed_at'>,
  analyst: Analyst,
  now: Date,
): ClaimState {
  if (referral.status === 'submitted') return 'unclaimed';
  if (referral.status !== 'in_review') return 'finished';
  if (referral.claimed_by === analyst.id) return 'own';
  return referral.claimed_at && referral.claimed_at > getClaimCutoff(now) ? 'other' : 'expired';
}

export function requireOwnClaim(referral: ReferralRow, analyst: Analyst): void {
  if (referral.status !== 'in_review') {
    throw new AppError('invalid_state', {
      message: `The referral has status ${referral.status}, not in_review.`,
    });
  }
  if (referral.claimed_by !== analyst.id) throw new AppError('referral_claimed');
}

async function assignClaim(trx: Knex.Transaction, clock: Clock, analyst: Analyst, referral: ReferralRow) {
  await auditReferral(trx, clock, { analyst, action: 'claim', referral });
  return updateReferral(trx, referral, {
    status: 'in_review',
    claimed_by: analyst.id,
    claimed_at: clock.now(),
  });
}

/** Claiming a referral that `analyst` already holds renews the claim. */
export function claimReferral(
  { db, clock }: DatabaseContext,
  analyst: Analyst,
  id: string,
): Promise<ReferralRecord> {
  return db.transaction(async (trx) => {
    const referral = await lockSubmittedReferral(trx, id);
    const claimState = getClaimState(referral, analyst, clock.now());
    if (claimState === 'other') throw new AppError('referral_claimed');
    if (claimState === 'finished')
      throw new AppError('invalid_state', { message: 'The referral is already answered.' });
    return assignClaim(trx, clock, analyst, referral);
  });
}

/** The analyst's own claims are candidates too, so a retry after a lost response strands no referral. */
export function claimNextReferral(
  { db, clock }: DatabaseContext,
  analyst: Analyst,
): Promise<ReferralRecord | null> {
  return db.transaction(async (trx) => {
    const referral = await trx('referrals')
      .whereRaw(IS_PENDING_SQL)
      .whereRaw(`(status = 'submitted' or claimed_by = ? or claimed_at <= ?)`, [
        analyst.id,
        getClaimCutoff(clock.now()),
      ])
      .orderBy(['submitted_at', 'id'])
      .forUpdate()
      .skipLocked()
      .first();
    return referral ? assignClaim(trx, clock, analyst, referral) : null;
  });
}

/** The referral keeps its position in the queue. */
export function releaseReferral(
  { db, clock }: DatabaseContext,
  analyst: Analyst,
  id: string,
): Promise<ReferralRecord> {
  return db.transaction(async (trx) => {
    const referral = await lockSubmittedReferral(trx, id);
    requireOwnClaim(referral, analyst);
    await auditReferral(trx, clock, { analyst, action: 'release', referral });
    return updateReferral(trx, referral, { status: 'submitted', claimed_by: null, claimed_at: null });
  });
}
