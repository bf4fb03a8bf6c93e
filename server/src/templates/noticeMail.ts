import type { Language } from '@buriti/contracts/fields';
import type { MailContent } from '../integrations/mailer';
import { renderMail } from './mailLayout';

type NoticeText = [subject: string, intro: string];

// No notice takes parameters, so none can name a service, provider or patient.
const PORTUGUESE_NOTICES = {
  generic: ['Você tem uma novidade no Buriti', 'Há uma atualização na sua conta.'],
  booking_confirmed: ['Agendamento confirmado', 'Seu pagamento foi aprovado e o voucher já está disponível.'],
  booking_rescheduled: [
    'Agendamento remarcado',
    'O novo horário está confirmado. Seu voucher continua o mesmo.',
  ],
  booking_cancelled: [
    'Agendamento cancelado',
    'Seu agendamento foi cancelado. Vamos devolver tudo o que você pagou.',
  ],
  slot_cancelled: [
    'O prestador cancelou seu horário',
    'Sentimos muito. Vamos devolver tudo o que você pagou, e você pode escolher outro horário.',
  ],
  refund_done: [
    'Reembolso concluído',
    'O valor foi devolvido ao seu cartão. O prazo para aparecer na fatura depende do banco.',
  ],
  reminder_two_days: [
    'Seu atendimento está chegando',
    'Se precisar, você pode remarcar ou cancelar até 24 horas antes do horário.',
  ],
  reminder_same_day: ['Seu atendimento é hoje', 'Confira o horário e o preparo, e tenha o voucher em mãos.'],
  referral_answered: ['Analisamos seu pedido', 'Nossa equipe respondeu ao pedido que você enviou.'],
  support_replied: ['O suporte respondeu', 'Há uma nova mensagem para você.'],
  sign_in_email_changed: [
    'Seu e-mail de acesso mudou',
    'Se você não pediu essa alteração, fale com o suporte agora.',
  ],
} satisfies Record<string, NoticeText>;

export type NoticeKind = keyof typeof PORTUGUESE_NOTICES;

const ENGLISH_NOTICES: Record<NoticeKind, NoticeText> = {
  generic: ['You have an update in Buriti', 'Something is new in your account.'],
  booking_confirmed: ['Booking confirmed', 'Your payment was approved and your voucher is ready.'],
  booking_rescheduled: ['Booking rescheduled', 'The new time is confirmed. Your voucher stays the same.'],
  booking_cancelled: ['Booking cancelled', 'Your booking was cancelled. We will refund everything you paid.'],
  slot_cancelled: [
    'The provider cancelled your time',
    'We are sorry. We will refund everything you paid, and you can pick another time.',
  ],
  refund_done: [
    'Refund completed',
    'The amount was returned to your card. Your bank decides when it shows on the statement.',
  ],
  reminder_two_days: [
    'Your visit is coming up',
    'If you need to, you can reschedule or cancel until 24 hours before it.',
  ],
  reminder_same_day: [
    'Your visit is today',
    'Check the time and how to prepare, and keep your voucher at hand.',
  ],
  referral_answered: ['We reviewed your referral', 'Our team has answered the referral you sent.'],
  support_replied: ['Support has replied', 'There is a new message for you.'],
  sign_in_email_changed: [
    'Your sign-in e-mail changed',
    'If you did not ask for this change, contact support now.',
  ],
};

const TEXTS = {
  'pt-BR': { notices: PORTUGUESE_NOTICES, outro: 'Abra o aplicativo para ver os detalhes.' },
  en: { notices: ENGLISH_NOTICES, outro: 'Open the app to see the details.' },
};

export function renderNoticeMail(language: Language, kind: NoticeKind): MailContent {
  const { notices, outro } = TEXTS[language];
  const [subject, intro] = notices[kind];
  return renderMail(language, { subject, intro, outro });
}
