import type { SubmissionInput } from '@buriti/contracts/api/referrals';
import { canAddPages, isAwaitingAnswer } from '@buriti/contracts/rules/referrals';
import type { Knex } from 'knex';
import type { DatabaseContext } from '../../context';
import type { ReferralRow } from '../../db/tables/referrals';
import { AppError, InvalidInputError } from '../../errors';
import { resolveDetails } from './details';
import { enqueueFileDeletion } from './files/storedFiles';
import {
  getRecord,
  lockOwnReferral,
  queryPendingFiles,
  updateReferral,
  type ReferralRecord,
} from './records';

function isAlreadySubmitted(record: ReferralRecord, fileIds: string[] | undefined): boolean {
  if (!fileIds) return isAwaitingAnswer(record.status);
  const submittedFiles = record.files.filter((file) => file.submissionNumber <= record.submission_count);
  return fileIds.every((fileId) => submittedFiles.some((file) => file.id === fileId));
}

/** Checks that the submission has files, and deletes the pending ones that `fileIds` omits. */
async function finalizeFiles(trx: Knex.Transaction, referral: ReferralRow, fileIds: string[] | undefined) {
  const pendingIds = await queryPendingFiles(trx, referral).pluck('id');
  if (pendingIds.length === 0) throw new AppError('referral_empty');
  if (!fileIds) return;
  if (!fileIds.every((fileId) => pendingIds.includes(fileId)))
    throw new InvalidInputError({ fileIds: 'not_found' });
  const deletedCount = await queryPendingFiles(trx, referral).whereNotIn('id', fileIds).delete();
  if (deletedCount > 0) await enqueueFileDeletion(trx);
}

/** Repeating a submission returns the referral unchanged, so a client can retry after a lost response. */
export function submitReferral(
  { db, clock }: DatabaseContext,
  memberId: string,
  id: string,
  input: SubmissionInput,
): Promise<ReferralRecord> {
  return db.transaction(async (trx) => {
    const details = input.details && (await resolveDetails(trx, memberId, input.details));
    const referral = await lockOwnReferral(trx, memberId, id);
    const record = await getRecord(trx, id);
    if (isAlreadySubmitted(record, input.fileIds)) return record;
    if (!canAddPages(referral.status)) throw new AppError('invalid_state');

    await finalizeFiles(trx, referral, input.fileIds);
    return updateReferral(trx, referral, {
      ...details,
      status: 'submitted',
      submission_count: referral.submission_count + 1,
      submitted_at: clock.now(),
      claimed_by: null,
      claimed_at: null,
      answered_at: null,
    });
  });
}
