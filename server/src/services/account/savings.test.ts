import { accountApi } from '@buriti/contracts/api/account';
import { bookingApi } from '@buriti/contracts/api/bookings';
import { staffMemberApi } from '@buriti/contracts/staff/members';
import { expect, test } from 'vitest';
import { createDependant, createMember, type TestMember } from '../../../../test/support/factories/accounts';
import {
  createCompletedBooking,
  createHeldBooking,
  createPaidBooking,
} from '../../../../test/support/factories/bookings';
import { createStaff } from '../../../../test/support/factories/staff';
import { setUpStack } from '../../../../test/support/setUpStack';

const stack = await setUpStack();

async function getSavings(member: TestMember) {
  return (await member.api.call(accountApi.getSavings)).data;
}

test('totals the paid bookings of the whole family', async () => {
  const member = await createMember(stack);
  const dependant = await createDependant(stack, member.id);
  await createCompletedBooking(stack, member);
  await createPaidBooking(stack, member, { dependantId: dependant.id });
  expect(await getSavings(member)).toEqual({
    bookingCount: 2,
    privatePriceCents: 40_000,
    memberPriceCents: 12_000,
    savedCents: 28_000,
  });
});

test('uses the prices at the time of booking', async () => {
  const member = await createMember(stack);
  const { offerId } = await createPaidBooking(stack, member);
  await stack.db('offers').where({ id: offerId }).update({ private_price_cents: 90_000 });
  expect((await getSavings(member)).savedCents).toBe(14_000);
});

test('leaves out unpaid and cancelled bookings', async () => {
  const member = await createMember(stack);
  await createHeldBooking(stack, member);
  const { id } = await createPaidBooking(stack, member);
  await member.api.call(bookingApi.cancelBooking, { params: { id } });
  expect(await getSavings(member)).toMatchObject({ bookingCount: 0, savedCents: 0 });
});

test('leaves out a completed visit that was refunded', async () => {
  const member = await createMember(stack);
  const agent = await createStaff(stack, 'support');
  const { id: bookingId } = await createCompletedBooking(stack, member);
  await agent.api.call(staffMemberApi.cancelBooking, {
    params: { memberId: member.id, bookingId },
    body: { reason: 'Reclamação' },
  });
  expect((await getSavings(member)).savedCents).toBe(0);
});
