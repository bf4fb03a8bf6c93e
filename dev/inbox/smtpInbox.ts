import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface InboxMessage {
  recipient: string;
  subject: string;
  text: string;
  html: string;
  receivedAt: Date;
}

export interface SmtpInbox {
  url: string;
  port: number;
  /** Oldest first. */
  messages: InboxMessage[];
  stop(): Promise<void>;
}

/** Starts an SMTP server on loopback that stores every message in `messages`. Port 0 picks a free port. */
export async function startSmtpInbox(port = 0, messages: InboxMessage[] = []): Promise<SmtpInbox> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        for (const { address } of session.envelope.rcptTo) {
          messages.push({ recipient: address, subject, text, html: html || '', receivedAt: new Date() });
        }
        callback();
      }, callback);
    },
  });
  // A client that is killed mid-message resets its socket, which must not crash the inbox.
  server.on('error', () => undefined);
  const socketServer = server.listen(port, '127.0.0.1');
  await once(socketServer, 'listening');
  const boundPort = (socketServer.address() as AddressInfo).port;
  return {
    url: `smtp://127.0.0.1:${boundPort}`,
    port: boundPort,
    messages,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}

export function extractCode(message: InboxMessage): string | undefined {
  return /\b\d{6}\b/.exec(message.text)?.[0];
}
