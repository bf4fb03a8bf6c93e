import type { ReferralFile } from '@buriti/contracts/api/referrals';
import type { Knex } from 'knex';
import type { ReferralRow } from '../../db/tables/referrals';
import { requireFound } from '../../errors';
import { publishEvent } from '../events/publishEvent';

export interface ReferralRecord extends Omit<ReferralRow, 'matched_offer_ids'> {
  visible_offer_ids: string[];
  /** The patient's name and birth date are null for a former dependant. */
  patient_name: string | null;
  patient_birth_date: string | null;
  city: string;
  files: ReferralFile[];
}

export const RECORD_COLUMNS_SQL = `
  referrals.id, referrals.member_id, referrals.patient_type, referrals.dependant_id, referrals.note,
  referrals.status, referrals.submission_count, referrals.analyst_note, referrals.claimed_by,
  referrals.created_at, referrals.submitted_at, referrals.claimed_at, referrals.answered_at, referrals.closed_at,
  members.city,
  case patient_type when 'self' then members.name else dependants.name end as patient_name,
  case patient_type when 'self' then members.birth_date else dependants.birth_date end as patient_birth_date,
  array(
    select offers.id from offers where offers.id = any(matched_offer_ids) and offers.visible
    order by array_position(matched_offer_ids, offers.id)
  ) as visible_offer_ids,
  to_json(array(
    select json_build_object(
      'id', files.id, 'contentType', content_type, 'pageCount', page_count, 'byteCount', byte_count,
      'submissionNumber', submission_number
    )
    from referral_files files where files.referral_id = referrals.id order by upload_order
  )) as files`;

export const RECORD_JOINS_SQL = `
  join members on members.id = referrals.member_id
  left join dependants on dependants.id = referrals.dependant_id`;

export function selectRecords(db: Knex): Knex.QueryBuilder {
  return db('referrals').select(db.raw(RECORD_COLUMNS_SQL)).joinRaw(RECORD_JOINS_SQL);
}

/** Does not check access: the caller has already done so. */
export async function getRecord(db: Knex, id: string): Promise<ReferralRecord> {
  return requireFound(await selectRecords(db).where('referrals.id', id).first<ReferralRecord | undefined>());
}

/** Every change to a referral or its files takes one of these two row locks first. */
export async function lockOwnReferral(
  trx: Knex.Transaction,
  memberId: string,
  id: string,
): Promise<ReferralRow> {
  return requireFound(await trx('referrals').where({ id, member_id: memberId }).forUpdate().first());
}

export async function lockSubmittedReferral(trx: Knex.Transaction, id: string): Promise<ReferralRow> {
  return requireFound(await trx('referrals').where({ id }).whereNot({ status: 'draft' }).forUpdate().first());
}

/** The files uploaded since the latest submission of `referral`. */
export function queryPendingFiles(db: Knex, referral: Pick<ReferralRow, 'id' | 'submission_count'>) {
  return db('referral_files').where({
    referral_id: referral.id,
    submission_number: referral.submission_count + 1,
  });
}

/** Applies `changes`, notifies the member and the analysts, and returns the updated record. */
export async function updateReferral(
  trx: Knex.Transaction,
  referral: ReferralRow,
  changes: Partial<ReferralRow>,
): Promise<ReferralRecord> {
  await trx('referrals').where({ id: referral.id }).update(changes);
  await publishEvent(trx, `member:${referral.member_id}`, 'referrals');
  await publishEvent(trx, 'analysts', 'analystQueue');
  return getRecord(trx, referral.id);
}
