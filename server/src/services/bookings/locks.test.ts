import { MAX_LIVE_HOLDS } from '@buriti/contracts/api/bookings';
import { addDays } from 'date-fns';
import { describe, expect, test } from 'vitest';
import { installCommitGate } from '../../../../test/support/commitGate';
import { createMember, type TestMember } from '../../../../test/support/factories/accounts';
import {
  createHeldBooking,
  createPaidBooking,
  fetchBooking,
  startCheckout,
} from '../../../../test/support/factories/bookings';
import { createOffer, createSlot } from '../../../../test/support/factories/catalogue';
import { setUpStack } from '../../../../test/support/setUpStack';
import type { SlotRow } from '../../db/tables/catalogue';
import { requireFound } from '../../errors';
import { deleteAccount } from '../account/deleteAccount';
import { createPayment } from '../payments/createPayment';
import { settlePayment } from '../payments/settlePayment';
import { completeBooking } from './attendance';
import { cancelBooking } from './cancelBooking';
import { createBooking } from './createBooking';
import { rescheduleBooking } from './rescheduleBooking';
import { cancelSlots, setSlotCapacity } from './slotChanges';

const stack = await setUpStack();
const { db, clock, context } = stack;
const raceOperations = await installCommitGate(stack);

async function prepareSlot(capacity = 1) {
  const slot = await createSlot(stack, (await createOffer(stack)).id, { capacity });
  return { slot, slotId: slot.id, member: await createMember(stack), rival: await createMember(stack) };
}

function prepareHold(member: TestMember, slot: SlotRow) {
  return () =>
    createBooking(context, member.id, { offerId: slot.offer_id, slotId: slot.id, insurance: false }, null);
}

/** Pays at the gateway without a webhook, and returns the step that settles that payment. */
async function prepareSettlement(member: TestMember, bookingId: string) {
  const { id, ref } = await startCheckout(member, bookingId);
  stack.gateway.ledger.decideCheckout(ref, { status: 'approved' });
  return () => settleById(id);
}

async function settleById(id: string): Promise<void> {
  await settlePayment(context, requireFound(await db('payments').where({ id }).first()));
}

describe('while a hold on the last seat is uncommitted', () => {
  test('another hold is refused', async () => {
    const { slot, member, rival } = await prepareSlot();
    expect(await raceOperations(prepareHold(rival, slot), prepareHold(member, slot))).toEqual([
      'ok',
      'slot_full',
    ]);
  });

  test('a Retry is refused', async () => {
    const { slot, slotId, member, rival } = await prepareSlot();
    const { id: bookingId } = await createHeldBooking(stack, member, { slotId });
    clock.advanceBy({ minutes: 15 });
    const retryPayment = () =>
      createPayment(context, { memberId: member.id, bookingId, instalments: 1 }, null);
    expect(await raceOperations(prepareHold(rival, slot), retryPayment)).toEqual(['ok', 'slot_full']);
  });

  test('a late approval is refunded', async () => {
    const { slot, slotId, member, rival } = await prepareSlot();
    const { id } = await createHeldBooking(stack, member, { slotId });
    const settleApproval = await prepareSettlement(member, id);
    clock.advanceBy({ minutes: 15 });
    await raceOperations(prepareHold(rival, slot), settleApproval);
    expect(await fetchBooking(member, id)).toMatchObject({
      status: 'payment_failed',
      refunds: [{ amountCents: 6_000 }],
    });
  });

  test('a reschedule to that slot is refused', async () => {
    const { slot, slotId, member, rival } = await prepareSlot();
    const { id: bookingId } = await createPaidBooking(stack, member, {
      offerId: slot.offer_id,
      startsAt: addDays(clock.now(), 9),
    });
    const moveBooking = () => rescheduleBooking(stack, member.id, { bookingId, slotId });
    expect(await raceOperations(prepareHold(rival, slot), moveBooking)).toEqual(['ok', 'slot_full']);
  });

  test('removing the seat is refused', async () => {
    const { slot, slotId, member } = await prepareSlot();
    const removeSeat = () => db.transaction((trx) => setSlotCapacity(trx, clock, { slotId, capacity: 0 }));
    expect(await raceOperations(prepareHold(member, slot), removeSeat)).toEqual([
      'ok',
      'capacity_below_booked',
    ]);
  });

  test('cancelling the slot drops that hold too', async () => {
    const { slot, slotId, member } = await prepareSlot();
    await raceOperations(prepareHold(member, slot), () =>
      db.transaction((trx) => cancelSlots(trx, clock, [slotId])),
    );
    expect(await db('bookings').where({ slot_id: slotId }).pluck('status')).toEqual(['cancelled']);
  });

  test('deleting the account drops that hold too', async () => {
    const { slot, slotId, member } = await prepareSlot();
    await raceOperations(prepareHold(member, slot), () => deleteAccount(context, member.id));
    expect(await db('bookings').where({ slot_id: slotId })).toMatchObject([
      { status: 'cancelled', member_id: null },
    ]);
  });
});

