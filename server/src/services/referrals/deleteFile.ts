import type { FileLocator } from '@buriti/contracts/api/referrals';
import type { DatabaseContext } from '../../context';
import { AppError, requireFound } from '../../errors';
import { enqueueFileDeletion } from './files/storedFiles';
import { lockOwnReferral } from './records';

export function deleteFile(
  { db }: DatabaseContext,
  memberId: string,
  { id, fileId }: FileLocator,
): Promise<void> {
  return db.transaction(async (trx) => {
    const referral = await lockOwnReferral(trx, memberId, id);
    const file = requireFound(await trx('referral_files').where({ id: fileId, referral_id: id }).first());
    if (file.submission_number <= referral.submission_count) {
      throw new AppError('invalid_state', { message: 'A submitted file cannot be deleted.' });
    }
    await trx('referral_files').where({ id: fileId }).delete();
    await enqueueFileDeletion(trx);
  });
}
