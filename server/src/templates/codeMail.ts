import { CODE_TTL_MINUTES } from '@buriti/contracts/api/activation';
import type { Language } from '@buriti/contracts/fields';
import type { MailContent } from '../integrations/mailer';
import { renderMail } from './mailLayout';

export type CodePurpose = 'member_sign_in' | 'staff_sign_in' | 'personal_email' | 'account_deletion';

const TEXTS: Record<Language, { subject: string; outro: string; intros: Record<CodePurpose, string> }> = {
  'pt-BR': {
    subject: 'Seu código do Buriti',
    outro: `Ele vale por ${CODE_TTL_MINUTES} minutos. Não o compartilhe. Se você não pediu este código, ignore esta mensagem.`,
    intros: {
      member_sign_in: 'Use este código para entrar no Buriti:',
      staff_sign_in: 'Use este código para entrar no console do Buriti:',
      personal_email: 'Use este código para confirmar seu e-mail pessoal:',
      account_deletion: 'Use este código para excluir sua conta do Buriti:',
    },
  },
  en: {
    subject: 'Your Buriti code',
    outro: `It is valid for ${CODE_TTL_MINUTES} minutes. Do not share it. If you did not ask for it, ignore this message.`,
    intros: {
      member_sign_in: 'Use this code to sign in to Buriti:',
      staff_sign_in: 'Use this code to sign in to the Buriti console:',
      personal_email: 'Use this code to confirm your personal e-mail:',
      account_deletion: 'Use this code to delete your Buriti account:',
    },
  },
};

export function renderCodeMail(language: Language, purpose: CodePurpose, code: string): MailContent {
  const { subject, intros, outro } = TEXTS[language];
  return renderMail(language, { subject, intro: intros[purpose], code, outro });
}
