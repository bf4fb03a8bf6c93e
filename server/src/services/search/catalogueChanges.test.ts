import { offerApi, type OfferSearchQuery } from '@buriti/contracts/api/offers';
import type { Knex } from 'knex';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createMember } from '../../../../test/support/factories/accounts';
import { createOffer, createProvider } from '../../../../test/support/factories/catalogue';
import { setUpStack } from '../../../../test/support/setUpStack';
import { SEARCH_VERSION_SQL } from './indexing/currentIndex';

const RECIFE = { city: 'Recife, PE', lat: -8.05, lng: -34.9 };

// The tests write straight to the database, as another process would: nothing notifies the server.
const stack = await setUpStack();
const { db, clock } = stack;
const { api } = await createMember(stack);

async function findOfferIds(query: Partial<OfferSearchQuery>): Promise<string[]> {
  const { data } = await api.call(offerApi.searchOffers, { query });
  return data.map(({ id }) => id);
}

/** Runs `firstWrite`, starts `secondWrite`, and commits the first only once the second waits for its locks. */
async function overlapWrites(firstWrite: (db: Knex) => Promise<unknown>, secondWrite: typeof firstWrite) {
  const trx = await db.transaction();
  await firstWrite(trx);
  const secondResult = secondWrite(db);
  await vi.waitUntil(
    () =>
      db('pg_stat_activity')
        .where({ datname: stack.database.name, wait_event_type: 'Lock' })
        .first<object>('pid'),
    { timeout: 10_000 },
  );
  await trx.commit();
  await secondResult;
}

beforeEach(async () => {
  await db('offers').delete();
  await findOfferIds({ q: 'consulta' });
});

describe('the next search after a change', () => {
  it('finds a new service', async () => {
    const offer = await createOffer(stack, { name: 'Termografia infravermelha' });

    expect(await findOfferIds({ q: 'infravermelha' })).toEqual([offer.id]);
  });

  it('finds a renamed offer by its new name only', async () => {
    const { id } = await createOffer(stack);
    await findOfferIds({ q: 'cardiologista' });
    await db('offers').where({ id }).update({ name: 'Consulta com geriatra' });

    expect([await findOfferIds({ q: 'geriatra' }), await findOfferIds({ q: 'cardiologista' })]).toEqual([
      [id],
      [],
    ]);
  });

  it('orders by a new price', async () => {
    const first = await createOffer(stack, { member_price_cents: 1_000 });
    const second = await createOffer(stack, { member_price_cents: 2_000 });
    await db('offers').where({ id: first.id }).update({ member_price_cents: 3_000 });

    expect(await findOfferIds({ q: 'cardiologista' })).toEqual([second.id, first.id]);
  });

  it.each([{ active: false }, { member_price_cents: 0 }, { private_price_cents: 1 }])(
    'omits an offer that %o hides',
    async (change) => {
      const { id } = await createOffer(stack);
      await db('offers').where({ id }).update(change);

      expect(await findOfferIds({})).toEqual([]);
    },
  );

  it('finds a reactivated offer', async () => {
    const { id } = await createOffer(stack, { name: 'Espirometria', active: false });
    await db('offers').where({ id }).update({ active: true });

    expect(await findOfferIds({ q: 'espirometria' })).toEqual([id]);
  });

  it('finds a renamed provider', async () => {
    const offer = await createOffer(stack);
    await findOfferIds({ q: 'aroeira' });
    await db('providers').where({ id: offer.provider_id }).update({ name: 'Clínica Sucupira' });

    expect(await findOfferIds({ q: 'sucupira' })).toEqual([offer.id]);
  });

  it('shows the next tier when the best one has no offers left', async () => {
    const { id } = await createOffer(stack, { category: 'lab', name: 'Hemograma' });
    const bundle = await createOffer(stack, { category: 'lab', name: 'Perfil básico (inclui hemograma)' });
    await db('offers').where({ id }).delete();

    expect(await findOfferIds({ q: 'hemograma' })).toEqual([bundle.id]);
  });

  it('continues a cursor in its tier when a better match appears', async () => {
    const bundles = await Promise.all(
      Array.from({ length: 21 }, (_, index) =>
        createOffer(stack, { name: 'Perfil (inclui ferritina)', member_price_cents: 100 + index }),
      ),
    );
    const { nextCursor } = await api.call(offerApi.searchOffers, { query: { q: 'ferritina' } });
    await createOffer(stack, { name: 'Ferritina' });

    expect(await findOfferIds({ q: 'ferritina', cursor: nextCursor ?? '' })).toEqual([bundles.at(-1)?.id]);
  });
});

describe('the search version', () => {
  it('does not change with a price or with another offer of a known service', async () => {
    const readVersion = () => db.first<object>(db.raw(SEARCH_VERSION_SQL));
    const { provider_id } = await createOffer(stack);
    const expectedVersion = await readVersion();
    await createOffer(stack, { provider_id });
    await db('offers').update({ member_price_cents: 7_000 });

    expect(await readVersion()).toEqual(expectedVersion);
  });
});

describe('concurrent writers', () => {
  it('add the same new service without waiting for each other', async () => {
    const trx = await db.transaction();
    const slow = await createOffer({ db: trx, clock }, { name: 'Audiometria', member_price_cents: 100 });
    const fast = await createOffer(stack, { name: 'Audiometria' });
    const idsBeforeCommit = await findOfferIds({ q: 'audiometria' });
    await trx.commit();

    expect([idsBeforeCommit, await findOfferIds({ q: 'audiometria' })]).toEqual([
      [fast.id],
      [slow.id, fast.id],
    ]);
  });

  it.each(['offer', 'move'])(
    'leave a new offer in the city its provider moved to when the %s is first',
    async (first) => {
      const { id } = await createProvider(stack);
      const addOffer = (connection: Knex) => createOffer({ db: connection, clock }, { provider_id: id });
      const moveProvider = async (connection: Knex) => connection('providers').where({ id }).update(RECIFE);
      await (first === 'offer'
        ? overlapWrites(addOffer, moveProvider)
        : overlapWrites(moveProvider, addOffer));

      expect(await findOfferIds({ city: RECIFE.city })).toHaveLength(1);
    },
  );
});
