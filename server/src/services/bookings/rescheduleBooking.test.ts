import { bookingApi } from '@buriti/contracts/api/bookings';
import { addDays, addHours } from 'date-fns';
import { expect, test } from 'vitest';
import { createMember } from '../../../../test/support/factories/accounts';
import {
  createHeldBooking,
  createInsurableOffer,
  createPaidBooking,
  fetchBooking,
} from '../../../../test/support/factories/bookings';
import { createOffer, createSlot } from '../../../../test/support/factories/catalogue';
import { setUpStack } from '../../../../test/support/setUpStack';
import type { SlotRow } from '../../db/tables/catalogue';

const stack = await setUpStack();

async function prepareReschedule(slotValues: Partial<SlotRow> = {}) {
  const member = await createMember(stack);
  const offer = await createInsurableOffer(stack);
  const booking = await createPaidBooking(stack, member, { offerId: offer.id, insurance: true });
  const slot = await createSlot(stack, offer.id, { starts_at: addDays(stack.clock.now(), 9), ...slotValues });
  const request = { params: { id: booking.id }, body: { slotId: slot.id } };
  return {
    member,
    booking,
    slot,
    sendRequest: async () => (await member.api.call(bookingApi.rescheduleBooking, request)).data,
    getErrorCode: async () => (await member.api.callForError(bookingApi.rescheduleBooking, request)).code,
  };
}

test('rescheduling keeps the payment, voucher and policy', async () => {
  const { booking, slot, sendRequest } = await prepareReschedule();
  const { payment, voucherCode, policy } = booking;
  expect(await sendRequest()).toMatchObject({
    slotId: slot.id,
    status: 'confirmed',
    payment,
    voucherCode,
    policy,
  });
});

test('rescheduling moves the seat', async () => {
  const { booking, sendRequest } = await prepareReschedule();
  await sendRequest();
  expect(
    await stack.db('slots').where({ offer_id: booking.offerId }).orderBy('starts_at').pluck('booked'),
  ).toEqual([0, 1]);
});

test('the old seat stays if the new one has gone', async () => {
  const { member, booking, slot, getErrorCode } = await prepareReschedule();
  await createHeldBooking(stack, await createMember(stack), { slotId: slot.id });
  expect(await getErrorCode()).toBe('slot_full');
  expect(await fetchBooking(member, booking.id)).toEqual(booking);
});

test('a repeated request succeeds, even for a slot inside 24 hours', async () => {
  const { sendRequest } = await prepareReschedule({ starts_at: addHours(stack.clock.now(), 3) });
  const rescheduled = await sendRequest();
  expect(await sendRequest()).toEqual(rescheduled);
});

test('rescheduling closes 24 hours before the visit', async () => {
  const { getErrorCode } = await prepareReschedule();
  stack.clock.advanceBy({ days: 4, hours: 3 });
  expect(await getErrorCode()).toBe('cancel_window_closed');
});

test("another offer's slot is not found", async () => {
  const { getErrorCode } = await prepareReschedule({ offer_id: (await createOffer(stack)).id });
  expect(await getErrorCode()).toBe('not_found');
});

test('a cancelled slot is refused', async () => {
  const { getErrorCode } = await prepareReschedule({ cancelled_at: stack.clock.now() });
  expect(await getErrorCode()).toBe('slot_unavailable');
});

test('an inactive offer gives no new seat', async () => {
  const { booking, getErrorCode } = await prepareReschedule();
  await stack.db('offers').where({ id: booking.offerId }).update({ active: false });
  expect(await getErrorCode()).toBe('offer_unavailable');
});

test('a cancelled booking cannot be rescheduled', async () => {
  const { member, booking, getErrorCode } = await prepareReschedule();
  await member.api.call(bookingApi.cancelBooking, { params: { id: booking.id } });
  expect(await getErrorCode()).toBe('invalid_state');
});
