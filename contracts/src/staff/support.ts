import * as z from 'zod';
import { messageInput, supportMessageSchema } from '../api/support';
import { defineEndpoint, emptyResponse, wrapItem, wrapPage } from '../endpoint';
import { idField, pageQuery, timestampField } from '../fields';

const threadStatusSchema = z.enum(['waiting', 'answered']);

const threadSummarySchema = z.object({
  memberId: idField,
  memberName: z.string(),
  /** The start of the latest message. */
  excerpt: z.string(),
  lastMessageFromStaff: z.boolean(),
  lastMessageAt: timestampField,
  waitingSince: timestampField.nullable(),
});
export type ThreadSummary = z.infer<typeof threadSummarySchema>;

const inboxQuery = pageQuery.extend({ status: threadStatusSchema.default('waiting') });
export type InboxQuery = z.infer<typeof inboxQuery>;

const inboxFiguresSchema = z.object({
  waitingCount: z.int(),
  oldestWaitingSince: timestampField.nullable(),
  /** Waits that a reply ended in the last 24 hours, and their median length. */
  answeredCount: z.int(),
  medianWaitSeconds: z.int().nullable(),
});
export type InboxFigures = z.infer<typeof inboxFiguresSchema>;

const threadParams = z.object({ memberId: idField });

export const staffSupportApi = {
  listThreads: defineEndpoint({
    method: 'get',
    path: '/staff/support/threads',
    summary: 'List waiting threads, longest wait first, or answered ones, latest first',
    query: inboxQuery,
    response: wrapPage(threadSummarySchema),
  }),
  getFigures: defineEndpoint({
    method: 'get',
    path: '/staff/support/figures',
    summary: 'Get the size and waiting times of the inbox',
    response: wrapItem(inboxFiguresSchema),
  }),
  listMessages: defineEndpoint({
    method: 'get',
    path: '/staff/support/threads/:memberId/messages',
    summary: "List a member's thread, newest first",
    params: threadParams,
    query: pageQuery,
    response: wrapPage(supportMessageSchema),
  }),
  sendReply: defineEndpoint({
    method: 'post',
    path: '/staff/support/threads/:memberId/messages',
    summary: 'Send a message to a member',
    params: threadParams,
    body: messageInput,
    response: wrapItem(supportMessageSchema),
    creates: true,
  }),
  resolveThread: defineEndpoint({
    method: 'post',
    path: '/staff/support/threads/:memberId/resolve',
    summary: 'End the wait without a reply, unless a message arrived after lastSequence',
    params: threadParams,
    body: z.object({ lastSequence: z.int32().min(1) }),
    response: emptyResponse,
  }),
};
