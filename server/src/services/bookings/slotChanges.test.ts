import { expect, test } from 'vitest';
import { createMember, generateEmail } from '../../../../test/support/factories/accounts';
import {
  createCompletedBooking,
  createHeldBooking,
  createPaidBooking,
  fetchBooking,
} from '../../../../test/support/factories/bookings';
import { createOffer, createSlot } from '../../../../test/support/factories/catalogue';
import { runDueJobs } from '../../../../test/support/jobs';
import { listMessagesTo } from '../../../../test/support/mail';
import { setUpStack } from '../../../../test/support/setUpStack';
import { cancelSlots, setSlotCapacity } from './slotChanges';

const stack = await setUpStack();
const { db, clock } = stack;

async function prepareSlot() {
  const email = generateEmail();
  const member = await createMember(stack, { personal_email: email, language: 'en' });
  const { id: slotId } = await createSlot(stack, (await createOffer(stack)).id, { capacity: 5 });
  return {
    member,
    email,
    held: await createHeldBooking(stack, member, { slotId }),
    paid: await createPaidBooking(stack, member, { slotId }),
    completed: await createCompletedBooking(stack, member, { slotId }),
    cancelSlot: () => db.transaction((trx) => cancelSlots(trx, clock, [slotId])),
    setCapacity: (capacity: number) =>
      db.transaction((trx) => setSlotCapacity(trx, clock, { slotId, capacity })),
  };
}

test('cancelling a slot drops holds, refunds paid bookings and leaves completed ones', async () => {
  const { member, held, paid, completed, cancelSlot } = await prepareSlot();
  expect(await cancelSlot()).toEqual({ refundedCount: 1, droppedCount: 1 });
  expect(await Promise.all([held, paid, completed].map(({ id }) => fetchBooking(member, id)))).toMatchObject([
    { status: 'cancelled', refunds: [] },
    { status: 'cancelled', cancelledBy: 'provider', refunds: [{ amountCents: 6_000 }] },
    { status: 'completed', refunds: [] },
  ]);
});

test('cancelling a slot twice notifies each paid booking once', async () => {
  const { email, cancelSlot } = await prepareSlot();
  await cancelSlot();
  await cancelSlot();
  await runDueJobs(stack.context);
  const notices = listMessagesTo(stack.inbox, email).filter(({ subject }) =>
    subject.includes('provider cancelled'),
  );
  expect(notices).toHaveLength(1);
});

test('cancelling a slot leaves a visit that has passed', async () => {
  const { member, paid, cancelSlot } = await prepareSlot();
  clock.advanceBy({ days: 6 });
  await cancelSlot();
  expect(await fetchBooking(member, paid.id)).toEqual(paid);
});

test('capacity cannot drop below booked seats plus live holds', async () => {
  const { setCapacity } = await prepareSlot();
  await expect(setCapacity(2)).rejects.toMatchObject({ code: 'capacity_below_booked' });
});

test('an expired hold does not keep capacity from dropping', async () => {
  const { setCapacity } = await prepareSlot();
  clock.advanceBy({ minutes: 15 });
  expect(await setCapacity(2)).toMatchObject({ capacity: 2, booked: 2 });
});

test('the database refuses more booked seats than capacity', async () => {
  const { id } = await createSlot(stack, (await createOffer(stack)).id);
  await expect(db('slots').where({ id }).update({ booked: 2 })).rejects.toMatchObject({
    constraint: 'slots_not_oversold',
  });
});
