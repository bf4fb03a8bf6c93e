import { requireFound } from '@buriti/server/errors';
import { createMemberSession } from '@buriti/server/services/auth/memberSessions';
import { addHours, startOfHour } from 'date-fns';
import { ApiClient } from '../../../support/apiClient';
import { createDependant, type TestMember } from '../../../support/factories/accounts';
import {
  createCompletedBooking,
  createHeldBooking,
  createInsurableOffer,
  createPaidBooking,
} from '../../../support/factories/bookings';
import { createOffer, createProvider, createSlot } from '../../../support/factories/catalogue';
import { insertRow } from '../../../support/factories/insertRow';
import { answerReferral, createReferral } from '../../../support/factories/referrals';
import { createStaff } from '../../../support/factories/staff';
import { sendMemberMessage, sendStaffReply } from '../../../support/factories/support';
import type { TestStack } from '../../../support/stack';

export const LONG_TEXTS = {
  employer: 'Companhia Brasileira de Distribuição e Logística do Vale do São Francisco',
  workEmail: 'maria.albuquerque.vasconcellos@distribuicaosaofrancisco.example',
  personalEmail: 'maria.auxiliadora.vasconcellos1990@correiopessoal.example',
  member: 'Maximiliana Auxiliadora de Albuquerque Vasconcellos Nascimento',
  dependant: 'Bartolomeu Henrique de Albuquerque Vasconcellos Nascimento',
  provider: 'Hospital e Maternidade Nossa Senhora da Conceição Aparecida',
  surgery: 'Colecistectomia com colangiografia por videolaparoscopia',
  consultation: 'Consulta com otorrinolaringologista pediátrico',
  labExam: 'Hemograma com contagem de plaquetas ou frações',
  telemedicine: 'Teleconsulta com endocrinologista e metabologista',
  partner: 'Cooperativa de Crédito dos Trabalhadores da Saúde',
  deviceName: 'Samsung Galaxy A15 5G Enterprise Edition',
  analystNote: 'O carimbo e a assinatura do médico ficaram cortados na segunda página.',
  staffReply: 'Consegue, sim. Abra o agendamento e toque em Remarcar até 24 horas antes.',
};

async function createCatalogue(stack: TestStack) {
  const { id: provider_id } = await createProvider(stack, {
    name: LONG_TEXTS.provider,
    address: 'Avenida Engenheiro Armando de Arruda Pereira, 12345, bloco B, conjunto 1204',
    neighbourhood: 'Jardim Nossa Senhora do Carmo',
  });
  const surgery = await createInsurableOffer(stack, {
    provider_id,
    name: LONG_TEXTS.surgery,
    private_price_cents: 4_890_000,
    member_price_cents: 1_956_000,
    financeable: true,
  });
  for (const hoursAhead of [72, 73, 74, 96, 120, 144, 168, 192]) {
    await createSlot(stack, surgery.id, { starts_at: startOfHour(addHours(stack.clock.now(), hoursAhead)) });
  }
  await insertRow(stack.db, 'financing_partners', {
    name: LONG_TEXTS.partner,
    summary: 'Crédito para cirurgias e procedimentos, com resposta em até dois dias úteis.',
    url: 'https://parceiro.example',
    categories: ['surgery', 'procedure', 'wellness'],
  });
  return {
    surgery,
    consultation: await createOffer(stack, { provider_id, name: LONG_TEXTS.consultation }),
    labExam: await createOffer(stack, {
      provider_id,
      name: LONG_TEXTS.labExam,
      category: 'lab',
      walk_in: true,
    }),
    telemedicine: await createOffer(stack, {
      provider_id,
      name: LONG_TEXTS.telemedicine,
      category: 'telemedicine',
    }),
  };
}

/** Makes the stack's only member an analyst, and signs them in on a second phone. */
async function promoteMember(stack: TestStack): Promise<TestMember> {
  await stack.db('members').update({ role: 'analyst' });
  const member = requireFound(await stack.db('members').first());
  const session = { memberId: member.id, deviceName: LONG_TEXTS.deviceName, now: stack.clock.now() };
  const token = await createMemberSession(stack.db, session);
  return { ...member, token, api: new ApiClient(stack.url, { Authorization: `Bearer ${token}` }) };
}

/** Gives the stack's only member a record of every kind. */
export async function createTourData(stack: TestStack): Promise<TestMember> {
  const { surgery, consultation, labExam, telemedicine } = await createCatalogue(stack);
  const member = await promoteMember(stack);
  const { id: dependantId } = await createDependant(stack, member.id, {
    name: LONG_TEXTS.dependant,
    relationship: 'Sobrinho-neto e afilhado',
  });

  const startsAt = addHours(stack.clock.now(), 12);
  await createPaidBooking(stack, member, { offerId: telemedicine.id, dependantId, startsAt });
  await createHeldBooking(stack, member, { offerId: labExam.id });
  await createCompletedBooking(stack, member, { offerId: consultation.id, instalments: 6 });

  const answered = await createReferral(stack, member, { dependantId, note: 'Prefiro de manhã.' });
  await answerReferral(stack, answered.id, { status: 'options_ready', offerIds: [surgery.id, labExam.id] });
  const unclear = await createReferral(stack, member);
  await answerReferral(stack, unclear.id, { status: 'unclear', note: LONG_TEXTS.analystNote });

  await sendMemberMessage(member, 'Consigo mudar o horário da consulta do meu afilhado?');
  await sendStaffReply(await createStaff(stack, 'support'), member, LONG_TEXTS.staffReply);
  return member;
}
