import { CODE_TTL_MINUTES } from '@buriti/contracts/api/activation';
import type { Language } from '@buriti/contracts/fields';
import { CANCEL_WINDOW_HOURS } from '@buriti/contracts/rules/cancelWindow';

const PORTUGUESE_TEXTS = {
  titles: {
    credentials: 'Excluir sua conta',
    code: 'Digite o código',
    preview: 'Veja o que vai acontecer',
    done: 'Sua conta foi excluída',
  },
  intros: {
    credentials:
      'Informe os dados com que você entra no Buriti. Vamos enviar um código e mostrar o que acontece antes de excluir.',
    code: `Enviamos 6 dígitos para seu e-mail pessoal ou, se você não cadastrou um, para o do trabalho. O código vale por ${CODE_TTL_MINUTES} minutos.`,
    preview: 'A exclusão é imediata e não pode ser desfeita.',
    done: 'Se havia algo a reembolsar, o valor volta para o cartão usado. Você já pode fechar esta página.',
  },
  labels: { cpf: 'CPF', workEmail: 'E-mail do trabalho', code: 'Código' },
  fieldErrors: {
    cpf: 'Informe um CPF válido.',
    workEmail: 'Informe um e-mail válido.',
    code: 'Digite os 6 dígitos.',
  },
  errors: {
    invalid_input: 'Confira os dados e tente de novo.',
    not_eligible: 'Não foi possível enviar um código para esses dados. Confira-os ou ligue para o suporte.',
    code_incorrect: 'Código incorreto. Confira e tente de novo.',
    code_expired: 'O código não vale mais. Peça um novo.',
    rate_limited: 'Muitas tentativas. Aguarde e tente mais tarde.',
  },
  unavailable: 'O serviço está indisponível. Tente de novo em alguns minutos.',
  sendCode: 'Enviar código',
  verifyCode: 'Continuar',
  resendCode: 'Reenviar código',
  confirm: 'Excluir minha conta',
  cancel: 'Manter minha conta',
  vouchersTitle: 'Anote seus vouchers',
  vouchers: `Faltam menos de ${CANCEL_WINDOW_HOURS} horas, então não há reembolso. O código continua valendo, e o prestador vê o nome do paciente até o atendimento passar.`,
  refundTitle: 'O que será reembolsado',
  refundedBookings: 'Agendamentos cancelados',
  refundAmount: 'Valor que volta para o cartão',
  removedTitle: 'O que será apagado',
  removed:
    'Perfil, familiares, pedidos médicos e seus arquivos, mensagens do suporte e o acesso em todos os aparelhos.',
  keptTitle: 'O que fica guardado',
  kept: 'O registro fiscal de cada pagamento (pagador, valor, data e referência) e, sem ligação com ele, cada atendimento de forma anônima. Sua empresa mantém a própria lista de funcionários.',
  footer: 'O Buriti não é plano de saúde.',
  otherLanguage: { code: 'en', name: 'English' },
};

const ENGLISH_TEXTS: typeof PORTUGUESE_TEXTS = {
  titles: {
    credentials: 'Delete your account',
    code: 'Enter the code',
    preview: 'See what will happen',
    done: 'Your account was deleted',
  },
  intros: {
    credentials:
      'Enter the details that you sign in to Buriti with. We will send a code, and show what happens before anything is deleted.',
    code: `We sent 6 digits to your personal e-mail or, if you have not set one, to your work e-mail. The code is valid for ${CODE_TTL_MINUTES} minutes.`,
    preview: 'Deletion is immediate and cannot be undone.',
    done: 'Any refund goes back to the card that you used. You can close this page.',
  },
  labels: { cpf: 'CPF', workEmail: 'Work e-mail', code: 'Code' },
  fieldErrors: { cpf: 'Enter a valid CPF.', workEmail: 'Enter a valid e-mail.', code: 'Enter the 6 digits.' },
  errors: {
    invalid_input: 'Check the details and try again.',
    not_eligible: 'We could not send a code for these details. Check them, or call support.',
    code_incorrect: 'That code is incorrect. Check it and try again.',
    code_expired: 'The code is no longer valid. Ask for a new one.',
    rate_limited: 'Too many attempts. Wait, and try again later.',
  },
  unavailable: 'The service is unavailable. Try again in a few minutes.',
  sendCode: 'Send code',
  verifyCode: 'Continue',
  resendCode: 'Resend code',
  confirm: 'Delete my account',
  cancel: 'Keep my account',
  vouchersTitle: 'Write down your vouchers',
  vouchers: `Less than ${CANCEL_WINDOW_HOURS} hours remain, so there is no refund. The code stays valid, and the provider sees the patient's name until the visit has passed.`,
  refundTitle: 'What will be refunded',
  refundedBookings: 'Cancelled bookings',
  refundAmount: 'Amount returned to the card',
  removedTitle: 'What will be deleted',
  removed: 'Profile, dependants, referrals and their files, support messages and the sign-in on every phone.',
  keptTitle: 'What we keep',
  kept: 'The tax record of each payment (payer, amount, date and reference) and, not linked to it, each visit in anonymous form. Your company keeps its own list of employees.',
  footer: 'Buriti is not a health plan.',
  otherLanguage: { code: 'pt-BR', name: 'Português' },
};

export const DELETION_PAGE_TEXTS: Record<Language, typeof PORTUGUESE_TEXTS> = {
  'pt-BR': PORTUGUESE_TEXTS,
  en: ENGLISH_TEXTS,
};
