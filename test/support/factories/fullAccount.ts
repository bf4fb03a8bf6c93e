import { generateCpf } from '@brazilian-utils/brazilian-utils/generate-cpf';
import { accountApi } from '@buriti/contracts/api/account';
import { activationApi } from '@buriti/contracts/api/activation';
import { staffMemberApi } from '@buriti/contracts/staff/members';
import { addHours } from 'date-fns';
import { getLatestCode } from '../mail';
import type { TestStack } from '../stack';
import { createDependant, createMember } from './accounts';
import {
  createCompletedBooking,
  createHeldBooking,
  createInsurableOffer,
  createPaidBooking,
  startCheckout,
} from './bookings';
import { answerReferral, createDraftReferral, createReferral } from './referrals';
import { signInOnPhone } from './sessions';
import { createStaff } from './staff';
import { sendMemberMessage, sendStaffReply } from './support';

/** Values that occur nowhere else in a test database, so that a search for them finds only this account. */
export const PERSONAL_VALUES = {
  name: 'Iracema Valadares',
  birthDate: '1971-07-19',
  phone: '92991827364',
  city: 'Parintins, AM',
  personalEmail: 'iracema@pessoal.example',
  deviceName: 'Celular da Cema',
  dependantName: 'Moacir Potiguara',
  dependantBirthDate: '2013-11-23',
  dependantCpf: generateCpf(),
  relationship: 'afilhado querido',
  referralNote: 'Dor no joelho desde março',
  analystNote: 'O carimbo do ortopedista saiu cortado',
  memberMessage: 'Tenho alergia a contraste',
  staffReply: 'Anotamos a sua alergia',
  cancelReason: 'Internada com pneumonia',
};
export const PREVIOUS_EMAIL = 'antigo@pessoal.example';

/** Creates a member who has used every feature, with live codes and queued jobs. */
export async function createFullAccount(stack: TestStack) {
  const values = PERSONAL_VALUES;
  const agent = await createStaff(stack, 'support');
  const member = await createMember(stack, {
    name: values.name,
    birth_date: values.birthDate,
    phone: values.phone,
    city: values.city,
    personal_email: PREVIOUS_EMAIL,
  });
  const { id: dependantId } = await createDependant(stack, member.id, {
    name: values.dependantName,
    birth_date: values.dependantBirthDate,
    relationship: values.relationship,
    cpf: values.dependantCpf,
  });

  await signInOnPhone(stack, member, values.deviceName);
  const email = values.personalEmail;
  await member.api.call(accountApi.requestEmailCode, { body: { email } });
  await member.api.call(accountApi.verifyEmailCode, {
    body: { email, code: getLatestCode(stack.inbox, email) },
  });
  await member.api.call(accountApi.requestEmailCode, { body: { email } });
  await stack.api.call(activationApi.requestCode, {
    body: { cpf: member.cpf, workEmail: member.work_email },
  });

  const surgery = await createInsurableOffer(stack);
  await createCompletedBooking(stack, member, { offerId: surgery.id, insurance: true });
  await createPaidBooking(stack, member, { dependantId });
  await createPaidBooking(stack, member, { dependantId, startsAt: addHours(stack.clock.now(), 12) });
  await startCheckout(member, (await createHeldBooking(stack, member)).id);
  const { id: bookingId } = await createPaidBooking(stack, member);
  await agent.api.call(staffMemberApi.cancelBooking, {
    params: { memberId: member.id, bookingId },
    body: { reason: values.cancelReason },
  });

  const referral = await createReferral(stack, member, { dependantId, note: values.referralNote });
  await answerReferral(stack, referral.id, { status: 'unclear', offerIds: [], note: values.analystNote });
  await createDraftReferral(member);
  await sendMemberMessage(member, values.memberMessage);
  await sendStaffReply(agent, member, values.staffReply);
  return member;
}
