import { paymentApi } from '@buriti/contracts/api/payments';
import type { Duration } from 'date-fns';
import { expect, test, vi } from 'vitest';
import { createMember, generateEmail } from '../../../../test/support/factories/accounts';
import { createPaidBooking, fetchBooking } from '../../../../test/support/factories/bookings';
import { runDueJobs } from '../../../../test/support/jobs';
import { listMessagesTo } from '../../../../test/support/mail';
import { setUpStack } from '../../../../test/support/setUpStack';
import { requireFound } from '../../errors';
import { cancelBooking } from '../bookings/cancelBooking';
import { processRefund } from './processRefund';
import { retryRefund } from './retryRefund';

const stack = await setUpStack();
const { ledger, provider } = stack.gateway;

async function prepareRefund() {
  const email = generateEmail();
  const member = await createMember(stack, { personal_email: email, language: 'en' });
  const { id, payment } = await createPaidBooking(stack, member);
  await cancelBooking(stack, member.id, id);
  const getBooking = () => fetchBooking(member, id);
  const refundId = requireFound((await getBooking()).refunds[0]).id;
  return {
    member,
    email,
    refundId,
    getBooking,
    listGatewayRefunds: () => [...ledger.refunds.values()].filter(({ ref }) => ref === payment.providerRef),
    retryAsFinance: () => stack.db.transaction((trx) => retryRefund(trx, stack.clock, refundId)),
  };
}

async function runJobsAfter(duration: Duration = {}): Promise<void> {
  stack.clock.advanceBy(duration);
  expect(await runDueJobs(stack.context)).toEqual([]);
}

test('the payment reads refunded only once the refund is done', async () => {
  const { member } = await prepareRefund();
  const listHistory = async () => (await member.api.call(paymentApi.listPayments)).data;
  ledger.refundOutcome = 'pending';
  await runJobsAfter();
  expect(await listHistory()).toMatchObject([{ status: 'approved', refundStatus: 'pending' }]);
  ledger.refundOutcome = 'done';
  await runJobsAfter({ hours: 1 });
  expect(await listHistory()).toMatchObject([{ status: 'refunded', refundStatus: 'done' }]);
});

test('a refund whose response was lost is requested again under the same id', async () => {
  const { refundId, getBooking, listGatewayRefunds } = await prepareRefund();
  vi.spyOn(provider, 'refund').mockImplementationOnce((order) => {
    ledger.requestRefund(order);
    return Promise.reject(new Error('Connection reset'));
  });
  await runJobsAfter();
  await runJobsAfter({ hours: 1 });
  expect(listGatewayRefunds()).toMatchObject([{ refundId, status: 'done' }]);
  expect((await getBooking()).payment?.status).toBe('refunded');
});

test('a job that runs twice at once notifies the member once', async () => {
  const { email, refundId } = await prepareRefund();
  await Promise.all([processRefund(stack.context, { refundId }), processRefund(stack.context, { refundId })]);
  await runJobsAfter();
  expect(listMessagesTo(stack.inbox, email).map(({ subject }) => subject)).toEqual([
    'Booking confirmed',
    'Booking cancelled',
    'Refund completed',
  ]);
});

test('a failed refund waits for finance', async () => {
  const { getBooking } = await prepareRefund();
  ledger.refundOutcome = 'failed';
  await runJobsAfter();
  ledger.refundOutcome = 'done';
  await runJobsAfter({ days: 1 });
  expect(await getBooking()).toMatchObject({
    payment: { status: 'approved' },
    refunds: [{ status: 'failed' }],
  });
});

test("finance's retry takes a new id", async () => {
  const { member, refundId, listGatewayRefunds, retryAsFinance } = await prepareRefund();
  ledger.refundOutcome = 'failed';
  await runJobsAfter();
  ledger.refundOutcome = 'done';
  const retry = await retryAsFinance();
  await runJobsAfter();
  expect(listGatewayRefunds()).toMatchObject([
    { refundId, status: 'failed' },
    { refundId: retry.id, status: 'done' },
  ]);
  expect((await member.api.call(paymentApi.listPayments)).data).toMatchObject([{ refundStatus: 'done' }]);
});

test('a failed refund can be retried only once', async () => {
  const { retryAsFinance } = await prepareRefund();
  ledger.refundOutcome = 'failed';
  await runJobsAfter();
  await retryAsFinance();
  await expect(retryAsFinance()).rejects.toMatchObject({ code: 'invalid_state' });
});

test('a pending refund cannot be retried', async () => {
  await expect((await prepareRefund()).retryAsFinance()).rejects.toMatchObject({ code: 'invalid_state' });
});
