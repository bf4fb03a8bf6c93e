import type { Context } from '../../context';
import { removeMemberJobs } from '../../jobs/memberJobs';
import { deleteCode } from '../auth/oneTimeCodes';
import { closeMemberBookings } from '../bookings/accountClosure';
import { publishEvent } from '../events/publishEvent';
import { deleteMemberReferrals } from '../referrals/accountData';
import { lockOwnAccount } from './lockAccount';

/**
 * Deletes the account in one transaction. The hashed guess and resend counters are left to expire, because
 * they also protect the accounts that the same CPF has at other employers.
 */
export async function deleteAccount(context: Context, memberId: string): Promise<void> {
  await context.db.transaction(async (trx) => {
    const { cpf, employer_id } = await lockOwnAccount(trx, memberId);
    await closeMemberBookings(trx, context.clock, memberId);
    await deleteMemberReferrals(trx, memberId);

    await deleteCode(context, trx, { purpose: 'member_sign_in', subject: cpf });
    await deleteCode(context, trx, { purpose: 'account_deletion', subject: cpf });
    await deleteCode(context, trx, { purpose: 'personal_email', subject: memberId });

    // Dependants, sessions, alerts and the support thread are deleted by cascade.
    await trx('members').where({ id: memberId }).delete();
    await trx('eligibility').where({ cpf, employer_id }).update({ activated_at: null });
    await removeMemberJobs(trx, memberId);

    await publishEvent(trx, `member:${memberId}`, 'sessions');
    await publishEvent(trx, 'support', 'support', memberId);
  });
}
