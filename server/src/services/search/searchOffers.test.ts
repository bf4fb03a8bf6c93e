import { randomUUID } from 'node:crypto';
import {
  offerApi,
  type Category,
  type OfferSearchQuery,
  type OfferSummary,
} from '@buriti/contracts/api/offers';
import { getDistanceKm } from '@buriti/contracts/rules/distance';
import { describe, expect, it } from 'vitest';
import { createMember } from '../../../../test/support/factories/accounts';
import { createProvider } from '../../../../test/support/factories/catalogue';
import { setUpStack } from '../../../../test/support/setUpStack';
import { encodeCursor } from '../../db/pagination';

const SAO_PAULO = 'São Paulo, SP';
const RECIFE = 'Recife, PE';
const ORIGIN = { lat: -23.51, lng: -46.63 };

const stack = await setUpStack({ environment: { RATE_LIMIT_PER_MINUTE: '100000' } });
const { api } = await createMember(stack);

// Pairs of providers share a position and prices repeat, so that ties cross page boundaries.
const providers = await Promise.all(
  Array.from({ length: 104 }, (_, index) =>
    createProvider(stack, {
      name: index < 5 ? 'Hospital Jatobá' : 'Hospital Aroeira',
      city: index % 26 === 0 ? RECIFE : SAO_PAULO,
      lat: -23 - ((Math.floor(index / 2) * 37) % 100) / 100,
      lng: -46 - ((Math.floor(index / 2) * 59) % 100) / 100,
    }),
  ),
);
const catalogue = providers.flatMap((provider, providerIndex) => {
  const services: [Category, string][] = [
    ['consultation', 'Consulta com cardiologista'],
    [providerIndex % 4 === 0 ? 'telemedicine' : 'consultation', 'Retorno - cardiologista'],
    ...Array.from({ length: 6 }, (_, index): [Category, string] => [
      'lab',
      `Glicose ${index === 0 ? providerIndex : 0}`,
    ]),
  ];
  return services.map(([category, name], serviceIndex) => ({
    provider,
    offer: {
      id: randomUUID(),
      code: `${providerIndex}-${serviceIndex}`,
      provider_id: provider.id,
      category,
      name,
      private_price_cents: 20_000,
      member_price_cents: 1_000 * (1 + ((providerIndex * 3 + serviceIndex) % 5)),
    },
  }));
});
await stack.db('offers').insert(catalogue.map(({ offer }) => offer));

type CatalogueItem = (typeof catalogue)[number];

async function fetchAllPages(query: Partial<OfferSearchQuery>): Promise<OfferSummary[]> {
  const { data, nextCursor } = await api.call(offerApi.searchOffers, { query });
  return nextCursor ? [...data, ...(await fetchAllPages({ ...query, cursor: nextCursor }))] : data;
}

function sortItems(items: CatalogueItem[], sort: OfferSearchQuery['sort']): CatalogueItem[] {
  const getDistance = ({ offer, provider }: CatalogueItem) =>
    sort === 'price' || offer.category === 'telemedicine'
      ? Number.MAX_VALUE
      : getDistanceKm(ORIGIN, provider);
  return [...items].sort(
    (left, right) =>
      getDistance(left) - getDistance(right) ||
      left.offer.member_price_cents - right.offer.member_price_cents ||
      (left.offer.id < right.offer.id ? -1 : 1),
  );
}

const isCardiology = ({ offer }: CatalogueItem) => offer.name.includes('cardiologista');
const isLab = ({ offer }: CatalogueItem) => offer.category === 'lab';
const isRemote = ({ offer }: CatalogueItem) => offer.category === 'telemedicine';
const isAtJatoba = ({ provider }: CatalogueItem) => provider.name === 'Hospital Jatobá';

const CASES: [string, Partial<OfferSearchQuery>, (item: CatalogueItem) => boolean][] = [
  ['no filter', {}, () => true],
  [
    'a city, with telemedicine from every city',
    { city: RECIFE },
    (item) => item.provider.city === RECIFE || isRemote(item),
  ],
  ['a category', { category: 'telemedicine', city: RECIFE }, isRemote],
  ['a service', { q: 'cardiologist' }, isCardiology],
  ['a service in a category', { q: 'cardiologist', category: 'telemedicine' }, isRemote],
  [
    'many services in a city',
    { q: 'glicose', city: SAO_PAULO },
    (item) => isLab(item) && item.provider.city === SAO_PAULO,
  ],
  ['a common service', { q: 'glicose 0' }, ({ offer }) => offer.name === 'Glicose 0'],
  ['a provider', { q: 'jatoba' }, isAtJatoba],
  [
    'a provider in a city',
    { q: 'jatoba', city: RECIFE },
    (item) => isAtJatoba(item) && (item.provider.city === RECIFE || isRemote(item)),
  ],
  [
    "a provider's telemedicine",
    { q: 'jatoba', category: 'telemedicine' },
    (item) => isAtJatoba(item) && isRemote(item),
  ],
  ['a provider and a category', { q: 'jatoba', category: 'lab' }, (item) => isAtJatoba(item) && isLab(item)],
  [
    'a provider and a service',
    { q: 'cardiologista jatoba' },
    (item) => isAtJatoba(item) && isCardiology(item),
  ],
  ['a service at many providers', { q: 'cardiologista pinheiros' }, isCardiology],
];

describe.each(['price', 'distance'] as const)('paging by %s', (sort) => {
  it.each(CASES)('returns each offer once and in order for %s', async (_name, query, isExpected) => {
    const offers = await fetchAllPages({ ...query, ...ORIGIN, sort });

    const expectedItems = sortItems(catalogue.filter(isExpected), sort);
    expect(offers.map(({ id }) => id)).toEqual(expectedItems.map(({ offer }) => offer.id));
  });
});

describe('GET /offers', () => {
  it('returns 20 offers a page', async () => {
    expect((await api.call(offerApi.searchOffers)).data).toHaveLength(20);
  });

  it('returns an empty page for nonsense', async () => {
    expect(await api.call(offerApi.searchOffers, { query: { q: 'xyzzy' } })).toEqual({
      data: [],
      nextCursor: null,
    });
  });

  it.each([
    ['cursor', { cursor: 'not-a-cursor' }],
    ['cursor', { cursor: encodeCursor([0, 1, 2 ** 40, randomUUID()]) }],
    ['lat', { sort: 'distance', lng: 0 }],
    ['city', { city: 'Atlântida' }],
    ['q', { q: 'a'.repeat(201) }],
  ])('refuses an invalid %s', async (field, query) => {
    const error = await api.callForError(offerApi.searchOffers, { query });

    expect([error.status, Object.keys(error.fields ?? {})]).toEqual([400, [field]]);
  });
});
