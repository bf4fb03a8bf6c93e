import type { ReferralSummary } from '@buriti/contracts/api/referrals';
import type { Knex } from 'knex';
import type { DatabaseContext } from '../../context';
import { serializeReferralSummary } from '../../transformers/referral';
import { publishEvent } from '../events/publishEvent';
import { enqueueFileDeletion } from './files/storedFiles';
import { selectRecords, type ReferralRecord } from './records';

/** Includes drafts. Read the content of each file with `readMemberFile`. */
export async function exportMemberReferrals(
  { db }: DatabaseContext,
  memberId: string,
): Promise<ReferralSummary[]> {
  const records = (await selectRecords(db)
    .where('referrals.member_id', memberId)
    .orderBy(['referrals.created_at', 'referrals.id'])) as ReferralRecord[];
  return records.map(serializeReferralSummary);
}

/** The stored files are deleted by a job once `trx` commits. */
export async function deleteMemberReferrals(trx: Knex.Transaction, memberId: string): Promise<void> {
  const deletedCount = await trx('referrals').where({ member_id: memberId }).delete();
  if (deletedCount === 0) return;
  await enqueueFileDeletion(trx);
  await publishEvent(trx, 'analysts', 'analystQueue');
}
