import { staffMemberApi } from '@buriti/contracts/staff/members';
import { addHours } from 'date-fns';
import { expect, test } from 'vitest';
import { createMember } from '../../../../test/support/factories/accounts';
import { createPaidBooking } from '../../../../test/support/factories/bookings';
import { createStaff } from '../../../../test/support/factories/staff';
import { runDueJobs } from '../../../../test/support/jobs';
import { setUpStack } from '../../../../test/support/setUpStack';

const stack = await setUpStack();
const agent = await createStaff(stack, 'support');
const body = { reason: 'Paciente internada' };

async function createBookingPastDeadline() {
  const member = await createMember(stack);
  const booking = await createPaidBooking(stack, member, { startsAt: addHours(stack.clock.now(), 12) });
  return { memberId: member.id, bookingId: booking.id };
}

test('support cancels and refunds inside 24 hours', async () => {
  const params = await createBookingPastDeadline();
  await agent.api.call(staffMemberApi.cancelBooking, { params, body });
  await runDueJobs(stack.context);
  expect((await agent.api.call(staffMemberApi.listBookings, { params })).data).toMatchObject([
    { status: 'cancelled', cancelledBy: 'support', refunds: [{ status: 'done', amountCents: 6000 }] },
  ]);
});

test('a cancellation needs a reason', async () => {
  const params = await createBookingPastDeadline();
  const { fields } = await agent.api.callForError(staffMemberApi.cancelBooking, {
    params,
    body: { reason: ' ' },
  });
  expect(fields).toEqual({ reason: 'required' });
});

test("a booking is not found under another member's id", async () => {
  const { bookingId } = await createBookingPastDeadline();
  const params = { bookingId, memberId: (await createMember(stack)).id };
  expect((await agent.api.callForError(staffMemberApi.cancelBooking, { params, body })).status).toBe(404);
});

test('reading the record, reading the bookings and cancelling are audited', async () => {
  const params = await createBookingPastDeadline();
  await agent.api.call(staffMemberApi.getMember, { params });
  await agent.api.call(staffMemberApi.listBookings, { params });
  await agent.api.call(staffMemberApi.cancelBooking, { params, body });
  expect(await stack.db('audit_log').where({ member_id: params.memberId }).orderBy('id')).toMatchObject([
    { action: 'read', target_type: 'member' },
    { action: 'read', target_type: 'booking' },
    { action: 'cancel', target_id: params.bookingId },
  ]);
});
