import { bookingApi, type BookingScope } from '@buriti/contracts/api/bookings';
import { addDays, addHours } from 'date-fns';
import { expect, test } from 'vitest';
import { createMember, type TestMember } from '../../../../test/support/factories/accounts';
import {
  createCompletedBooking,
  createHeldBooking,
  createPaidBooking,
  fetchBooking,
} from '../../../../test/support/factories/bookings';
import { createOffer, createProvider, createSlot } from '../../../../test/support/factories/catalogue';
import { setUpStack } from '../../../../test/support/setUpStack';

const stack = await setUpStack();

async function listIds(member: TestMember, scope: BookingScope, cursor?: string): Promise<string[]> {
  const { data, nextCursor } = await member.api.call(bookingApi.listBookings, { query: { scope, cursor } });
  return [...data.map(({ id }) => id), ...(nextCursor ? await listIds(member, scope, nextCursor) : [])];
}

test('upcoming bookings are listed soonest first, with walk-ins last', async () => {
  const member = await createMember(stack);
  const walkIn = await createHeldBooking(stack, member, {
    offerId: (await createOffer(stack, { walk_in: true })).id,
  });
  const later = await createHeldBooking(stack, member, { startsAt: addDays(stack.clock.now(), 9) });
  const sooner = await createPaidBooking(stack, member, { startsAt: addDays(stack.clock.now(), 2) });
  expect(await listIds(member, 'upcoming')).toEqual([sooner.id, later.id, walkIn.id]);
});

test('completed and cancelled bookings are past, newest first', async () => {
  const member = await createMember(stack);
  const completed = await createCompletedBooking(stack, member);
  const dropped = await createHeldBooking(stack, member);
  await createHeldBooking(stack, member);
  await member.api.call(bookingApi.cancelBooking, { params: { id: dropped.id } });
  expect(await listIds(member, 'past')).toEqual([dropped.id, completed.id]);
});

test.each([
  [5, 'upcoming'],
  [6, 'past'],
] as const)('%i hours after its start, an unused voucher is %s', async (hours, scope) => {
  const member = await createMember(stack);
  const startsAt = addDays(stack.clock.now(), 1);
  const { id } = await createPaidBooking(stack, member, { startsAt });
  stack.clock.freezeAt(addHours(startsAt, hours));
  expect(await listIds(member, scope)).toEqual([id]);
});

test.each(['all', 'upcoming'] as const)(
  'paging through %s bookings with tied times returns each once',
  async (scope) => {
    stack.clock.freezeAt(new Date());
    const member = await createMember(stack);
    const slot = await createSlot(stack, (await createOffer(stack)).id, { capacity: 9 });
    const ids: string[] = [];
    while (ids.length < 27) {
      ids.push((await createHeldBooking(stack, member, { slotId: slot.id })).id);
      if (ids.length % 9 === 0) stack.clock.advanceBy({ minutes: 15 });
    }
    expect((await listIds(member, scope)).sort()).toEqual(ids.sort());
  },
);

test('an expired hold reads as failed before any job runs', async () => {
  const member = await createMember(stack);
  const { id } = await createHeldBooking(stack, member);
  stack.clock.advanceBy({ minutes: 15 });
  expect(await fetchBooking(member, id)).toMatchObject({
    status: 'payment_failed',
    failureReason: 'hold_expired',
    holdExpiresAt: null,
  });
});

test("the visit and its deadline carry the provider's offset", async () => {
  stack.clock.freezeAt(new Date('2040-03-01T12:00:00Z'));
  const provider = await createProvider(stack, { time_zone: 'America/Manaus' });
  const offer = await createOffer(stack, { provider_id: provider.id });
  const booking = await createHeldBooking(stack, await createMember(stack), {
    offerId: offer.id,
    startsAt: new Date('2040-03-05T13:30:00Z'),
  });
  expect(booking).toMatchObject({
    startsAt: '2040-03-05T09:30:00-04:00',
    cancelDeadline: '2040-03-04T09:30:00-04:00',
  });
});

test('telemedicine joining instructions appear only once paid', async () => {
  const member = await createMember(stack);
  const provider = await createProvider(stack, { joining_instructions: 'Entre na sala 7.' });
  const { id: offerId } = await createOffer(stack, {
    category: 'telemedicine',
    provider_id: provider.id,
    walk_in: true,
  });
  expect((await createHeldBooking(stack, member, { offerId })).joiningInstructions).toBeNull();
  expect((await createPaidBooking(stack, member, { offerId })).joiningInstructions).toBe('Entre na sala 7.');
});

test.each(['getBooking', 'cancelBooking', 'getReceipt'] as const)(
  "%s does not find another member's booking",
  async (name) => {
    const { id } = await createPaidBooking(stack, await createMember(stack));
    const { api } = await createMember(stack);
    expect((await api.callForError(bookingApi[name], { params: { id } })).status).toBe(404);
  },
);
