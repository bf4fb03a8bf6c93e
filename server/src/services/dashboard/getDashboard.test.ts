import { accountApi } from '@buriti/contracts/api/account';
import { bookingApi } from '@buriti/contracts/api/bookings';
import { dashboardApi } from '@buriti/contracts/staff/dashboard';
import { expect, test } from 'vitest';
import { createMember } from '../../../../test/support/factories/accounts';
import {
  createCompletedBooking,
  createHeldBooking,
  createInsurableOffer,
  createPaidBooking,
} from '../../../../test/support/factories/bookings';
import { answerReferral, createReferral } from '../../../../test/support/factories/referrals';
import { createStaff } from '../../../../test/support/factories/staff';
import { sendMemberMessage, sendStaffReply } from '../../../../test/support/factories/support';
import { runDueJobs } from '../../../../test/support/jobs';
import { setUpStack } from '../../../../test/support/setUpStack';

// The tests share one database, so each uses a month of its own.
const stack = await setUpStack();

function freezeAtSaoPauloTime(localTime: string): void {
  stack.clock.freezeAt(new Date(`${localTime}-03:00`));
}

async function fetchDashboard(from: string, to = from) {
  const admin = await createStaff(stack, 'admin');
  return (await admin.api.call(dashboardApi.getDashboard, { query: { from, to } })).data;
}

async function answerSupportAfter(minutes: number): Promise<void> {
  const member = await createMember(stack);
  await sendMemberMessage(member);
  stack.clock.advanceBy({ minutes });
  await sendStaffReply(await createStaff(stack, 'support'), member);
}

test('a day without activity is listed with zeros and no waiting times', async () => {
  const figures = {
    bookingCount: 0,
    revenueCents: 0,
    savingsCents: 0,
    referralWaitSeconds: null,
    supportWaitSeconds: null,
  };
  expect((await fetchDashboard('2025-01-01', '2025-01-02')).days).toEqual([
    { date: '2025-01-01', ...figures },
    { date: '2025-01-02', ...figures },
  ]);
});

test('a day ends at midnight in São Paulo', async () => {
  freezeAtSaoPauloTime('2025-02-10T23:59:59.999');
  await createPaidBooking(stack, await createMember(stack));
  freezeAtSaoPauloTime('2025-02-11T00:00:00');
  await createPaidBooking(stack, await createMember(stack));

  const { days } = await fetchDashboard('2025-02-09', '2025-02-12');
  expect(days.map((day) => day.bookingCount)).toEqual([0, 1, 1, 0]);
});

test('an unpaid booking is not counted', async () => {
  freezeAtSaoPauloTime('2025-03-10T12:00');
  await createHeldBooking(stack, await createMember(stack));
  expect((await fetchDashboard('2025-03-10')).totals).toMatchObject({ bookingCount: 0, revenueCents: 0 });
});

test('the premium counts as revenue and does not reduce savings', async () => {
  freezeAtSaoPauloTime('2025-04-10T12:00');
  const offer = await createInsurableOffer(stack);
  await createPaidBooking(stack, await createMember(stack), { offerId: offer.id, insurance: true });
  expect((await fetchDashboard('2025-04-10')).totals).toMatchObject({
    revenueCents: 480_000 + 18_900,
    savingsCents: 1_200_000 - 480_000,
  });
});

test('a cancellation removes the booking, and its refund counts on the day it was made', async () => {
  freezeAtSaoPauloTime('2025-05-10T12:00');
  const member = await createMember(stack);
  const { id } = await createPaidBooking(stack, member);
  stack.clock.advanceBy({ days: 1 });
  await member.api.call(bookingApi.cancelBooking, { params: { id } });
  await runDueJobs(stack.context);

  expect((await fetchDashboard('2025-05-10', '2025-05-11')).days).toMatchObject([
    { bookingCount: 0, savingsCents: 0, revenueCents: 6_000 },
    { revenueCents: -6_000 },
  ]);
});

test('deleting an account does not change past figures', async () => {
  freezeAtSaoPauloTime('2025-06-10T12:00');
  const member = await createMember(stack);
  await createCompletedBooking(stack, member);
  stack.clock.advanceBy({ days: 10 });
  await member.api.call(accountApi.deleteAccount);
  await runDueJobs(stack.context);

  expect(await stack.db('tax_records').where({ paid_on: '2025-06-10' })).toHaveLength(1);
  expect((await fetchDashboard('2025-06-10')).totals).toMatchObject({
    bookingCount: 1,
    revenueCents: 6_000,
    savingsCents: 14_000,
  });
});

test('the referral wait runs from submission to answer', async () => {
  freezeAtSaoPauloTime('2025-07-10T12:00');
  const { id } = await createReferral(stack, await createMember(stack));
  stack.clock.advanceBy({ minutes: 38 });
  await answerReferral(stack, id, { status: 'unclear', note: 'Foto desfocada.' });
  expect((await fetchDashboard('2025-07-10')).totals.referralWaitSeconds).toBe(38 * 60);
});

test('the mean support wait of a period weights each answer, not each day', async () => {
  freezeAtSaoPauloTime('2025-08-10T12:00');
  await answerSupportAfter(1);
  await answerSupportAfter(1);
  freezeAtSaoPauloTime('2025-08-11T12:00');
  await answerSupportAfter(10);
  expect((await fetchDashboard('2025-08-10', '2025-08-11')).totals.supportWaitSeconds).toBe(4 * 60);
});

test.each([
  ['2025-01-02', '2025-01-01', 'invalid_range'],
  ['2025-01-01', '2026-01-02', 'too_big'],
])('the period %s to %s is refused as %s', async (from, to, expectedCode) => {
  const admin = await createStaff(stack, 'admin');
  const error = await admin.api.callForError(dashboardApi.getDashboard, { query: { from, to } });
  expect(error.fields).toEqual({ to: expectedCode });
});
