import nodemailer from 'nodemailer';
import type { Settings } from '../config/settings';
import { AppError } from '../errors';

const SMTP_TIMEOUT_MS = 5_000;

export interface MailContent {
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Resolves once the SMTP server accepts the message; throws mail_unavailable otherwise. */
  sendMail(recipient: string, content: MailContent): Promise<void>;
}

export function createSmtpMailer(settings: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const transport = nodemailer.createTransport({
    url: settings.SMTP_URL,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: 2 * SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(recipient, content) {
      try {
        await transport.sendMail({
          from: settings.MAIL_FROM,
          to: { name: '', address: recipient },
          ...content,
        });
      } catch (error) {
        throw new AppError('mail_unavailable', { cause: error });
      }
    },
  };
}
