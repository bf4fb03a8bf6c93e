import { addMinutes } from 'date-fns';
import type { Knex } from 'knex';
import type { DatabaseContext } from '../../context';
import { defineStatement } from '../../db/statement';
import { enqueueMemberJob } from '../../jobs/memberJobs';
import { defineJob } from '../../jobs/queue';
import { publishEvent } from '../events/publishEvent';
import { enqueueNotice } from '../notices';

// A member who has the chat open reads the reply within this delay, and gets no mail.
const NOTICE_DELAY_MINUTES = 1;

interface ReplyReference {
  memberId: string;
  sequence: number;
}

export const NOTIFY_UNREAD_REPLY_JOB = defineJob<ReplyReference>('notify_unread_reply');

const selectUnreadCount = defineStatement<{ memberId: string }, { unread_count: number }>(
  'select_support_unread_count',
  `select count(*) as unread_count from support_threads join support_messages using (member_id)
   where member_id = :memberId and sequence > read_sequence and from_staff`,
);

export async function countUnreadReplies({ db }: DatabaseContext, memberId: string): Promise<number> {
  const [row] = await selectUnreadCount(db, { memberId });
  return row?.unread_count ?? 0;
}

/** The read position never moves back, and never past the end of the thread. */
export async function markThreadRead({ db }: DatabaseContext, memberId: string, sequence: number) {
  await db.transaction(async (trx) => {
    const updatedCount = await trx('support_threads')
      .where({ member_id: memberId })
      .where('read_sequence', '<', sequence)
      .update({ read_sequence: trx.raw('least(?, last_sequence)', [sequence]) });
    if (updatedCount > 0) await publishEvent(trx, `member:${memberId}`, 'support');
  });
}

export async function scheduleReplyNotice(trx: Knex.Transaction, reply: ReplyReference, sentAt: Date) {
  await enqueueMemberJob(trx, NOTIFY_UNREAD_REPLY_JOB, reply, addMinutes(sentAt, NOTICE_DELAY_MINUTES));
}

/** Queues a notice if the reply is still unread and no earlier notice covers the same run of unread replies. */
export async function notifyUnreadReply({ db }: DatabaseContext, { memberId, sequence }: ReplyReference) {
  await db.transaction(async (trx) => {
    const updatedCount = await trx('support_threads')
      .where({ member_id: memberId })
      .where('read_sequence', '<', sequence)
      .whereRaw('notified_sequence <= read_sequence')
      .update({ notified_sequence: sequence });
    if (updatedCount > 0) await enqueueNotice(trx, { memberId, kind: 'support_replied' });
  });
}
