import { isDeepStrictEqual } from 'node:util';
import type { AnswerInput } from '@buriti/contracts/api/analyst';
import type { DatabaseContext } from '../../context';
import { AppError } from '../../errors';
import { enqueueNotice } from '../notices';
import { auditReferral, type Analyst } from './analyst';
import { requireOwnClaim } from './claim';
import { getRecord, lockSubmittedReferral, updateReferral, type ReferralRecord } from './records';

/** Repeating an answer returns the referral unchanged, so a client can retry after a lost response. */
export function answerReferral(
  { db, clock }: DatabaseContext,
  analyst: Analyst,
  id: string,
  input: AnswerInput,
): Promise<ReferralRecord> {
  const { status, note } = input;
  const offerIds = status === 'options_ready' ? [...new Set(input.offerIds)] : [];

  return db.transaction(async (trx) => {
    const referral = await lockSubmittedReferral(trx, id);
    const isReplay =
      referral.claimed_by === analyst.id &&
      referral.status === status &&
      referral.analyst_note === note &&
      isDeepStrictEqual(referral.matched_offer_ids, offerIds);
    if (isReplay) {
      await auditReferral(trx, clock, { analyst, action: 'read', referral });
      return getRecord(trx, id);
    }
    requireOwnClaim(referral, analyst);

    const visibleIds = await trx('offers').whereIn('id', offerIds).where({ visible: true }).pluck('id');
    if (visibleIds.length < offerIds.length) {
      throw new AppError('offer_unavailable', {
        message: 'offerIds contains an offer that is missing, inactive or hidden.',
      });
    }

    const details = { status, offerCount: offerIds.length };
    await auditReferral(trx, clock, { analyst, action: 'reply', referral, details });
    await enqueueNotice(trx, { memberId: referral.member_id, kind: 'referral_answered' });
    const now = clock.now();
    return updateReferral(trx, referral, {
      status,
      analyst_note: note,
      matched_offer_ids: offerIds,
      answered_at: now,
      closed_at: status === 'closed' ? now : null,
    });
  });
}
