import type { MailContent } from '../integrations/mailer';
import { renderMail } from './mailLayout';

/** In both languages, because the recipient has not chosen one yet. */
export function renderInvitationMail(consoleUrl: string): MailContent {
  return renderMail('pt-BR', {
    subject: 'Seu acesso ao console do Buriti',
    intro: `Você já pode entrar no console do Buriti. Abra ${consoleUrl} e informe este e-mail para receber um código de acesso.`,
    outro:
      'You can now sign in to the Buriti console. Open the address above and enter this e-mail to get a code.',
  });
}
