import * as z from 'zod';
import { defineEndpoint, wrapItem, wrapPage } from '../endpoint';
import { defineTextField, idField, pageQuery, timestampField } from '../fields';

const MAX_MESSAGE_LENGTH = 4000;

export const supportMessageSchema = z.object({
  id: idField,
  memberId: idField,
  /** 1-based position in the thread, with no gaps. */
  sequence: z.int(),
  clientId: idField.nullable(),
  fromStaff: z.boolean(),
  body: z.string(),
  sentAt: timestampField,
});
export type SupportMessage = z.infer<typeof supportMessageSchema>;

export const messageInput = z.object({
  body: defineTextField(MAX_MESSAGE_LENGTH).min(1),
  /** Returned with the message, so that a sender who missed the response can recognize it in the thread. */
  clientId: idField.optional(),
});
export type MessageInput = z.infer<typeof messageInput>;

const unreadResponse = wrapItem(z.object({ unreadCount: z.int() }));

export const supportApi = {
  listMessages: defineEndpoint({
    method: 'get',
    path: '/support/messages',
    summary: "List the member's support thread, newest first",
    query: pageQuery,
    response: wrapPage(supportMessageSchema),
  }),
  sendMessage: defineEndpoint({
    method: 'post',
    path: '/support/messages',
    summary: 'Send a message to support',
    body: messageInput,
    response: wrapItem(supportMessageSchema),
    creates: true,
  }),
  getUnreadCount: defineEndpoint({
    method: 'get',
    path: '/support/unread',
    summary: 'Count the staff replies that the member has not read',
    response: unreadResponse,
  }),
  markRead: defineEndpoint({
    method: 'post',
    path: '/support/read',
    summary: 'Mark the thread as read up to a sequence number',
    body: z.object({ sequence: z.int32().min(1) }),
    response: unreadResponse,
  }),
};
