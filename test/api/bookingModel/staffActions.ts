import type { DatabaseContext } from '@buriti/server/context';
import { completeBooking } from '@buriti/server/services/bookings/attendance';
import { cancelAndRefundBooking } from '@buriti/server/services/bookings/cancelBooking';
import { lockBooking } from '@buriti/server/services/bookings/locks';
import { cancelSlots, setSlotCapacity } from '@buriti/server/services/bookings/slotChanges';
import { retryRefund } from '@buriti/server/services/refunds/retryRefund';
import { captureOutcome, selectItem, type Action } from './action';

export async function retryFailedRefunds({ db, clock }: DatabaseContext): Promise<void> {
  for (const id of await db('refunds').where({ status: 'failed', retried_at: null }).pluck('id')) {
    await captureOutcome(db.transaction((trx) => retryRefund(trx, clock, id)));
  }
}

export const staffActions = {
  completeBooking: {
    weight: 2,
    async run({ context: { db, clock }, model }, { targetIndex }) {
      const booking = selectItem(
        model.bookings.filter(({ state }) => state !== 'unpaid'),
        targetIndex,
      );
      const row = booking && (await db('bookings').where({ id: booking.id }).first());
      if (!booking || !row?.voucher_code) return;
      const lookup = { providerId: row.provider_id, voucherCode: row.voucher_code };
      const actual = await captureOutcome(db.transaction((trx) => completeBooking(trx, clock, lookup)));
      return { actual, expected: model.completeBooking(booking) };
    },
  },
  cancelByStaff: {
    weight: 1,
    async run({ context: { db, clock }, model }, { targetIndex }) {
      const booking = selectItem(model.bookings, targetIndex);
      if (!booking || booking.member.isDeleted) return;
      const cancellation = db.transaction(async (trx) => {
        // Refunding a completed visit is the one deliberate exception to "a paid booking keeps its payment".
        if ((await lockBooking(trx, { id: booking.id })).status === 'completed') return;
        await cancelAndRefundBooking(trx, clock, { bookingId: booking.id, reason: 'Requested by phone' });
      });
      return { actual: await captureOutcome(cancellation), expected: model.cancelByStaff(booking) };
    },
  },
  cancelSlot: {
    weight: 1,
    async run({ context: { db, clock }, model }, { variantIndex }) {
      const slot = selectItem(model.slots, variantIndex);
      if (!slot?.id) return;
      const slotIds = [slot.id];
      const actual = await captureOutcome(db.transaction((trx) => cancelSlots(trx, clock, slotIds)));
      return { actual, expected: model.cancelSlot(slot) };
    },
  },
  setCapacity: {
    weight: 1,
    async run({ context: { db, clock }, model }, { targetIndex, variantIndex }) {
      const slot = selectItem(model.slots, variantIndex);
      if (!slot?.id) return;
      const change = { slotId: slot.id, capacity: targetIndex % 3 };
      const actual = await captureOutcome(db.transaction((trx) => setSlotCapacity(trx, clock, change)));
      return { actual, expected: model.setCapacity(slot, change.capacity) };
    },
  },
  changePrices: {
    weight: 1,
    async run({ context, model }) {
      await context.db('offers').increment('member_price_cents', 1);
      model.priceVersion++;
    },
  },
  retryRefunds: { weight: 1, run: ({ context }) => retryFailedRefunds(context) },
} satisfies Record<string, Action>;
