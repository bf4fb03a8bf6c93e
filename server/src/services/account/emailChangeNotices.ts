import { randomUUID } from 'node:crypto';
import type { Knex } from 'knex';
import type { Context } from '../../context';
import type { MemberRow } from '../../db/tables/accounts';
import { enqueueMemberJob } from '../../jobs/memberJobs';
import { defineJob } from '../../jobs/queue';
import { renderNoticeMail } from '../../templates/noticeMail';

interface EmailChangeNotice {
  memberId: string;
  noticeId: string;
}

export const SEND_EMAIL_CHANGE_NOTICE_JOB = defineJob<EmailChangeNotice>('send_email_change_notice');

/** Queues a warning to the personal address of `member`, if `newPersonalEmail` replaces or removes it. */
export async function notifyReplacedEmail(
  trx: Knex.Transaction,
  member: MemberRow,
  newPersonalEmail: string | null,
): Promise<void> {
  const recipient = member.personal_email;
  if (recipient === null || recipient === newPersonalEmail) return;
  const noticeId = randomUUID();
  await trx('email_change_notices').insert({ id: noticeId, member_id: member.id, recipient });
  await enqueueMemberJob(trx, SEND_EMAIL_CHANGE_NOTICE_JOB, { memberId: member.id, noticeId });
}

export async function sendEmailChangeNotice(
  { db, mailer }: Context,
  { memberId, noticeId }: EmailChangeNotice,
): Promise<void> {
  const notice = await db('email_change_notices').where({ id: noticeId }).first('recipient');
  const member = await db('members').where({ id: memberId }).first('language');
  // The notice was already sent, or the account was deleted.
  if (!notice || !member) return;
  await mailer.sendMail(notice.recipient, renderNoticeMail(member.language, 'sign_in_email_changed'));
  await db('email_change_notices').where({ id: noticeId }).delete();
}
