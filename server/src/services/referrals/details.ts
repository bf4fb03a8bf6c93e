import type { ReferralInput } from '@buriti/contracts/api/referrals';
import type { Knex } from 'knex';
import type { ReferralRow } from '../../db/tables/referrals';
import { AppError } from '../../errors';
import { lockOwnAccount } from '../account/lockAccount';

/**
 * Converts `input` to columns, and locks the account so that neither it nor the dependant can be deleted
 * until `trx` ends. Call it before locking the referral.
 */
export async function resolveDetails(
  trx: Knex.Transaction,
  memberId: string,
  { dependantId, note }: ReferralInput,
): Promise<Pick<ReferralRow, 'patient_type' | 'dependant_id' | 'note'>> {
  await lockOwnAccount(trx, memberId);
  if (!dependantId) return { patient_type: 'self', dependant_id: null, note };

  const dependant = await trx('dependants').where({ id: dependantId, member_id: memberId }).first('id');
  if (!dependant) {
    throw new AppError('not_found', {
      message: 'dependantId is not a dependant of the member.',
      fields: { dependantId: 'not_found' },
    });
  }
  return { patient_type: 'dependant', dependant_id: dependantId, note };
}
