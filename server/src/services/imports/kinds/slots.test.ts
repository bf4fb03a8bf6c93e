import { beforeEach, describe, expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { createMember } from '../../../../../test/support/factories/accounts';
import { createHeldBooking, createPaidBooking } from '../../../../../test/support/factories/bookings';
import { createOffer, createProvider, createSlot } from '../../../../../test/support/factories/catalogue';
import { importContent } from '../../../../../test/support/importFiles';
import { setUpStack } from '../../../../../test/support/setUpStack';
import type { OfferRow } from '../../../db/tables/catalogue';

const stack = await setUpStack();
const YEAR = stack.clock.now().getFullYear() + 1;
const LOCAL_TIME = `25/03/${YEAR};9h30`;
const STARTS_AT = new Date(`${YEAR}-03-25T09:30-04:00`);
let offer: OfferRow;

beforeEach(async () => {
  const provider = await createProvider(stack, { city: 'Manaus, AM', time_zone: 'America/Manaus' });
  offer = await createOffer(stack, { provider_id: provider.id });
});

/** Each line is `date;time;capacity`, for the current offer. */
function importSlots(...lines: string[]) {
  const rows = lines.map((line) => `${offer.code};${line}`);
  return importContent(stack, { kind: 'slots' }, ['Código;Data;Horário;Vagas', ...rows].join('\n'));
}

function listStoredSlots() {
  return stack.db('slots').where({ offer_id: offer.id }).select('starts_at', 'capacity');
}

describe('slot times', () => {
  it("are in the provider's time zone", async () => {
    await importSlots(`${LOCAL_TIME};3`);
    expect(await listStoredSlots()).toEqual([{ starts_at: STARTS_AT, capacity: 3 }]);
  });

  it('may be date and time cells', async () => {
    const date = { value: new Date(`${YEAR}-03-25`), format: 'mm/dd/yyyy' };
    const rows = [
      ['codigo', 'data', 'hora', 'vagas'],
      [offer.code, date, { value: 9.5 / 24, format: 'hh:mm' }, 3],
    ];
    await importContent(stack, { kind: 'slots' }, await writeExcelFile(rows).toBuffer());
    expect(await listStoredSlots()).toEqual([{ starts_at: STARTS_AT, capacity: 3 }]);
  });

  it('are ambiguous when another date in the file is month first', async () => {
    const { refusals } = await importSlots(`03/04/${YEAR};9h;1`, `03/25/${YEAR};9h;1`);
    expect(refusals.map(({ cause }) => cause)).toEqual(['ambiguous_date', 'month_first_date']);
  });

  it.each(['04/11/2018;00:30', '16/02/2019;23:30'])(
    'cannot be %s, when the clocks changed',
    async (localTime) => {
      stack.clock.freezeAt(new Date('2018-10-01'));
      offer = await createOffer(stack);
      expect((await importSlots(`${localTime};1`)).refusals).toMatchObject([
        { cause: 'clock_change', value: 'America/Sao_Paulo' },
      ]);
    },
  );

  it('cannot be in the past', async () => {
    expect((await importSlots('25/03/2020;9h;1')).refusals).toMatchObject([
      { cause: 'past_slot', value: '25/03/2020 09:00' },
    ]);
  });

  it('are unchanged when the file is repeated after they have passed', async () => {
    await importSlots(`${LOCAL_TIME};3`);
    stack.clock.advanceBy({ years: 2 });
    expect(await importSlots(`${LOCAL_TIME};3`)).toMatchObject({ unchangedCount: 1, refusedCount: 0 });
  });
});

describe('slots that cannot be opened', () => {
  it('refuses an unknown offer', async () => {
    offer.code = 'UNKNOWN';
    expect((await importSlots(`${LOCAL_TIME};1`)).refusals).toMatchObject([
      { cause: 'unknown_offer', value: 'UNKNOWN' },
    ]);
  });

  it('refuses a walk-in offer', async () => {
    offer = await createOffer(stack, { walk_in: true });
    expect((await importSlots(`${LOCAL_TIME};1`)).refusals).toMatchObject([{ cause: 'walk_in_offer' }]);
  });

  it('refuses a day on which the provider is closed', async () => {
    await stack.db('closed_days').insert({ provider_id: offer.provider_id, day: `${YEAR}-03-25` });
    expect((await importSlots(`${LOCAL_TIME};1`)).refusals).toMatchObject([{ cause: 'closed_day' }]);
  });

  it('refuses a slot that the provider cancelled', async () => {
    await createSlot(stack, offer.id, { starts_at: STARTS_AT, cancelled_at: stack.clock.now() });
    expect((await importSlots(`${LOCAL_TIME};1`)).refusals).toMatchObject([{ cause: 'cancelled_slot' }]);
  });
});

describe('lowering a capacity', () => {
  async function takeTwoSeats(): Promise<void> {
    const slot = await createSlot(stack, offer.id, { starts_at: STARTS_AT, capacity: 5 });
    await createPaidBooking(stack, await createMember(stack), { offerId: offer.id, slotId: slot.id });
    await createHeldBooking(stack, await createMember(stack), { offerId: offer.id, slotId: slot.id });
  }

  it('is refused below booked seats plus live holds', async () => {
    await takeTwoSeats();
    expect((await importSlots(`${LOCAL_TIME};1`)).refusals).toMatchObject([
      { cause: 'capacity_below_booked', value: '2' },
    ]);
  });

  it('ignores an expired hold', async () => {
    await takeTwoSeats();
    stack.clock.advanceBy({ minutes: 16 });
    await importSlots(`${LOCAL_TIME};1`);
    expect(await listStoredSlots()).toMatchObject([{ capacity: 1 }]);
  });

  it('counts seats taken by a transaction that commits during the import', async () => {
    const slot = await createSlot(stack, offer.id, { starts_at: STARTS_AT, capacity: 5 });
    const bookingTransaction = await stack.db.transaction();
    await bookingTransaction('slots').where({ id: slot.id }).update({ booked: 2 });

    const pendingReport = importSlots(`${LOCAL_TIME};1`);
    const listBlockedSessions = async () =>
      stack.db('pg_stat_activity').where({ datname: stack.database.name, wait_event_type: 'Lock' });
    await expect.poll(listBlockedSessions, { timeout: 60_000 }).toHaveLength(1);
    await bookingTransaction.commit();

    expect((await pendingReport).refusals).toMatchObject([{ cause: 'capacity_below_booked', value: '2' }]);
  });
});
