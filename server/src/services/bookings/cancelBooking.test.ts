import { bookingApi } from '@buriti/contracts/api/bookings';
import { addDays, addHours, addMilliseconds, subHours } from 'date-fns';
import { describe, expect, test } from 'vitest';
import { createMember, deactivateMember, type TestMember } from '../../../../test/support/factories/accounts';
import {
  createCompletedBooking,
  createHeldBooking,
  createInsurableOffer,
  createPaidBooking,
  fetchBooking,
  startCheckout,
} from '../../../../test/support/factories/bookings';
import { createOffer } from '../../../../test/support/factories/catalogue';
import { runDueJobs } from '../../../../test/support/jobs';
import { setUpStack } from '../../../../test/support/setUpStack';
import { cancelAndRefundBooking } from './cancelBooking';

const stack = await setUpStack();

async function cancelAsMember(member: TestMember, id: string) {
  return (await member.api.call(bookingApi.cancelBooking, { params: { id } })).data;
}

function cancelAsStaff(bookingId: string) {
  return stack.db.transaction((trx) =>
    cancelAndRefundBooking(trx, stack.clock, { bookingId, reason: 'Médico ausente' }),
  );
}

describe('a member', () => {
  test('cancelling voids the voucher and policy, and refunds the premium too', async () => {
    const member = await createMember(stack);
    const { id } = await createPaidBooking(stack, member, {
      offerId: (await createInsurableOffer(stack)).id,
      insurance: true,
    });
    expect(await cancelAsMember(member, id)).toMatchObject({
      status: 'cancelled',
      cancelledBy: 'member',
      voucherCode: null,
      policy: { status: 'void' },
      payment: { status: 'approved' },
      refunds: [{ status: 'pending', amountCents: 498_900 }],
    });
  });

  test('cancelling frees the seat', async () => {
    const member = await createMember(stack);
    const { id, slotId } = await createPaidBooking(stack, member);
    await cancelAsMember(member, id);
    expect(await stack.db('slots').where('id', slotId).pluck('booked')).toEqual([0]);
  });

  test('cancelling twice changes nothing', async () => {
    const member = await createMember(stack);
    const { id } = await createPaidBooking(stack, member);
    const cancelled = await cancelAsMember(member, id);
    expect(await cancelAsMember(member, id)).toEqual(cancelled);
  });

  test.each([
    ['at exactly 24 hours', 0, 200],
    ['one millisecond later', 1, 409],
  ])('cancelling %s (+%i ms) responds %i', async (_name, offsetMs, status) => {
    const member = await createMember(stack);
    const startsAt = addDays(stack.clock.now(), 3);
    const { id } = await createPaidBooking(stack, member, { startsAt });
    stack.clock.freezeAt(addMilliseconds(subHours(startsAt, 24), offsetMs));
    expect((await member.api.sendRequest(bookingApi.cancelBooking, { params: { id } })).status).toBe(status);
  });

  test('can cancel an unused walk-in booking at any time', async () => {
    const member = await createMember(stack);
    const { id } = await createPaidBooking(stack, member, {
      offerId: (await createOffer(stack, { walk_in: true })).id,
    });
    stack.clock.advanceBy({ days: 60 });
    expect((await cancelAsMember(member, id)).status).toBe('cancelled');
  });

  test('cannot cancel a completed booking', async () => {
    const member = await createMember(stack);
    const { id } = await createCompletedBooking(stack, member);
    expect((await member.api.callForError(bookingApi.cancelBooking, { params: { id } })).code).toBe(
      'invalid_state',
    );
  });

  test('can drop an unpaid booking inside 24 hours', async () => {
    const member = await createMember(stack);
    const { id } = await createHeldBooking(stack, member, { startsAt: addHours(stack.clock.now(), 2) });
    expect(await cancelAsMember(member, id)).toMatchObject({ status: 'cancelled', refunds: [] });
  });

  test('dropping a booking closes its checkout', async () => {
    const member = await createMember(stack);
    const { id } = await createHeldBooking(stack, member);
    const { ref } = await startCheckout(member, id);
    await cancelAsMember(member, id);
    await runDueJobs(stack.context);
    expect(stack.gateway.ledger.getCheckout(ref).isClosed).toBe(true);
  });

  test('can cancel after becoming inactive', async () => {
    const member = await createMember(stack);
    const { id } = await createPaidBooking(stack, member);
    await deactivateMember(stack, member);
    expect((await cancelAsMember(member, id)).status).toBe('cancelled');
  });
});

describe('staff', () => {
  test('can cancel and refund inside 24 hours', async () => {
    const member = await createMember(stack);
    const { id } = await createPaidBooking(stack, member, { startsAt: addHours(stack.clock.now(), 2) });
    expect((await cancelAsStaff(id)).cancel_reason).toBe('Médico ausente');
    expect(await fetchBooking(member, id)).toMatchObject({
      status: 'cancelled',
      cancelledBy: 'support',
      refunds: [{ amountCents: 6_000 }],
    });
  });

  test('refunding a completed visit leaves it completed, with its policy active', async () => {
    const member = await createMember(stack);
    const { id } = await createCompletedBooking(stack, member, {
      offerId: (await createInsurableOffer(stack)).id,
      insurance: true,
    });
    await cancelAsStaff(id);
    await runDueJobs(stack.context);
    expect(await fetchBooking(member, id)).toMatchObject({
      status: 'completed',
      policy: { status: 'active' },
      payment: { status: 'refunded' },
    });
  });

  test.each([createPaidBooking, createCompletedBooking])(
    'cannot refund twice (%#)',
    async (createBooking) => {
      const { id } = await createBooking(stack, await createMember(stack));
      await cancelAsStaff(id);
      await expect(cancelAsStaff(id)).rejects.toMatchObject({ code: 'invalid_state' });
    },
  );
});

test.each([
  ['an unpaid', 'cancelled', createHeldBooking],
  ['a paid', 'confirmed', createPaidBooking],
])('dropping %s booking leaves it %s', async (_kind, expectedStatus, createBooking) => {
  const member = await createMember(stack);
  const { id } = await createBooking(stack, member);
  expect((await member.api.call(bookingApi.dropBooking, { params: { id } })).data.status).toBe(
    expectedStatus,
  );
});
