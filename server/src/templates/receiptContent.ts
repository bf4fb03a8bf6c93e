import { formatCpf } from '@brazilian-utils/brazilian-utils/format-cpf';
import type { Booking } from '@buriti/contracts/api/bookings';
import type { Payment } from '@buriti/contracts/api/payments';
import type { Language } from '@buriti/contracts/fields';
import { formatMoney } from '@buriti/contracts/rules/money';

export interface Receipt {
  booking: Booking;
  payment: Payment;
  payerName: string;
  payerCpf: string;
}

const PORTUGUESE_TEXTS = {
  fileName: 'recibo-buriti.pdf',
  title: 'Recibo de pagamento',
  notice: 'Este recibo não é nota fiscal.',
  footer: 'O Buriti não é plano de saúde.',
  total: 'Total pago',
  visitSection: 'Atendimento',
  paymentSection: 'Pagamento',
  service: 'Serviço',
  patient: 'Paciente',
  formerDependant: 'Ex-dependente',
  provider: 'Prestador',
  registration: 'Registro',
  address: 'Endereço',
  visitTime: 'Data e horário',
  walkIn: 'Sem horário marcado',
  payer: 'Pagador',
  price: 'Valor do serviço',
  insurance: 'Seguro cirúrgico',
  instalments: 'Parcelas',
  paidAt: 'Pago em',
  reference: 'Referência',
  refund: 'Reembolso',
  refundPending: 'Em andamento',
};

const TEXTS: Record<Language, typeof PORTUGUESE_TEXTS> = {
  'pt-BR': PORTUGUESE_TEXTS,
  en: {
    fileName: 'buriti-receipt.pdf',
    title: 'Payment receipt',
    notice: 'This receipt is not a nota fiscal (tax invoice).',
    footer: 'Buriti is not a health plan.',
    total: 'Total paid',
    visitSection: 'Visit',
    paymentSection: 'Payment',
    service: 'Service',
    patient: 'Patient',
    formerDependant: 'Former dependant',
    provider: 'Provider',
    registration: 'Registration',
    address: 'Address',
    visitTime: 'Date and time',
    walkIn: 'Walk-in',
    payer: 'Payer',
    price: 'Service price',
    insurance: 'Surgical insurance',
    instalments: 'Instalments',
    paidAt: 'Paid on',
    reference: 'Reference',
    refund: 'Refund',
    refundPending: 'In progress',
  },
};

const DATE_LOCALES: Record<Language, string> = { 'pt-BR': 'pt-BR', en: 'en-GB' };

/** A row whose value is null is not printed. */
type ReceiptRow = [label: string, value: string | null];

export function buildReceiptContent(language: Language, { booking, payment, payerName, payerCpf }: Receipt) {
  const texts = TEXTS[language];
  const { provider } = booking;
  const dateFormat = new Intl.DateTimeFormat(DATE_LOCALES[language], {
    dateStyle: 'long',
    timeStyle: 'short',
    timeZone: provider.timeZone,
  });
  const formatTime = (timestamp: string | null) => timestamp && dateFormat.format(new Date(timestamp));
  const refund = booking.refunds.find(({ paymentId }) => paymentId === payment.id);
  const refundText =
    refund &&
    `${formatMoney(refund.amountCents, language)} · ${formatTime(refund.completedAt) ?? texts.refundPending}`;

  const visitRows: ReceiptRow[] = [
    [texts.service, booking.serviceName],
    [texts.patient, booking.patientName ?? texts.formerDependant],
    [texts.visitTime, formatTime(booking.startsAt) ?? texts.walkIn],
    [texts.provider, provider.name],
    [texts.registration, provider.registration],
    [texts.address, `${provider.address} · ${provider.neighbourhood} · ${provider.city}`],
  ];
  const paymentRows: ReceiptRow[] = [
    [texts.payer, payerName],
    ['CPF', formatCpf(payerCpf)],
    [texts.price, formatMoney(booking.priceCents, language)],
    [texts.insurance, booking.insurance ? formatMoney(booking.insurancePremiumCents, language) : null],
    [texts.instalments, `${payment.instalments}×`],
    [texts.paidAt, formatTime(payment.approvedAt)],
    [texts.reference, payment.providerRef],
    [texts.refund, refundText ?? null],
  ];
  return {
    texts,
    total: formatMoney(payment.amountCents, language),
    sections: [
      { title: texts.visitSection, rows: visitRows },
      { title: texts.paymentSection, rows: paymentRows },
    ],
  };
}