test("concurrent holds on different slots respect the member's limit", async () => {
  const { slot, member } = await prepareSlot(MAX_LIVE_HOLDS);
  for (let count = 1; count < MAX_LIVE_HOLDS; count++) await prepareHold(member, slot)();
  const other = await prepareSlot();
  expect(await raceOperations(prepareHold(member, slot), prepareHold(member, other.slot))).toEqual([
    'ok',
    'hold_limit_reached',
  ]);
});

test('one approval settled twice at once books one seat', async () => {
  const { slotId, member } = await prepareSlot(2);
  const settleApproval = await prepareSettlement(
    member,
    (await createHeldBooking(stack, member, { slotId })).id,
  );
  expect(await raceOperations(settleApproval, settleApproval)).toEqual(['ok', 'ok']);
  expect(await db('slots').where({ id: slotId }).pluck('booked')).toEqual([1]);
});

test('of two payments approved at once, the booking keeps one and refunds the other', async () => {
  const { slotId, member } = await prepareSlot(2);
  const { id } = await createHeldBooking(stack, member, { slotId });
  const [first, second] = [await startCheckout(member, id, 1), await startCheckout(member, id, 2)];
  for (const { ref } of [first, second]) stack.gateway.ledger.decideCheckout(ref, { status: 'approved' });
  await raceOperations(
    () => settleById(first.id),
    () => settleById(second.id),
  );
  expect(await fetchBooking(member, id)).toMatchObject({
    payment: { id: first.id },
    refunds: [{ paymentId: second.id }],
  });
});

test('an approval that races with dropping the booking is refunded', async () => {
  const member = await createMember(stack);
  const { id } = await createHeldBooking(stack, member);
  const settleApproval = await prepareSettlement(member, id);
  await raceOperations(() => cancelBooking(stack, member.id, id), settleApproval);
  expect(await fetchBooking(member, id)).toMatchObject({
    status: 'cancelled',
    refunds: [{ amountCents: 6_000 }],
  });
});

test('a voucher presented twice at once is accepted once', async () => {
  const { provider, voucherCode } = await createPaidBooking(stack, await createMember(stack));
  const redeemVoucher = () =>
    db.transaction((trx) => completeBooking(trx, clock, { providerId: provider.id, voucherCode }));
  expect(await raceOperations(redeemVoucher, redeemVoucher)).toEqual(['ok', 'voucher_used']);
});

test('two cancellations at once refund once', async () => {
  const member = await createMember(stack);
  const { id } = await createPaidBooking(stack, member);
  const cancelAsMember = () => cancelBooking(stack, member.id, id);
  expect(await raceOperations(cancelAsMember, cancelAsMember)).toEqual(['ok', 'ok']);
  expect((await fetchBooking(member, id)).refunds).toHaveLength(1);
});
