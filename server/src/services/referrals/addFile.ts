import type { ReferralFile } from '@buriti/contracts/api/referrals';
import { canAddPages, countPages, MAX_SUBMISSION_PAGES } from '@buriti/contracts/rules/referrals';
import type { Knex } from 'knex';
import { AppError, requireFound } from '../../errors';
import { reserveResourceId, type Idempotency } from '../idempotency';
import { processFile } from './files/processFile';
import { cancelDeletion, storeFile, type StorageContext } from './files/storedFiles';
import { getReferral } from './readReferrals';
import { getRecord, lockOwnReferral, type ReferralRecord } from './records';

interface Upload {
  memberId: string;
  referralId: string;
  content: Buffer;
  idempotency: Idempotency | null;
}

function findFile(referral: ReferralRecord, fileId: string): ReferralFile | undefined {
  return referral.files.find((file) => file.id === fileId);
}

async function findReplayedFile(db: Knex, referral: ReferralRecord, { keyHash, requestHash }: Idempotency) {
  const key = await db('idempotency_keys').where({ key_hash: keyHash }).first();
  if (!key) return undefined;
  if (!key.request_hash.equals(requestHash)) throw new AppError('idempotency_conflict');
  return findFile(referral, key.resource_id);
}

function countRemainingPages({ files, submission_count }: ReferralRecord): number {
  return MAX_SUBMISSION_PAGES - countPages(files.filter((file) => file.submissionNumber > submission_count));
}

function checkAllowance(referral: ReferralRecord, pageCount: number): void {
  if (!canAddPages(referral.status)) {
    throw new AppError('invalid_state', {
      message: `A referral with status ${referral.status} accepts no files.`,
    });
  }
  if (pageCount > countRemainingPages(referral)) throw new AppError('too_many_pages');
}

export async function addFile(context: StorageContext, upload: Upload): Promise<ReferralFile> {
  const { db, clock } = context;
  const { memberId, referralId, idempotency } = upload;

  // These checks avoid decoding a file for nothing. The transaction repeats them under the lock.
  const snapshot = await getReferral(context, memberId, referralId);
  const replayedFile = idempotency && (await findReplayedFile(db, snapshot, idempotency));
  if (replayedFile) return replayedFile;
  checkAllowance(snapshot, 1);

  const file = await processFile(memberId, upload.content, countRemainingPages(snapshot));
  const storageId = await storeFile(context, file);

  return db.transaction(async (trx) => {
    const { id } = await reserveResourceId(trx, idempotency);
    await lockOwnReferral(trx, memberId, referralId);
    const referral = await getRecord(trx, referralId);
    const concurrentDuplicate = findFile(referral, id);
    if (concurrentDuplicate) return concurrentDuplicate;
    checkAllowance(referral, file.pageCount);

    await cancelDeletion(trx, storageId);
    await trx('referral_files').insert({
      id,
      referral_id: referralId,
      storage_id: storageId,
      submission_number: referral.submission_count + 1,
      content_type: file.contentType,
      page_count: file.pageCount,
      byte_count: file.content.length,
      created_at: clock.now(),
    });
    return requireFound(findFile(await getRecord(trx, referralId), id));
  });
}
