import { randomUUID } from 'node:crypto';
import { bookingApi, MAX_LIVE_HOLDS } from '@buriti/contracts/api/bookings';
import { addMinutes } from 'date-fns';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createDependant, createMember, deactivateMember } from '../../../../test/support/factories/accounts';
import {
  createHeldBooking,
  createInsurableOffer,
  fetchBooking,
} from '../../../../test/support/factories/bookings';
import { createOffer, createSlot } from '../../../../test/support/factories/catalogue';
import { setUpStack } from '../../../../test/support/setUpStack';
import type { OfferRow, SlotRow } from '../../db/tables/catalogue';

const POLL_OPTIONS = { timeout: 10_000 };

const stack = await setUpStack();

async function prepareRequest(offerValues: Partial<OfferRow> = {}, slotValues: Partial<SlotRow> = {}) {
  const member = await createMember(stack);
  const offer = await createOffer(stack, offerValues);
  const slot = await createSlot(stack, offer.id, slotValues);
  const body = { offerId: offer.id, slotId: slot.id };
  const getError = (changes: object = {}) =>
    member.api.callForError(bookingApi.createBooking, { body: { ...body, ...changes } });
  return { member, body, getError };
}

describe('a new booking', () => {
  test('holds its seat for 15 minutes and has no voucher', async () => {
    stack.clock.freezeAt(new Date());
    expect(await createHeldBooking(stack, await createMember(stack))).toMatchObject({
      status: 'pending_payment',
      holdExpiresAt: addMinutes(stack.clock.now(), 15).toISOString(),
      patientType: 'self',
      patientName: 'Marina Souza',
      totalCents: 6_000,
      insurance: false,
      voucherCode: null,
      policy: null,
    });
  });

  test('reads back exactly as it was returned', async () => {
    const member = await createMember(stack);
    const booking = await createHeldBooking(stack, member);
    expect(await fetchBooking(member, booking.id)).toEqual(booking);
  });

  test('is not held past the start of its slot', async () => {
    const startsAt = addMinutes(stack.clock.now(), 10);
    const booking = await createHeldBooking(stack, await createMember(stack), { startsAt });
    expect(booking.holdExpiresAt).toBe(startsAt.toISOString());
  });

  test('names a dependant as the patient', async () => {
    const member = await createMember(stack);
    const { id: dependantId } = await createDependant(stack, member.id);
    const booking = await createHeldBooking(stack, member, { dependantId });
    expect(booking).toMatchObject({ patientType: 'dependant', dependantId, patientName: 'Lia Souza' });
  });

  test('of a walk-in offer has no slot and no deadline', async () => {
    const offer = await createOffer(stack, { walk_in: true });
    const booking = await createHeldBooking(stack, await createMember(stack), { offerId: offer.id });
    expect(booking).toMatchObject({ slotId: null, startsAt: null, cancelDeadline: null });
  });

  test('keeps its price, premium and service name when the catalogue changes', async () => {
    const member = await createMember(stack);
    const offer = await createInsurableOffer(stack);
    const { id } = await createHeldBooking(stack, member, { offerId: offer.id, insurance: true });
    await stack.db('offers').where({ id: offer.id }).update({ name: 'Outro nome', member_price_cents: 1 });
    await stack.db('surgery_types').where('code', offer.surgery_type_code).update({ premium_cents: 1 });
    expect(await fetchBooking(member, id)).toMatchObject({
      serviceName: offer.name,
      priceCents: 480_000,
      insurancePremiumCents: 18_900,
      totalCents: 498_900,
    });
  });
});

describe('seats', () => {
  test('a live hold takes the last seat', async () => {
    const { body, getError } = await prepareRequest();
    await createHeldBooking(stack, await createMember(stack), body);
    expect(await getError()).toMatchObject({ status: 409, code: 'slot_full' });
  });

  test('an expired hold frees its seat before any job runs', async () => {
    stack.clock.freezeAt(new Date());
    const { member, body } = await prepareRequest();
    await createHeldBooking(stack, await createMember(stack), body);
    stack.clock.advanceBy({ minutes: 15 });
    expect((await createHeldBooking(stack, member, body)).status).toBe('pending_payment');
  });

  test('a member has at most ten live holds', async () => {
    const { member, body, getError } = await prepareRequest({}, { capacity: 20 });
    for (let count = 0; count < MAX_LIVE_HOLDS; count++) await createHeldBooking(stack, member, body);
    expect(await getError()).toMatchObject({ status: 409, code: 'hold_limit_reached' });
  });

  test.each([
    ['has started', { starts_at: new Date(0) }],
    ['was cancelled', { cancelled_at: new Date(0) }],
  ])('a slot that %s is refused', async (_name, slotValues) => {
    const { getError } = await prepareRequest({}, slotValues);
    expect(await getError()).toMatchObject({ status: 409, code: 'slot_unavailable' });
  });
});

