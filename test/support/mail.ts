import { extractCode, type InboxMessage, type SmtpInbox } from '../../dev/inbox/smtpInbox';

export function listMessagesTo(inbox: SmtpInbox, recipient: string): InboxMessage[] {
  return inbox.messages.filter((message) => message.recipient === recipient);
}

export function getLatestCode(inbox: SmtpInbox, recipient: string): string {
  const code = listMessagesTo(inbox, recipient).map(extractCode).findLast(Boolean);
  if (!code) throw new Error(`The inbox has no one-time code for ${recipient}`);
  return code;
}
