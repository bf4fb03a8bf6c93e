import type { MessageInput } from '@buriti/contracts/api/support';
import type { DatabaseContext } from '../../context';
import { AppError, requireFound } from '../../errors';
import { lockAccount } from '../account/lockAccount';
import type { StaffActor } from '../actors';
import { recordAudit } from '../audit/recordAudit';
import { publishEvent } from '../events/publishEvent';
import type { Idempotency } from '../idempotency';
import { appendMessage, listMessages } from './messages';
import { scheduleReplyNotice } from './unreadReplies';

function buildAuditTarget(memberId: string) {
  return { targetType: 'support_thread', targetId: memberId, memberId } as const;
}

export async function readMemberThread(
  { db, clock }: DatabaseContext,
  actor: StaffActor,
  memberId: string,
  cursor: string | undefined,
) {
  requireFound(await db('members').where({ id: memberId }).first('id'));
  const page = await listMessages(db, memberId, cursor);
  await recordAudit(db, clock, { actor, action: 'read', ...buildAuditTarget(memberId) });
  return page;
}

export function replyToMember(
  { db, clock }: DatabaseContext,
  actor: StaffActor,
  memberId: string,
  input: MessageInput,
  idempotency: Idempotency | null,
) {
  return db.transaction(async (trx) => {
    const member = requireFound(await lockAccount(trx, memberId));
    if (member.name === null) {
      throw new AppError('invalid_state', {
        message: 'The member has no profile, and so no support thread.',
      });
    }
    const newMessage = { ...input, memberId, fromStaff: true, sentAt: clock.now() };
    const { message, isReplay } = await appendMessage(trx, newMessage, idempotency);
    if (isReplay) return message;

    await scheduleReplyNotice(trx, { memberId, sequence: message.sequence }, message.sent_at);
    await recordAudit(trx, clock, { actor, action: 'reply', ...buildAuditTarget(memberId) });
    return message;
  });
}

/** `lastSequence` is the latest message that the agent saw, so that a newer one is never resolved unread. */
export async function resolveThread(
  { db, clock }: DatabaseContext,
  actor: StaffActor,
  memberId: string,
  lastSequence: number,
): Promise<void> {
  await db.transaction(async (trx) => {
    const threadKey = { member_id: memberId };
    const thread = requireFound(await trx('support_threads').where(threadKey).forUpdate().first());
    if (thread.waiting_since === null) return;
    if (thread.last_sequence > lastSequence) {
      throw new AppError('invalid_state', { message: 'The thread has a message after lastSequence.' });
    }
    await trx('support_threads').where(threadKey).update({ waiting_since: null });
    await recordAudit(trx, clock, { actor, action: 'complete', ...buildAuditTarget(memberId) });
    await publishEvent(trx, 'support', 'support', memberId);
  });
}
