import type { staffSupportApi } from '@buriti/contracts/staff/support';
import { mapPage } from '../../db/pagination';
import * as inbox from '../../services/support/inbox';
import * as staffThread from '../../services/support/staffThread';
import { serializeInboxFigures, serializeMessage, serializeThreadSummary } from '../../transformers/support';
import type { StaffController } from '../controller';

type Api = typeof staffSupportApi;

export const listThreads: StaffController<Api['listThreads']> = async ({ context, actor, query }) =>
  mapPage(await inbox.listThreads(context, actor, query), serializeThreadSummary);

export const getFigures: StaffController<Api['getFigures']> = async ({ context }) => ({
  data: serializeInboxFigures(await inbox.getInboxFigures(context)),
});

export const listMessages: StaffController<Api['listMessages']> = async ({ context, actor, params, query }) =>
  mapPage(
    await staffThread.readMemberThread(context, actor, params.memberId, query.cursor),
    serializeMessage,
  );

export const sendReply: StaffController<Api['sendReply']> = async ({
  context,
  actor,
  params,
  body,
  idempotency,
}) => ({
  data: serializeMessage(await staffThread.replyToMember(context, actor, params.memberId, body, idempotency)),
});

export const resolveThread: StaffController<Api['resolveThread']> = async ({
  context,
  actor,
  params,
  body,
}) => {
  await staffThread.resolveThread(context, actor, params.memberId, body.lastSequence);
  return { data: {} };
};
