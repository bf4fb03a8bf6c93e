import { bookingApi } from '@buriti/contracts/api/bookings';
import { agendaApi } from '@buriti/contracts/staff/agenda';
import { staffReferralApi } from '@buriti/contracts/staff/referrals';
import { vocabularyApi } from '@buriti/contracts/staff/vocabulary';
import { deleteAccount } from '@buriti/server/services/account/deleteAccount';
import { addDays, format } from 'date-fns';
import { createEmployer, createMember, type TestMember } from '../../support/factories/accounts';
import {
  createCompletedBooking,
  createInsurableOffer,
  createPaidBooking,
} from '../../support/factories/bookings';
import { createProvider } from '../../support/factories/catalogue';
import { answerReferral, createReferral } from '../../support/factories/referrals';
import { createStaff, type TestStaff } from '../../support/factories/staff';
import { sendMemberMessage, sendStaffReply } from '../../support/factories/support';
import type { TestStack } from '../../support/stack';

const PERSON_NAME = 'Maria Aparecida da Conceição Albuquerque Cavalcanti de Vasconcelos';
const SERVICE_NAME = 'Colecistectomia com colangiografia intraoperatória por videolaparoscopia';
const CITY = 'Vila Bela da Santíssima Trindade, MT';
const MESSAGE =
  'Bom dia! Preciso saber se o hospital aceita acompanhante durante toda a internação da minha mãe.';

async function createCatalogue(stack: TestStack, admin: TestStaff) {
  const provider = await createProvider(stack, {
    name: 'Hospital e Maternidade Nossa Senhora das Sumaúmas do Vale do Guaporé',
    city: CITY,
  });
  const offer = await createInsurableOffer(stack, {
    provider_id: provider.id,
    name: SERVICE_NAME,
    private_price_cents: 9_876_500,
    member_price_cents: 4_567_800,
  });
  await stack.db('financing_partners').insert({
    name: 'Cooperativa de Crédito dos Trabalhadores do Vale do Guaporé',
    summary: 'Financia cirurgias e procedimentos em até 48 meses, com desconto em folha.',
    url: 'https://cooperativadovaledoguapore.example/financiamento/saude/simulacao?origem=buriti',
    categories: ['surgery', 'procedure', 'wellness'],
  });
  await admin.api.call(vocabularyApi.createSearchTerm, {
    body: { phrase: 'operação para tirar pedra da vesícula', targets: ['colecistectomia videolaparoscopia'] },
  });
  return { providerId: provider.id, offerId: offer.id };
}

async function createAgenda({ api }: TestStaff, providerId: string, offerId: string): Promise<void> {
  const params = { providerId };
  const closedDay = format(addDays(new Date(), 20), 'yyyy-MM-dd');
  await api.call(agendaApi.createPattern, {
    params,
    body: { offerId, weekdays: [2], startTime: '08:15', endTime: '09:00', intervalMinutes: 60, capacity: 2 },
  });
  await api.call(agendaApi.closeDays, { params, body: { from: closedDay, to: closedDay } });
}

/** Returns the local date of the one visit that stays confirmed. */
async function createBookings(stack: TestStack, member: TestMember, offerId: string): Promise<string> {
  const buildOptions = (dayCount: number) => ({
    offerId,
    insurance: true,
    startsAt: addDays(stack.clock.now(), dayCount),
  });
  const cancelledBooking = await createPaidBooking(stack, member, buildOptions(3));
  await member.api.call(bookingApi.cancelBooking, { params: { id: cancelledBooking.id } });
  const formerMember = await createMember(stack, { name: PERSON_NAME, employer_id: member.employer_id });
  await createCompletedBooking(stack, formerMember, buildOptions(4));
  await deleteAccount(stack.context, formerMember.id);
  const { startsAt } = await createPaidBooking(stack, member, buildOptions(5));
  return String(startsAt).slice(0, 'YYYY-MM-DD'.length);
}

/** Gives every console page at least one row, with long names and large amounts. */
export async function createTourData(stack: TestStack) {
  const admin = await createStaff(stack, 'admin', {
    email: 'coordenacao.de.operacoes.e.atendimento@buriti.example',
  });
  const employer = await createEmployer(stack, {
    name: 'Companhia Agroindustrial e Transportadora Jequitibá do Centro-Oeste',
  });
  const profile = { name: PERSON_NAME, city: CITY, employer_id: employer.id };
  const member = await createMember(stack, {
    ...profile,
    work_email: 'maria.aparecida.vasconcelos@agroindustrialjequitiba.example',
  });
  const { providerId, offerId } = await createCatalogue(stack, admin);
  await createAgenda(admin, providerId, offerId);
  const visitDate = await createBookings(stack, member, offerId);

  const answeredReferral = await createReferral(stack, member);
  await answerReferral(stack, answeredReferral.id, { status: 'options_ready', offerIds: [offerId] });
  const referral = await createReferral(stack, member, { note: MESSAGE });
  await admin.api.call(staffReferralApi.claimReferral, { params: { id: referral.id } });
  await sendMemberMessage(member, MESSAGE);
  await sendStaffReply(admin, await createMember(stack, profile));

  return {
    admin,
    providerId,
    visitDate,
    employerId: employer.id,
    memberId: member.id,
    referralId: referral.id,
  };
}