describe('refusals', () => {
  test.each([{ active: false }, { member_price_cents: 0 }, { member_price_cents: 20_001 }])(
    'an offer with %o cannot be booked',
    async (offerValues) => {
      const { getError } = await prepareRequest(offerValues);
      expect((await getError()).code).toBe('offer_unavailable');
    },
  );

  test.each(['offerId', 'slotId', 'dependantId'])('an unknown %s is named', async (field) => {
    const { getError } = await prepareRequest();
    expect(await getError({ [field]: randomUUID() })).toMatchObject({
      status: 404,
      fields: { [field]: 'not_found' },
    });
  });

  test("another offer's slot is not found", async () => {
    const [{ getError }, other] = [await prepareRequest(), await prepareRequest()];
    expect((await getError({ slotId: other.body.slotId })).fields).toEqual({ slotId: 'not_found' });
  });

  test("another member's dependant is not found", async () => {
    const { getError } = await prepareRequest();
    const dependant = await createDependant(stack, (await createMember(stack)).id);
    expect((await getError({ dependantId: dependant.id })).fields).toEqual({ dependantId: 'not_found' });
  });

  test('a scheduled offer needs a slot', async () => {
    const { getError } = await prepareRequest();
    expect(await getError({ slotId: null })).toMatchObject({ status: 400, fields: { slotId: 'required' } });
  });

  test('a walk-in offer takes no slot', async () => {
    const { getError } = await prepareRequest({ walk_in: true });
    expect(await getError()).toMatchObject({ status: 400, fields: { slotId: 'invalid' } });
  });

  test('insurance needs a covered surgery type', async () => {
    const { getError } = await prepareRequest({ category: 'surgery', surgery_type_code: 'NOT-COVERED' });
    expect((await getError({ insurance: true })).code).toBe('insurance_unavailable');
  });

  test('insurance needs the surgery category', async () => {
    const { surgery_type_code } = await createInsurableOffer(stack);
    const { getError } = await prepareRequest({ category: 'procedure', surgery_type_code });
    expect((await getError({ insurance: true })).code).toBe('insurance_unavailable');
  });

  test('an inactive member cannot book', async () => {
    const { member, getError } = await prepareRequest();
    await deactivateMember(stack, member);
    expect(await getError()).toMatchObject({ status: 403, code: 'membership_inactive' });
  });
});

test('concurrent requests with one Idempotency-Key return the same booking', async () => {
  const { member, body } = await prepareRequest();
  const sendRequest = () =>
    member.api.call(bookingApi.createBooking, { body, headers: { 'Idempotency-Key': 'key' } });
  const [first, second] = await Promise.all([sendRequest(), sendRequest()]);
  expect(second).toEqual(first);
});

describe('the bookings event', () => {
  function recordBookingEvents(memberId: string): string[] {
    const topics: string[] = [];
    const unsubscribe = stack.context.eventHub.subscribe([`member:${memberId}`], {
      onEvent: (topic) => {
        if (topic === 'bookings') topics.push(topic);
      },
      onShutdown: () => undefined,
    });
    onTestFinished(unsubscribe);
    return topics;
  }

  test('is published for a new hold', async () => {
    const member = await createMember(stack);
    const events = recordBookingEvents(member.id);

    await createHeldBooking(stack, member);

    await expect.poll(() => events, POLL_OPTIONS).toHaveLength(1);
  });

  test('is published again by a replay, in case the first request failed after its commit', async () => {
    const { member, body } = await prepareRequest();
    const events = recordBookingEvents(member.id);
    const request = { body, headers: { 'Idempotency-Key': 'key' } };

    await member.api.call(bookingApi.createBooking, request);
    await member.api.call(bookingApi.createBooking, request);

    await expect.poll(() => events, POLL_OPTIONS).toHaveLength(2);
  });
});
