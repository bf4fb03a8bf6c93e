import { activationApi } from '@buriti/contracts/api/activation';
import { CATEGORIES, offerApi } from '@buriti/contracts/api/offers';
import { findCity } from '@buriti/contracts/rules/cities';
import { STAFF_ROLES } from '@buriti/contracts/staff/session';
import { tzOffset } from '@date-fns/tz';
import { addDays, addHours, formatISO } from 'date-fns';
import { afterEach, describe, expect, it } from 'vitest';
import { createMember } from '../../test/support/factories/accounts';
import { setUpStack } from '../../test/support/setUpStack';
import { seedDatabase } from './seedDatabase';
import { MEMBER_LOGINS } from './testLogins';

const stack = await setUpStack();
const { db, clock } = stack;
await seedDatabase(stack);

afterEach(() => clock.reset());

function selectFutureSlots(offerCode: string) {
  return db('slots')
    .whereIn('offer_id', db('offers').where({ code: offerCode }).select('id'))
    .where('starts_at', '>', clock.now());
}

describe('the seeded catalogue', () => {
  it('has providers in at least six officially named cities', async () => {
    const cities = await db('providers').distinct().pluck('city');
    expect(cities.length).toBeGreaterThanOrEqual(6);
    expect(cities.map(findCity)).toEqual(cities);
  });

  it('spans three UTC offsets', async () => {
    const timeZones = await db('providers').pluck('time_zone');
    expect(new Set(timeZones.map((timeZone) => tzOffset(timeZone, clock.now()))).size).toBeGreaterThanOrEqual(
      3,
    );
  });

  it('has hundreds of visible offers that cover every category', async () => {
    const categories = await db('offers').where({ visible: true }).pluck('category');
    expect(categories.length).toBeGreaterThan(300);
    expect(new Set(categories)).toEqual(new Set(CATEGORIES));
  });

  it('lists the R$ 60.00 cardiologist first in São Paulo', async () => {
    const member = await createMember(stack);
    const { data } = await member.api.call(offerApi.searchOffers, {
      query: { q: 'cardiologista', city: 'São Paulo, SP' },
    });
    expect(data[0]).toMatchObject({ privatePriceCents: 20_000, memberPriceCents: 6_000 });
  });

  it('refers only to surgery types on the covered list', async () => {
    const unknownCodes = await db('offers')
      .whereNotIn('surgery_type_code', db('surgery_types').select('code'))
      .pluck('surgery_type_code');
    expect(unknownCodes).toEqual([]);
  });

  it('has a premium for every surgery type', async () => {
    expect(await db('surgery_types').whereNull('premium_cents')).toEqual([]);
  });
});

describe('the test logins', () => {
  it.each(['newEmployee', 'returningMember', 'analyst'] as const)('let %s request a code', async (name) => {
    const { cpf, email } = MEMBER_LOGINS[name];
    const response = await stack.api.sendRequest(activationApi.requestCode, {
      body: { cpf, workEmail: email },
    });
    expect(response.status).toBe(200);
  });

  it('include an employee whose activation is refused', async () => {
    const { cpf, email } = MEMBER_LOGINS.inactiveEmployee;
    const error = await stack.api.callForError(activationApi.requestCode, {
      body: { cpf, workEmail: email },
    });
    expect(error.code).toBe('not_eligible');
  });

  it('include every staff role', async () => {
    expect(new Set(await db('staff').pluck('role'))).toEqual(new Set(STAFF_ROLES));
  });
});

describe('seeding again', () => {
  it('keeps an edited price', async () => {
    await db('offers').where({ code: 'JATOBA-DERMATO' }).update({ member_price_cents: 12_345 });
    await seedDatabase(stack);
    expect(await db('offers').where({ code: 'JATOBA-DERMATO' }).pluck('member_price_cents')).toEqual([
      12_345,
    ]);
  });

  it('does not restore deleted slots', async () => {
    clock.freezeAt(clock.now());
    await seedDatabase(stack);
    await selectFutureSlots('JATOBA-ORTO').delete();
    await seedDatabase(stack);
    expect(await selectFutureSlots('JATOBA-ORTO')).toEqual([]);
  });

  it('opens no slot on a day that the provider has closed', async () => {
    clock.advanceBy({ days: 40 });
    const day = formatISO(addDays(clock.now(), 5), { representation: 'date' });
    const [providerId] = await db('providers').where({ code: 'AROEIRA' }).pluck('id');
    await db('closed_days').insert({ provider_id: providerId, day });
    await seedDatabase(stack);
    const slots = selectFutureSlots('AROEIRA-CARDIO').whereRaw(
      "date(starts_at at time zone 'America/Sao_Paulo') = ?",
      [day],
    );
    expect(await slots).toEqual([]);
  });

  it('opens a slot within 24 hours after the earlier slots have passed', async () => {
    clock.advanceBy({ days: 90 });
    await seedDatabase(stack);
    const slots = await selectFutureSlots('AROEIRA-CARDIO').where(
      'starts_at',
      '<',
      addHours(clock.now(), 24),
    );
    expect(slots.length).toBeGreaterThan(0);
  });
});
