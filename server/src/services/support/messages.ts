import type { MessageInput } from '@buriti/contracts/api/support';
import type { Page } from '@buriti/contracts/endpoint';
import { differenceInSeconds } from 'date-fns';
import type { Knex } from 'knex';
import * as z from 'zod';
import { buildPage, CURSOR_VALUE_SCHEMAS, decodeCursor } from '../../db/pagination';
import { defineStatement } from '../../db/statement';
import type { SupportMessageRow } from '../../db/tables/support';
import { requireFound } from '../../errors';
import { publishEvent } from '../events/publishEvent';
import { reserveResourceId, type Idempotency } from '../idempotency';

const MESSAGE_PAGE_SIZE = 30;
const MAX_SEQUENCE = 2 ** 31 - 1;
const cursorSchema = z.tuple([CURSOR_VALUE_SCHEMAS.integer]);

const selectMessages = defineStatement<{ memberId: string; beforeSequence: number }, SupportMessageRow>(
  'select_support_messages',
  `select id, member_id, sequence, client_id, from_staff, body, wait_seconds, sent_at
   from support_messages where member_id = :memberId and sequence < :beforeSequence
   order by sequence desc limit ${MESSAGE_PAGE_SIZE + 1}`,
);

export async function listMessages(
  db: Knex,
  memberId: string,
  cursor: string | undefined,
): Promise<Page<SupportMessageRow>> {
  const beforeSequence = cursor === undefined ? MAX_SEQUENCE : decodeCursor(cursor, cursorSchema)[0];
  const rows = await selectMessages(db, { memberId, beforeSequence });
  return buildPage(rows, MESSAGE_PAGE_SIZE, (row) => [row.sequence]);
}

interface NewMessage extends MessageInput {
  memberId: string;
  fromStaff: boolean;
  sentAt: Date;
}

/** The upsert locks the thread until `trx` ends, so messages commit in the order of their sequence. */
async function advanceThread(trx: Knex.Transaction, { memberId, sentAt }: NewMessage) {
  const [thread] = await trx('support_threads')
    .insert({ member_id: memberId, last_sequence: 1, last_message_at: sentAt })
    .onConflict('member_id')
    .merge({ last_sequence: trx.raw('support_threads.last_sequence + 1'), last_message_at: sentAt })
    .returning(['last_sequence', 'waiting_since']);
  return requireFound(thread);
}

/** Adds a message to the thread, and starts or ends the member's wait. The caller holds the member's lock. */
export async function appendMessage(
  trx: Knex.Transaction,
  newMessage: NewMessage,
  idempotency: Idempotency | null,
): Promise<{ message: SupportMessageRow; isReplay: boolean }> {
  const { id, isReplay } = await reserveResourceId(trx, idempotency);
  if (isReplay)
    return { message: requireFound(await trx('support_messages').where({ id }).first()), isReplay };

  const { memberId, fromStaff, sentAt } = newMessage;
  const { last_sequence: sequence, waiting_since: waitingSince } = await advanceThread(trx, newMessage);
  const [message] = await trx('support_messages')
    .insert({
      id,
      member_id: memberId,
      sequence,
      client_id: newMessage.clientId ?? null,
      from_staff: fromStaff,
      body: newMessage.body,
      wait_seconds: fromStaff && waitingSince ? differenceInSeconds(sentAt, waitingSince) : null,
      sent_at: sentAt,
    })
    .returning('*');
  await trx('support_threads')
    .where({ member_id: memberId })
    .update({ waiting_since: fromStaff ? null : (waitingSince ?? sentAt) });
  await publishEvent(trx, `member:${memberId}`, 'support');
  await publishEvent(trx, 'support', 'support', memberId);
  return { message: requireFound(message), isReplay };
}
