import { addHours } from 'date-fns';
import { expect, test } from 'vitest';
import { createMember } from '../../../../test/support/factories/accounts';
import {
  createCompletedBooking,
  createHeldBooking,
  createInsurableOffer,
  createPaidBooking,
  startCheckout,
} from '../../../../test/support/factories/bookings';
import { runDueJobs, runJob } from '../../../../test/support/jobs';
import { setUpStack } from '../../../../test/support/setUpStack';
import { deleteAccount } from '../account/deleteAccount';
import { previewBookingClosure } from './accountClosure';
import { findVoucherBooking } from './vouchers';

const stack = await setUpStack();
const { db, clock, context, gateway } = stack;

async function runJobs(): Promise<void> {
  await runDueJobs(context);
  await runJob(context, 'anonymize_bookings');
}

function listGatewayRefunds(ref: string) {
  return [...gateway.ledger.refunds.values()].filter((refund) => refund.ref === ref);
}

test('the preview groups upcoming bookings by what deletion does to them', async () => {
  const member = await createMember(stack);
  const refunded = await createPaidBooking(stack, member);
  const kept = await createPaidBooking(stack, member, { startsAt: addHours(clock.now(), 3) });
  const dropped = await createHeldBooking(stack, member);
  await createCompletedBooking(stack, member);
  expect(await previewBookingClosure(stack, member.id)).toMatchObject({
    refunded: [{ id: refunded.id }],
    kept: [{ id: kept.id }],
    dropped: [{ id: dropped.id }],
  });
});

test('a booking that can be cancelled is refunded, and its tax record says so', async () => {
  clock.freezeAt(new Date('2040-03-05T01:00:00Z'));
  const member = await createMember(stack);
  const { payment } = await createPaidBooking(stack, member);
  clock.advanceBy({ days: 1 });
  await deleteAccount(context, member.id);
  await runJobs();
  expect(await db('tax_records').where({ payer_cpf: member.cpf })).toMatchObject([
    {
      payer_name: 'Marina Souza',
      amount_cents: 6_000,
      provider_ref: payment.providerRef,
      paid_on: '2040-03-04',
      refunded_on: '2040-03-05',
    },
  ]);
});

test('a payment stays with its booking until its refund is done', async () => {
  const member = await createMember(stack);
  const { id } = await createPaidBooking(stack, member);
  gateway.ledger.refundOutcome = 'failed';
  await deleteAccount(context, member.id);
  await runJobs();
  expect(await db('payments').where({ booking_id: id })).toMatchObject([
    { status: 'approved', payer_cpf: member.cpf },
  ]);
});

test.each([
  ['keeps the name before the visit', 2, 'Marina Souza'],
  ['loses the name once the visit has passed', 10, null],
])('a voucher inside 24 hours stays valid and %s', async (_name, hours, patient_name) => {
  const member = await createMember(stack);
  const { provider, voucherCode } = await createPaidBooking(stack, member, {
    startsAt: addHours(clock.now(), 3),
  });
  await deleteAccount(context, member.id);
  clock.advanceBy({ hours });
  await runJobs();
  expect(await findVoucherBooking(db, { providerId: provider.id, voucherCode })).toMatchObject({
    status: 'confirmed',
    member_id: null,
    patient_name,
  });
});

test('a completed visit keeps its amount and policy', async () => {
  const member = await createMember(stack);
  const { id } = await createCompletedBooking(stack, member, {
    offerId: (await createInsurableOffer(stack)).id,
    insurance: true,
  });
  await deleteAccount(context, member.id);
  expect(await db('bookings').where({ id })).toMatchObject([
    { status: 'completed', price_cents: 480_000, patient_name: null },
  ]);
  expect(await db('insurance_policies').where({ booking_id: id }).pluck('status')).toEqual(['active']);
});

test('no identifier links a tax record to the anonymous visit', async () => {
  const member = await createMember(stack);
  const { id, payment } = await createCompletedBooking(stack, member);
  await deleteAccount(context, member.id);
  const taxRecords = await db('tax_records').where({ payer_cpf: member.cpf });
  expect(taxRecords).toHaveLength(1);
  expect(JSON.stringify(taxRecords)).not.toMatch(new RegExp(`${id}|${payment.id}|${member.id}`));
  expect(JSON.stringify(await db('bookings').where({ id }))).not.toMatch(
    new RegExp(`${payment.id}|${payment.providerRef}|${member.id}`),
  );
  expect(await db('payments').where({ id: payment.id })).toEqual([]);
});

test.each([
  ['right after the deletion', 0],
  ['after the booking was anonymized and polling has stopped', 30],
])('an approval that arrives %s is refunded', async (_name, days) => {
  const member = await createMember(stack);
  const { ref } = await startCheckout(member, (await createHeldBooking(stack, member)).id);
  await deleteAccount(context, member.id);
  clock.advanceBy({ days });
  await runJobs();
  await gateway.decideCheckout(ref, { status: 'approved' });
  await runJobs();
  expect(listGatewayRefunds(ref)).toMatchObject([{ status: 'done', amountCents: 6_000 }]);
});

test('a checkout that was never paid keeps neither payer nor booking', async () => {
  const member = await createMember(stack);
  const { id } = await startCheckout(member, (await createHeldBooking(stack, member)).id);
  await deleteAccount(context, member.id);
  clock.advanceBy({ hours: 1 });
  await runJobs();
  expect(await db('payments').where({ id })).toMatchObject([
    { booking_id: null, payer_name: null, payer_cpf: null },
  ]);
});
