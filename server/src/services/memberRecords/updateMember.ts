import type { MemberRole } from '@buriti/contracts/api/member';
import type { SignInEmailsInput } from '@buriti/contracts/staff/members';
import type { DatabaseContext } from '../../context';
import { requireFound } from '../../errors';
import { notifyReplacedEmail } from '../account/emailChangeNotices';
import { lockAccount } from '../account/lockAccount';
import type { StaffActor } from '../actors';
import { recordAudit } from '../audit/recordAudit';
import { publishEvent } from '../events/publishEvent';
import { enqueueNotice } from '../notices';
import { getMemberRecord } from './readMember';

/** A code that is still live stops working, because a code is bound to the address that received it. */
export function setSignInEmails(
  { db, clock }: DatabaseContext,
  actor: StaffActor,
  memberId: string,
  { workEmail, personalEmail, endSessions }: SignInEmailsInput,
) {
  return db.transaction(async (trx) => {
    const member = requireFound(await lockAccount(trx, memberId));
    const workEmailChanged = workEmail !== member.work_email;
    const personalEmailChanged = personalEmail !== member.personal_email;

    await trx('members')
      .where({ id: memberId })
      .update({ work_email: workEmail, personal_email: personalEmail });
    await notifyReplacedEmail(trx, member, personalEmail);
    if (workEmailChanged || personalEmailChanged) {
      await enqueueNotice(trx, { memberId, kind: 'sign_in_email_changed' });
      await publishEvent(trx, `member:${memberId}`, 'account');
    }
    if (endSessions) {
      await trx('member_sessions').where({ member_id: memberId }).delete();
      await publishEvent(trx, `member:${memberId}`, 'sessions');
    }
    await recordAudit(trx, clock, {
      actor,
      action: 'change_email',
      targetType: 'member',
      targetId: memberId,
      memberId,
      details: { workEmailChanged, personalEmailChanged, endSessions },
    });
    return getMemberRecord(trx, memberId);
  });
}

export function setMemberRole(
  { db, clock }: DatabaseContext,
  actor: StaffActor,
  memberId: string,
  role: MemberRole,
) {
  return db.transaction(async (trx) => {
    await trx('members').where({ id: memberId }).update({ role });
    const member = await getMemberRecord(trx, memberId);
    await publishEvent(trx, `member:${memberId}`, 'account');
    await recordAudit(trx, clock, {
      actor,
      action: 'change_role',
      targetType: 'member',
      targetId: memberId,
      memberId,
      details: { role },
    });
    return member;
  });
}
