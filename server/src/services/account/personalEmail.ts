import type { EmailVerificationInput } from '@buriti/contracts/api/account';
import type { Context } from '../../context';
import type { MemberRow } from '../../db/tables/accounts';
import { InvalidInputError } from '../../errors';
import { consumeCode, sendCode, type CodeTarget } from '../auth/oneTimeCodes';
import { publishEvent } from '../events/publishEvent';
import { getMember } from '../members';
import { notifyReplacedEmail } from './emailChangeNotices';
import { lockOwnAccount } from './lockAccount';

function buildCodeTarget(memberId: string, email: string): CodeTarget {
  return { purpose: 'personal_email', subject: memberId, recipient: email };
}

function assertNotWorkEmail(member: MemberRow, email: string): void {
  if (email === member.work_email) throw new InvalidInputError({ email: 'same_as_work_email' });
}

/** Returns the expiry of the code. The address is stored only once it is verified. */
export async function sendPersonalEmailCode(
  context: Context,
  memberId: string,
  email: string,
): Promise<Date> {
  const member = await getMember(context, memberId);
  assertNotWorkEmail(member, email);
  return sendCode(context, buildCodeTarget(memberId, email), member.language);
}

export async function verifyPersonalEmail(
  context: Context,
  memberId: string,
  { email, code }: EmailVerificationInput,
) {
  await consumeCode(context, buildCodeTarget(memberId, email), code);
  await context.db.transaction(async (trx) => {
    const member = await lockOwnAccount(trx, memberId);
    assertNotWorkEmail(member, email);
    await trx('members').where({ id: memberId }).update({ personal_email: email });
    await notifyReplacedEmail(trx, member, email);
    await publishEvent(trx, `member:${memberId}`, 'account');
  });
  return getMember(context, memberId);
}
