import { bookingApi } from '@buriti/contracts/api/bookings';
import { staffMemberApi } from '@buriti/contracts/staff/members';
import { financeApi, REPORT_NAMES } from '@buriti/contracts/staff/finance';
import { readSheet } from 'read-excel-file/node';
import { beforeEach, expect, test } from 'vitest';
import { createMember } from '../../../../test/support/factories/accounts';
import {
  createCompletedBooking,
  createHeldBooking,
  createInsurableOffer,
  createPaidBooking,
  startCheckout,
} from '../../../../test/support/factories/bookings';
import { createStaff, type TestStaff } from '../../../../test/support/factories/staff';
import { runDueJobs } from '../../../../test/support/jobs';
import { setUpStack } from '../../../../test/support/setUpStack';

const stack = await setUpStack();
let year = 2100;
let query: { from: string; to: string };
let finance: TestStaff;

// Each test has a day of its own. At 23:30 in Brasília, it is already the next day in UTC.
beforeEach(async () => {
  const date = `${++year}-03-10`;
  query = { from: date, to: date };
  stack.clock.freezeAt(new Date(`${date}T23:30:00-03:00`));
  finance = await createStaff(stack, 'finance');
});

async function createFailedRefund() {
  const member = await createMember(stack);
  const { id } = await createPaidBooking(stack, member);
  stack.gateway.ledger.refundOutcome = 'failed';
  await member.api.call(bookingApi.cancelBooking, { params: { id } });
  await runDueJobs(stack.context);
  stack.gateway.ledger.refundOutcome = 'done';
  return String((await finance.api.call(financeApi.listRefunds, { query })).data[0]?.id);
}

test('a payment belongs to its day in Brasília', async () => {
  await createPaidBooking(stack, await createMember(stack), { instalments: 6 });
  const { data } = await finance.api.call(financeApi.listPayments, { query });
  expect(data).toMatchObject([
    { payerName: 'Marina Souza', amountCents: 6_000, instalments: 6, flagged: false },
  ]);
  expect((await finance.api.call(financeApi.getSummary, { query })).data.receivedCents).toBe(6_000);
});

test('the payment list does not reveal the service or the provider', async () => {
  await createPaidBooking(stack, await createMember(stack));
  expect(JSON.stringify(await finance.api.call(financeApi.listPayments, { query }))).not.toMatch(
    /cardio|Aroeira/,
  );
});

test('a differing amount is flagged in every period', async () => {
  const member = await createMember(stack);
  const { ref } = await startCheckout(member, (await createHeldBooking(stack, member)).id);
  await stack.gateway.decideCheckout(ref, { status: 'approved', amountCents: 6_300 });
  const { data } = await finance.api.call(financeApi.listPayments, {
    query: { from: '2020-01-01', to: '2020-01-01', scope: 'flagged' },
  });
  expect(data).toMatchObject([{ requestedAmountCents: 6_000, amountCents: 6_300 }]);
});

test('retrying a failed refund completes it under a new id', async () => {
  const id = await createFailedRefund();
  await finance.api.call(financeApi.retryRefund, { params: { id } });
  await runDueJobs(stack.context);
  const { data } = await finance.api.call(financeApi.getSummary, { query });
  expect(data).toMatchObject({ refundedCents: 6_000, stuckRefundCount: 0 });
});

test('a failed refund is listed as stuck', async () => {
  const id = await createFailedRefund();
  const { data } = await finance.api.call(financeApi.listRefunds, { query: { ...query, scope: 'flagged' } });
  expect(data).toMatchObject([{ id, status: 'failed', retried: false }]);
});

test('a policy is listed with its premium', async () => {
  const offerId = (await createInsurableOffer(stack)).id;
  const booking = await createPaidBooking(stack, await createMember(stack), { offerId, insurance: true });
  const { data } = await finance.api.call(financeApi.listPolicies, { query });
  expect(data).toMatchObject([{ premiumCents: booking.insurancePremiumCents, status: 'active' }]);
});

test('provider totals count completed visits only, and show what was refunded of them', async () => {
  const member = await createMember(stack);
  await createPaidBooking(stack, member);
  const booking = await createCompletedBooking(stack, member);
  await (
    await createStaff(stack, 'support')
  ).api.call(staffMemberApi.cancelBooking, {
    params: { memberId: member.id, bookingId: booking.id },
    body: { reason: 'Atendimento incompleto' },
  });
  const { data } = await finance.api.call(financeApi.listProviderTotals, { query });
  expect(data).toMatchObject([
    { id: booking.provider.id, visitCount: 1, totalCents: 6_000, refundedCents: 6_000 },
  ]);
});

test('an export keeps a formula-like name and a leading zero as text', async () => {
  await createPaidBooking(stack, await createMember(stack, { name: '=1+1', cpf: '01234567890' }));
  const response = await finance.api.sendRequest(financeApi.exportReport, {
    params: { report: 'payments' },
    query,
  });
  const [, row] = await readSheet(Buffer.from(await response.arrayBuffer()));
  expect(row?.slice(1, 6)).toEqual(['=1+1', '012.345.678-90', expect.any(String), 60, 1]);
});

test.each(REPORT_NAMES)('an empty %s report exports its header', async (report) => {
  const response = await finance.api.sendRequest(financeApi.exportReport, { params: { report }, query });
  expect(await readSheet(Buffer.from(await response.arrayBuffer()))).toHaveLength(1);
});
