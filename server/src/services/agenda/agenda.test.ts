import { bookingApi } from '@buriti/contracts/api/bookings';
import { agendaApi } from '@buriti/contracts/staff/agenda';
import { beforeEach, describe, expect, test } from 'vitest';
import { createMember } from '../../../../test/support/factories/accounts';
import { createPaidBooking } from '../../../../test/support/factories/bookings';
import { createOffer, createProvider } from '../../../../test/support/factories/catalogue';
import { createStaff, type TestStaff } from '../../../../test/support/factories/staff';
import { runDueJobs, runJob } from '../../../../test/support/jobs';
import { listMessagesTo } from '../../../../test/support/mail';
import { setUpStack } from '../../../../test/support/setUpStack';

const stack = await setUpStack();
const MONDAY = '2099-03-02';
const MONDAY_ONLY = { from: MONDAY, to: MONDAY };
let staff: TestStaff;
let params: { providerId: string };
let offerId: string;

beforeEach(async () => {
  stack.clock.freezeAt(new Date('2099-02-26T12:00:00Z'));
  const { id } = await createProvider(stack, { city: 'Manaus, AM', time_zone: 'America/Manaus' });
  staff = await createStaff(stack, 'provider', { provider_id: id });
  params = { providerId: id };
  offerId = (await createOffer(stack, { provider_id: id })).id;
});

/** Mondays at 22:30 and 23:00. The second is on Tuesday in Brasília. */
async function createMondayPattern(): Promise<string> {
  const body = {
    offerId,
    weekdays: [1],
    startTime: '22:30',
    endTime: '23:30',
    intervalMinutes: 30,
    capacity: 2,
  };
  return (await staff.api.call(agendaApi.createPattern, { params, body })).data.id;
}

async function listMondaySlots() {
  return (await staff.api.call(agendaApi.listSlots, { params, query: { date: MONDAY } })).data;
}

async function bookFirstMondaySlot() {
  const member = await createMember(stack, { personal_email: `${offerId}@pessoal.example` });
  const slotId = String((await listMondaySlots())[0]?.id);
  return { member, slotId, booking: await createPaidBooking(stack, member, { offerId, slotId }) };
}

describe('a weekly pattern', () => {
  test("opens slots in the provider's time zone, before its end time", async () => {
    await createMondayPattern();
    expect(await listMondaySlots()).toMatchObject([
      { startsAt: `${MONDAY}T22:30:00-04:00`, seatsLeft: 2 },
      { startsAt: `${MONDAY}T23:00:00-04:00`, seatsLeft: 2 },
    ]);
  });

  test('is extended by the job, which does not reopen a cancelled slot', async () => {
    await createMondayPattern();
    const slots = await stack.db('slots').where({ offer_id: offerId }).orderBy('starts_at');
    await staff.api.call(agendaApi.cancelSlot, { params: { ...params, id: String(slots.at(-1)?.id) } });
    stack.clock.advanceBy({ days: 7 });
    await runJob(stack.context, 'extend_slot_patterns');
    expect(await stack.db('slots').where({ offer_id: offerId, cancelled_at: null })).toHaveLength(
      slots.length - 1 + 2,
    );
  });

  test('when deleted, leaves only its booked slots open', async () => {
    const id = await createMondayPattern();
    const { slotId } = await bookFirstMondaySlot();
    await staff.api.call(agendaApi.deletePattern, { params: { ...params, id } });
    expect((await staff.api.call(agendaApi.listSlots, { params })).data).toMatchObject([{ id: slotId }]);
  });

  test('can be created again after it was deleted', async () => {
    await staff.api.call(agendaApi.deletePattern, { params: { ...params, id: await createMondayPattern() } });
    await createMondayPattern();
    expect(await listMondaySlots()).toHaveLength(2);
  });
});

describe('a closed day', () => {
  test('is previewed with the number of bookings that it would refund', async () => {
    await createMondayPattern();
    await bookFirstMondaySlot();
    expect((await staff.api.call(agendaApi.previewClosure, { params, query: MONDAY_ONLY })).data).toEqual({
      bookingCount: 1,
    });
  });

  test('refunds and notifies those booked', async () => {
    await createMondayPattern();
    const { member, booking } = await bookFirstMondaySlot();
    await staff.api.call(agendaApi.closeDays, { params, body: MONDAY_ONLY });
    await runDueJobs(stack.context);

    const { data } = await member.api.call(bookingApi.getBooking, { params: { id: booking.id } });
    expect(data).toMatchObject({ cancelledBy: 'provider', payment: { status: 'refunded' } });
    expect(
      listMessagesTo(stack.inbox, String(member.personal_email)).map(({ subject }) => subject),
    ).toContain('O prestador cancelou seu horário');
  });

  test("has a pattern's slots only once it is reopened", async () => {
    await staff.api.call(agendaApi.closeDays, { params, body: MONDAY_ONLY });
    await createMondayPattern();
    expect(await listMondaySlots()).toEqual([]);
    await staff.api.call(agendaApi.reopenDay, { params: { ...params, date: MONDAY } });
    expect(await listMondaySlots()).toHaveLength(2);
  });
});

describe('a single slot is refused', () => {
  async function getFieldErrors(overrides: object = {}) {
    const body = { offerId, date: MONDAY, time: '22:30', capacity: 1, ...overrides };
    return (await staff.api.callForError(agendaApi.createSlot, { params, body })).fields;
  }

  test('on a closed day', async () => {
    await staff.api.call(agendaApi.closeDays, { params, body: MONDAY_ONLY });
    expect(await getFieldErrors()).toEqual({ date: 'closed_day' });
  });

  test('at a time that is already open', async () => {
    await createMondayPattern();
    expect(await getFieldErrors()).toEqual({ time: 'taken' });
  });

  test('in the past', async () => {
    expect(await getFieldErrors({ date: '2099-02-25' })).toEqual({ date: 'past_date' });
  });

  test("for another provider's offer", async () => {
    expect(await getFieldErrors({ offerId: (await createOffer(stack)).id })).toEqual({
      offerId: 'not_found',
    });
  });
});
