import { deleteAccount } from '@buriti/server/services/account/deleteAccount';
import { cancelBooking } from '@buriti/server/services/bookings/cancelBooking';
import { createBooking } from '@buriti/server/services/bookings/createBooking';
import { rescheduleBooking } from '@buriti/server/services/bookings/rescheduleBooking';
import { createPayment } from '@buriti/server/services/payments/createPayment';
import { settleBookingPayments } from '@buriti/server/services/payments/settlePayment';
import { captureOutcome, selectItem, type Action } from './action';

export const memberActions = {
  createBooking: {
    weight: 14,
    async run({ context, model }, { targetIndex, variantIndex }) {
      const member = selectItem(model.members, targetIndex);
      const slot = selectItem(model.slots, variantIndex);
      if (!member || !slot) return;
      const input = {
        offerId: slot.offerId,
        slotId: slot.id,
        insurance: slot.id !== null && variantIndex % 2 === 0,
      };
      const creation = createBooking(context, member.id, input, null);
      const actual = await captureOutcome(creation);
      const id = actual === 'ok' ? (await creation).id : crypto.randomUUID();
      return { actual, expected: model.createBooking(id, member, slot) };
    },
  },
  createPayment: {
    weight: 18,
    async run({ context, model, gateway }, { targetIndex, variantIndex }) {
      const booking = selectItem(model.bookings, targetIndex);
      if (!booking) return;
      gateway.lastOrderedPaymentId = '';
      const request = {
        memberId: booking.member.id,
        bookingId: booking.id,
        instalments: 1 + (variantIndex % 3),
      };
      const outcome = await captureOutcome(createPayment(context, request, null));
      // An outage before createCheckout changes nothing. One during it leaves the hold and the payment saved.
      if (outcome === 'gateway_unavailable' && !gateway.lastOrderedPaymentId) return;
      const actual = outcome === 'gateway_unavailable' ? 'ok' : outcome;
      return { actual, expected: model.startPayment(booking, gateway.lastOrderedPaymentId) };
    },
  },
  getPayment: {
    weight: 4,
    async run({ context, model }, { targetIndex }) {
      const booking = selectItem(model.bookings, targetIndex);
      if (booking) await captureOutcome(settleBookingPayments(context, booking.member.id, booking.id));
    },
  },
  cancelBooking: {
    weight: 4,
    async run({ context, model }, { targetIndex }) {
      const booking = selectItem(model.bookings, targetIndex);
      if (!booking) return;
      const actual = await captureOutcome(cancelBooking(context, booking.member.id, booking.id));
      return { actual, expected: model.cancelByMember(booking) };
    },
  },
  rescheduleBooking: {
    weight: 6,
    async run({ context, model }, { targetIndex, variantIndex }) {
      const booking = selectItem(
        model.bookings.filter(({ state }) => state !== 'unpaid'),
        targetIndex,
      );
      const slot = selectItem(model.slots, variantIndex);
      if (!booking || !slot?.id) return;
      const actual = await captureOutcome(
        rescheduleBooking(context, booking.member.id, { bookingId: booking.id, slotId: slot.id }),
      );
      return { actual, expected: model.rescheduleBooking(booking, slot) };
    },
  },
  deleteAccount: {
    weight: 1,
    async run({ context, model }, { targetIndex }) {
      const member = selectItem(model.members, targetIndex);
      if (!member) return;
      return {
        actual: await captureOutcome(deleteAccount(context, member.id)),
        expected: model.deleteAccount(member),
      };
    },
  },
} satisfies Record<string, Action>;
