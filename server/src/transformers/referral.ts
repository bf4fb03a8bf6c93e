import type { ClaimState, QueueEntry, Review } from '@buriti/contracts/api/analyst';
import type { Referral, ReferralSummary } from '@buriti/contracts/api/referrals';
import { differenceInYears, parseISO } from 'date-fns';
import type { ReferralWithOffers } from '../services/referrals/matchedOffers';
import type { ReferralRecord } from '../services/referrals/records';
import { serializeOfferSummary } from './offer';

/** "Lia Maria Souza" becomes "Lia S.". */
function abbreviateName(fullName: string): string {
  const [firstName = '', ...surnames] = fullName.split(/\s+/);
  const [initial] = surnames.at(-1) ?? '';
  return initial ? `${firstName} ${initial}.` : firstName;
}

export function serializeReferralSummary(record: ReferralRecord): ReferralSummary {
  return {
    id: record.id,
    memberId: record.member_id,
    patientType: record.patient_type,
    dependantId: record.dependant_id,
    patientName: record.patient_name,
    note: record.note,
    status: record.status,
    analystNote: record.analyst_note,
    matchedOfferIds: record.visible_offer_ids,
    files: record.files,
    submissionCount: record.submission_count,
    createdAt: record.created_at.toISOString(),
    submittedAt: record.submitted_at?.toISOString() ?? null,
    claimedAt: record.claimed_at?.toISOString() ?? null,
    answeredAt: record.answered_at?.toISOString() ?? null,
    closedAt: record.closed_at?.toISOString() ?? null,
  };
}

export function serializeReferral(record: ReferralWithOffers): Referral {
  return { ...serializeReferralSummary(record), matchedOffers: record.offers.map(serializeOfferSummary) };
}

/** Listing the queue is not audited, so an entry holds no full name, note or member id. */
export function serializeQueueEntry(record: ReferralRecord, claimState: ClaimState): QueueEntry {
  return {
    id: record.id,
    patientName: record.patient_name && abbreviateName(record.patient_name),
    city: record.city,
    status: record.status,
    files: record.files.filter((file) => file.submissionNumber === record.submission_count),
    submissionCount: record.submission_count,
    submittedAt: record.submitted_at?.toISOString() ?? null,
    claimState,
  };
}

export function serializeReview(record: ReferralWithOffers, claimState: ClaimState, now: Date): Review {
  const birthDate = record.patient_birth_date;
  return {
    ...serializeReferral(record),
    files: record.files.filter((file) => file.submissionNumber <= record.submission_count),
    city: record.city,
    patientAge: birthDate === null ? null : differenceInYears(now, parseISO(birthDate)),
    claimState,
  };
}
