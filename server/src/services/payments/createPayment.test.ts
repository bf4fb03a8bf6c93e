import { paymentApi } from '@buriti/contracts/api/payments';
import { addMinutes } from 'date-fns';
import { afterEach, describe, expect, test, vi } from 'vitest';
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
afterEach(() => {
  vi.restoreAllMocks();
  delete gateway.provider.limits;
});

async function prepareBooking() {
  const member = await createMember(stack);
  const offer = await createInsurableOffer(stack);
  const { id: slotId } = await createSlot(stack, offer.id);
  const { id, holdExpiresAt } = await createHeldBooking(stack, member, { slotId, insurance: true });
  const getError = (instalments = 1) =>
    member.api.callForError(paymentApi.createPayment, { params: { id }, body: { instalments } });
  return { member, offer, slotId, id, holdExpiresAt, getError };
}

describe('the order', () => {
  test('has the exact total, premium included, and nothing about the service', async () => {
    clock.freezeAt(new Date());
    const { member, id } = await prepareBooking();
    const createCheckout = vi.spyOn(gateway.provider, 'createCheckout');
    const payment = await startCheckout(member, id, 7);
    expect(createCheckout).toHaveBeenCalledExactlyOnceWith({
      paymentId: payment.id,
      amountCents: 498_900,
      instalments: 7,
      expiresAt: addMinutes(clock.now(), 15),
      returnUrl: `${stack.url}/payments/return`,
    });
  });

  test.each([0, 37, 1.5])('cannot have %d instalments', async (instalments) => {
    const { getError } = await prepareBooking();
    expect((await getError(instalments)).fields).toHaveProperty('instalments');
  });

  test("respects the vendor's instalment limits", async () => {
    const { getError } = await prepareBooking();
    gateway.provider.limits = { maxInstalments: 12, minInstalmentCents: 500 };
    expect((await getError(13)).fields).toEqual({ instalments: 'too_big' });
  });
});

describe('while the hold is live', () => {
  test('the same instalments resume the same checkout', async () => {
    const { member, id } = await prepareBooking();
    const first = await startCheckout(member, id, 6);
    expect(await startCheckout(member, id, 6)).toEqual(first);
  });

  test('other instalments replace the checkout without extending the hold', async () => {
    const { member, id, holdExpiresAt } = await prepareBooking();
    await startCheckout(member, id, 6);
    clock.advanceBy({ minutes: 10 });
    const second = await startCheckout(member, id, 12);
    expect(await fetchBooking(member, id)).toMatchObject({
      holdExpiresAt,
      payment: { id: second.id, instalments: 12 },
    });
  });

  test('a price change does not apply', async () => {
    const { member, id, offer } = await prepareBooking();
    await db('offers').where({ id: offer.id }).increment('member_price_cents', 100);
    expect((await startCheckout(member, id)).amountCents).toBe(498_900);
  });
});

describe('Retry', () => {
  test('takes a new hold and a new payment, even if the webhook of the decline was lost', async () => {
    const { member, id } = await prepareBooking();
    const first = await startCheckout(member, id);
    gateway.ledger.decideCheckout(first.ref, { status: 'declined' });
    clock.freezeAt(addMinutes(clock.now(), 5));
    expect((await startCheckout(member, id)).id).not.toBe(first.id);
    expect(await fetchBooking(member, id)).toMatchObject({
      status: 'pending_payment',
      failureReason: null,
      holdExpiresAt: addMinutes(clock.now(), 15).toISOString(),
    });
  });

  test('charges nothing if the seat has gone', async () => {
    const { id, slotId, getError } = await prepareBooking();
    clock.advanceBy({ minutes: 15 });
    await createHeldBooking(stack, await createMember(stack), { slotId });
    expect(await getError()).toMatchObject({ status: 409, code: 'slot_full' });
    expect(await db('payments').where({ booking_id: id })).toEqual([]);
  });

  test.each([
    [{ member_price_cents: 470_000 }, 'price_changed'],
    [{ active: false }, 'offer_unavailable'],
  ])('after the offer changed to %o responds %s', async (changes, code) => {
    const { offer, getError } = await prepareBooking();
    clock.advanceBy({ minutes: 15 });
    await db('offers').where({ id: offer.id }).update(changes);
    expect(await getError()).toMatchObject({ status: 409, code });
  });

  test('treats a changed premium as a changed price', async () => {
    const { offer, getError } = await prepareBooking();
    clock.advanceBy({ minutes: 15 });
    await db('surgery_types').where('code', offer.surgery_type_code).update({ premium_cents: 20_000 });
    expect((await getError()).code).toBe('price_changed');
  });

  test('is refused if an earlier checkout was paid without a webhook', async () => {
    const { member, id, getError } = await prepareBooking();
    gateway.ledger.decideCheckout((await startCheckout(member, id)).ref, { status: 'approved' });
    expect((await getError(2)).code).toBe('already_paid');
  });

  test('is refused for a dropped booking', async () => {
    const { member, id, getError } = await prepareBooking();
    await cancelBooking(stack, member.id, id);
    expect((await getError()).code).toBe('invalid_state');
  });

  test('is not triggered by a replayed Idempotency-Key', async () => {
    const { member, id } = await prepareBooking();
    const request = { params: { id }, body: { instalments: 1 }, headers: { 'Idempotency-Key': 'key' } };
    const first = await member.api.call(paymentApi.createPayment, request);
    clock.advanceBy({ minutes: 15 });
    expect(await member.api.call(paymentApi.createPayment, request)).toEqual(first);
  });
});

describe('a faulty gateway', () => {
  test.each(['down', 'hanging'] as const)(
    'that is %s gives 503, and the next call resumes the payment',
    async (availability) => {
      const { member, id, getError } = await prepareBooking();
      gateway.setAvailability(availability);
      expect(await getError()).toMatchObject({ status: 503, code: 'gateway_unavailable' });
      gateway.setAvailability('up');
      const { ref } = await startCheckout(member, id);
      expect(await db('payments').where({ booking_id: id }).pluck('provider_ref')).toEqual([ref]);
    },
  );

  test('that returns no form URL gives 503', async () => {
    const { getError } = await prepareBooking();
    vi.spyOn(gateway.provider, 'createCheckout').mockResolvedValue({ ref: 'ref', url: '' });
    expect((await getError()).code).toBe('gateway_unavailable');
  });

  test('that creates a second checkout for one payment does not get its URL shown', async () => {
    const { member, id, getError } = await prepareBooking();
    await startCheckout(member, id);
    vi.spyOn(gateway.provider, 'createCheckout').mockResolvedValue({
      ref: 'other',
      url: 'https://gateway.example/other',
    });
    expect((await getError()).code).toBe('gateway_unavailable');
  });
});
