import { paymentApi } from '@buriti/contracts/api/payments';
import type { Duration } from 'date-fns';
import { expect, test } from 'vitest';
import { createMember } from '../../../../test/support/factories/accounts';
import { createHeldBooking, fetchBooking, startCheckout } from '../../../../test/support/factories/bookings';
import { runDueJobs, runJob } from '../../../../test/support/jobs';
import { setUpStack } from '../../../../test/support/setUpStack';

const stack = await setUpStack();
const { db, gateway } = stack;

async function prepareCheckout() {
  const member = await createMember(stack);
  const { id } = await createHeldBooking(stack, member);
  const { id: paymentId, ref } = await startCheckout(member, id);
  return { member, id, paymentId, ref, getBooking: () => fetchBooking(member, id) };
}

async function runJobsAfter(duration: Duration): Promise<void> {
  stack.clock.advanceBy(duration);
  await runJob(stack.context, 'end_expired_holds');
  expect(await runDueJobs(stack.context)).toEqual([]);
}

test('a job settles a payment whose webhook was lost', async () => {
  const { ref, getBooking } = await prepareCheckout();
  await runJobsAfter({ minutes: 5 });
  gateway.ledger.decideCheckout(ref, { status: 'approved' });
  await runJobsAfter({ seconds: 30 });
  expect((await getBooking()).status).toBe('confirmed');
});

test('a job recovers a checkout whose reference was lost in a crash', async () => {
  const { paymentId, ref, getBooking } = await prepareCheckout();
  await db('payments').where({ id: paymentId }).update({ provider_ref: null });
  gateway.ledger.decideCheckout(ref, { status: 'approved' });
  await runJobsAfter({ seconds: 30 });
  expect(await getBooking()).toMatchObject({ status: 'confirmed', payment: { providerRef: ref } });
});

test('the end of a hold is stored, and its checkout closed', async () => {
  const { id, ref } = await prepareCheckout();
  await runJobsAfter({ minutes: 15 });
  expect(await db('bookings').where({ id })).toMatchObject([
    { status: 'payment_failed', failure_reason: 'hold_expired' },
  ]);
  expect(gateway.ledger.getCheckout(ref).isClosed).toBe(true);
});

test('a checkout that nobody paid stops counting as pending', async () => {
  const { paymentId } = await prepareCheckout();
  await runJobsAfter({ minutes: 45 });
  expect(await db('payments').where({ id: paymentId })).toMatchObject([
    { status: 'declined', abandoned: true },
  ]);
});

test.each([15, 45])(
  'after %i minutes, a checkout that nobody paid is not in the payment history',
  async (minutes) => {
    const { member } = await prepareCheckout();
    await runJobsAfter({ minutes });
    expect((await member.api.call(paymentApi.listPayments)).data).toEqual([]);
  },
);

test('an abandoned checkout that is approved days later without a webhook is refunded', async () => {
  const { ref, getBooking } = await prepareCheckout();
  await runJobsAfter({ days: 6 });
  gateway.ledger.decideCheckout(ref, { status: 'approved' });
  await runJobsAfter({ days: 1 });
  expect((await getBooking()).payment?.status).toBe('refunded');
});

test('polling outlasts a gateway outage of any length', async () => {
  const { ref, getBooking } = await prepareCheckout();
  gateway.ledger.decideCheckout(ref, { status: 'approved' });
  gateway.setAvailability('down');
  await runJobsAfter({ days: 20 });
  expect((await getBooking()).payment?.status).toBe('pending');
  gateway.setAvailability('up');
  await runJobsAfter({ days: 1 });
  expect((await getBooking()).payment?.status).toBe('refunded');
});

test('polling stops a week after the checkout expired', async () => {
  const { paymentId } = await prepareCheckout();
  const listJobs = () => db('graphile_worker.jobs').whereLike('key', `%${paymentId}`);
  await runJobsAfter({ days: 6 });
  expect(await listJobs()).toHaveLength(1);
  await runJobsAfter({ days: 2 });
  expect(await listJobs()).toHaveLength(0);
});
