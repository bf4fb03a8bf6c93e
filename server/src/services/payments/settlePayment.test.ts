import { paymentApi } from '@buriti/contracts/api/payments';
import { describe, expect, test } from 'vitest';
import { createMember } from '../../../../test/support/factories/accounts';
import {
  createHeldBooking,
  createInsurableOffer,
  fetchBooking,
  startCheckout,
} from '../../../../test/support/factories/bookings';
import { createSlot } from '../../../../test/support/factories/catalogue';
import { setUpStack } from '../../../../test/support/setUpStack';
import { cancelBooking } from '../bookings/cancelBooking';

const stack = await setUpStack();
const { db, clock, gateway } = stack;
const FULL_REFUND = [{ amountCents: 498_900 }];

async function prepareCheckout() {
  const member = await createMember(stack);
  const { id: slotId } = await createSlot(stack, (await createInsurableOffer(stack)).id);
  const { id } = await createHeldBooking(stack, member, { slotId, insurance: true });
  const { ref } = await startCheckout(member, id, 6);
  return {
    member,
    id,
    slotId,
    ref,
    getBooking: () => fetchBooking(member, id),
    getPayment: async () => (await member.api.call(paymentApi.getPayment, { params: { id } })).data,
  };
}

describe('an approval', () => {
  test('confirms the booking and issues its policy', async () => {
    const { ref, getBooking } = await prepareCheckout();
    await gateway.decideCheckout(ref, { status: 'approved' });
    expect(await getBooking()).toMatchObject({
      status: 'confirmed',
      holdExpiresAt: null,
      payment: { status: 'approved', amountCents: 498_900, instalments: 6 },
      policy: { status: 'active', coverageCents: 15_000_000 },
    });
  });

  test('books one seat however often its webhook is repeated', async () => {
    const { ref, slotId } = await prepareCheckout();
    await gateway.decideCheckout(ref, { status: 'approved' });
    expect(await gateway.webhooks.deliver(ref)).toBe(200);
    expect(await db('slots').where({ id: slotId }).pluck('booked')).toEqual([1]);
  });

  test('is found by the status call before its webhook arrives', async () => {
    const { ref, getPayment } = await prepareCheckout();
    gateway.webhooks.mode = 'drop';
    await gateway.decideCheckout(ref, { status: 'approved' });
    expect(await getPayment()).toMatchObject({ status: 'approved', refundStatus: null });
  });

  test('records what the gateway confirmed beside what was requested', async () => {
    const { ref } = await prepareCheckout();
    await gateway.decideCheckout(ref, { status: 'approved', amountCents: 500_000, instalments: 5 });
    expect(await db('payments').where({ provider_ref: ref })).toMatchObject([
      { amount_cents: 500_000, instalments: 5, requested_amount_cents: 498_900, requested_instalments: 6 },
    ]);
  });

  test('with a fractional amount is not recorded', async () => {
    const { ref, getBooking } = await prepareCheckout();
    await gateway.decideCheckout(ref, { status: 'approved', amountCents: 4989.5 });
    expect((await getBooking()).status).toBe('pending_payment');
  });

  test('of a second checkout is refunded', async () => {
    const { member, id, ref, getBooking } = await prepareCheckout();
    const second = await startCheckout(member, id, 2);
    await gateway.decideCheckout(ref, { status: 'approved' });
    await gateway.decideCheckout(second.ref, { status: 'approved' });
    expect(await getBooking()).toMatchObject({
      status: 'confirmed',
      payment: { providerRef: ref },
      refunds: [{ paymentId: second.id }],
    });
  });
});

describe('a decline', () => {
  test('fails the booking with its reason and issues no policy', async () => {
    const { ref, getBooking } = await prepareCheckout();
    await gateway.decideCheckout(ref, { status: 'declined', declineReason: 'Saldo insuficiente' });
    expect(await getBooking()).toMatchObject({
      status: 'payment_failed',
      failureReason: 'declined',
      payment: { declineReason: 'Saldo insuficiente' },
      policy: null,
    });
  });

  test('frees the seat', async () => {
    const { ref, slotId } = await prepareCheckout();
    await gateway.decideCheckout(ref, { status: 'declined' });
    expect((await createHeldBooking(stack, await createMember(stack), { slotId })).status).toBe(
      'pending_payment',
    );
  });

  test('of a replaced checkout leaves the hold', async () => {
    const { member, id, ref, getBooking } = await prepareCheckout();
    await startCheckout(member, id, 2);
    await gateway.decideCheckout(ref, { status: 'declined' });
    expect((await getBooking()).status).toBe('pending_payment');
  });

  test('can be followed by an approval', async () => {
    const { ref, getBooking } = await prepareCheckout();
    await gateway.decideCheckout(ref, { status: 'declined', declineReason: 'Saldo insuficiente' });
    await gateway.decideCheckout(ref, { status: 'approved' });
    expect(await getBooking()).toMatchObject({ status: 'confirmed', payment: { declineReason: null } });
  });
});

describe('a late approval', () => {
  test('confirms the booking if its seat is still free', async () => {
    const { ref, getBooking } = await prepareCheckout();
    gateway.webhooks.mode = 'hold';
    await gateway.decideCheckout(ref, { status: 'approved' });
    clock.advanceBy({ hours: 1 });
    await gateway.webhooks.releaseHeld();
    expect(await getBooking()).toMatchObject({ status: 'confirmed', refunds: [] });
  });

  test('is refunded if the seat has gone', async () => {
    const { ref, slotId, getBooking } = await prepareCheckout();
    clock.advanceBy({ hours: 1 });
    await createHeldBooking(stack, await createMember(stack), { slotId });
    await gateway.decideCheckout(ref, { status: 'approved' });
    expect(await getBooking()).toMatchObject({
      status: 'payment_failed',
      policy: null,
      refunds: FULL_REFUND,
    });
  });

  test('is refunded if the slot has started', async () => {
    const { ref, getPayment } = await prepareCheckout();
    clock.advanceBy({ days: 6 });
    await gateway.decideCheckout(ref, { status: 'approved' });
    expect(await getPayment()).toMatchObject({ status: 'approved', refundStatus: 'pending' });
  });

  test('is refunded if the booking was dropped', async () => {
    const { member, id, ref, getBooking } = await prepareCheckout();
    await cancelBooking(stack, member.id, id);
    await gateway.decideCheckout(ref, { status: 'approved' });
    expect(await getBooking()).toMatchObject({ status: 'cancelled', refunds: FULL_REFUND });
  });
});

describe('a webhook', () => {
  test('without a signature is acknowledged and ignored', async () => {
    const { ref, getBooking } = await prepareCheckout();
    gateway.ledger.decideCheckout(ref, { status: 'approved' });
    const response = await stack.api.sendRequest(paymentApi.receiveWebhook, {
      body: { ref, status: 'approved' },
    });
    expect(response.status).toBe(200);
    expect((await getBooking()).status).toBe('pending_payment');
  });

  test('without a body is acknowledged', async () => {
    expect((await stack.api.sendRequest(paymentApi.receiveWebhook)).status).toBe(200);
  });

  test('for an unknown checkout is acknowledged', async () => {
    expect(await gateway.webhooks.deliver('chk_unknown')).toBe(200);
  });

  test('is acknowledged while the gateway is down', async () => {
    const { ref } = await prepareCheckout();
    gateway.setAvailability('down');
    expect(await gateway.webhooks.deliver(ref)).toBe(200);
  });
});
