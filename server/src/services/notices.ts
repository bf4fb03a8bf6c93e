import type { Knex } from 'knex';
import type { Context } from '../context';
import { enqueueMemberJob } from '../jobs/memberJobs';
import { defineJob } from '../jobs/queue';
import { renderNoticeMail, type NoticeKind } from '../templates/noticeMail';

interface Notice {
  memberId: string;
  kind: NoticeKind;
}

export const SEND_NOTICE_JOB = defineJob<Notice>('send_notice');

/** Queues an e-mail that is sent only if `trx` commits, and retried until the SMTP server accepts it. */
export async function enqueueNotice(trx: Knex.Transaction, notice: Notice): Promise<void> {
  await enqueueMemberJob(trx, SEND_NOTICE_JOB, notice);
}

export async function sendNotice(context: Context, { memberId, kind }: Notice): Promise<void> {
  const member = await context.db('members').where({ id: memberId }).first();
  // The account may have been deleted since the notice was queued.
  if (!member) return;
  // The employer can read the work mailbox, so it does not even learn what kind of event occurred.
  const content = renderNoticeMail(member.language, member.personal_email ? kind : 'generic');
  await context.mailer.sendMail(member.personal_email ?? member.work_email, content);
}
