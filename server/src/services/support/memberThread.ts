import type { MessageInput } from '@buriti/contracts/api/support';
import type { DatabaseContext } from '../../context';
import type { SupportMessageRow } from '../../db/tables/support';
import { lockOwnAccount } from '../account/lockAccount';
import type { Idempotency } from '../idempotency';
import { appendMessage } from './messages';

export function sendMemberMessage(
  { db, clock }: DatabaseContext,
  memberId: string,
  input: MessageInput,
  idempotency: Idempotency | null,
): Promise<SupportMessageRow> {
  return db.transaction(async (trx) => {
    await lockOwnAccount(trx, memberId);
    const newMessage = { ...input, memberId, fromStaff: false, sentAt: clock.now() };
    const { message } = await appendMessage(trx, newMessage, idempotency);
    return message;
  });
}
