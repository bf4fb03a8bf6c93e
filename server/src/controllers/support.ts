import type { supportApi } from '@buriti/contracts/api/support';
import { mapPage } from '../db/pagination';
import { sendMemberMessage } from '../services/support/memberThread';
import * as messages from '../services/support/messages';
import { countUnreadReplies, markThreadRead } from '../services/support/unreadReplies';
import { serializeMessage } from '../transformers/support';
import type { MemberController } from './controller';

type Api = typeof supportApi;

export const listMessages: MemberController<Api['listMessages']> = async ({ context, actor, query }) =>
  mapPage(await messages.listMessages(context.db, actor.id, query.cursor), serializeMessage);

export const sendMessage: MemberController<Api['sendMessage']> = async ({
  context,
  actor,
  body,
  idempotency,
}) => ({
  data: serializeMessage(await sendMemberMessage(context, actor.id, body, idempotency)),
});

export const getUnreadCount: MemberController<Api['getUnreadCount']> = async ({ context, actor }) => ({
  data: { unreadCount: await countUnreadReplies(context, actor.id) },
});

export const markRead: MemberController<Api['markRead']> = async ({ context, actor, body }) => {
  await markThreadRead(context, actor.id, body.sequence);
  return { data: { unreadCount: await countUnreadReplies(context, actor.id) } };
};
