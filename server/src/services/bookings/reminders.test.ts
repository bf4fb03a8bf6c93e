import { beforeEach, expect, test } from 'vitest';
import { createMember, generateEmail } from '../../../../test/support/factories/accounts';
import { createPaidBooking } from '../../../../test/support/factories/bookings';
import { createSlot } from '../../../../test/support/factories/catalogue';
import { runDueJobs } from '../../../../test/support/jobs';
import { listMessagesTo } from '../../../../test/support/mail';
import { setUpStack } from '../../../../test/support/setUpStack';
import { cancelBooking } from './cancelBooking';
import { rescheduleBooking } from './rescheduleBooking';

const stack = await setUpStack();
beforeEach(() => stack.clock.freezeAt(new Date('2040-03-01T12:00:00-03:00')));

const VISIT_TIME = '2040-03-10T15:00:00-03:00';
const TWO_DAYS_BEFORE = '2040-03-08T15:00:00-03:00';

async function prepareVisit() {
  const email = generateEmail();
  const member = await createMember(stack, { personal_email: email, language: 'en' });
  const booking = await createPaidBooking(stack, member, { startsAt: new Date(VISIT_TIME) });

  async function listRemindersAt(time: string): Promise<string[]> {
    stack.clock.freezeAt(new Date(time));
    await runDueJobs(stack.context);
    const subjects = listMessagesTo(stack.inbox, email).map(({ subject }) => subject);
    return subjects.filter((subject) => subject.startsWith('Your visit'));
  }
  return { member, booking, listRemindersAt };
}

test('reminders go out 48 hours before and on the day', async () => {
  const { listRemindersAt } = await prepareVisit();
  expect(await listRemindersAt('2040-03-08T14:59:59-03:00')).toEqual([]);
  expect(await listRemindersAt(TWO_DAYS_BEFORE)).toEqual(['Your visit is coming up']);
  expect(await listRemindersAt('2040-03-10T07:00:00-03:00')).toEqual([
    'Your visit is coming up',
    'Your visit is today',
  ]);
});

test('a cancelled booking gets no reminder', async () => {
  const { member, booking, listRemindersAt } = await prepareVisit();
  await cancelBooking(stack, member.id, booking.id);
  expect(await listRemindersAt(TWO_DAYS_BEFORE)).toEqual([]);
});

test('reminders follow a reschedule', async () => {
  const { member, booking, listRemindersAt } = await prepareVisit();
  const slot = await createSlot(stack, booking.offerId, { starts_at: new Date('2040-03-20T15:00:00-03:00') });
  await rescheduleBooking(stack, member.id, { bookingId: booking.id, slotId: slot.id });
  expect(await listRemindersAt(VISIT_TIME)).toEqual([]);
  expect(await listRemindersAt('2040-03-18T15:00:00-03:00')).toEqual(['Your visit is coming up']);
});

test('turning reminders off applies to existing bookings', async () => {
  const { member, listRemindersAt } = await prepareVisit();
  await stack.db('members').where({ id: member.id }).update({ reminders_enabled: false });
  expect(await listRemindersAt(TWO_DAYS_BEFORE)).toEqual([]);
});

test('the reminder that offers cancelling is not sent once the deadline has passed', async () => {
  const { listRemindersAt } = await prepareVisit();
  expect(await listRemindersAt('2040-03-09T16:00:00-03:00')).toEqual([]);
});
