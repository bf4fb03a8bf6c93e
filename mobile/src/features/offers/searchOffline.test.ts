import { buildOffer, TEST_PROVIDER } from '../../../test/offerFixtures';
import type { SearchCriteria } from './searchCriteria';
import { searchOffline } from './searchOffline';

const MANAUS_PROVIDER = { ...TEST_PROVIDER, city: 'Manaus, AM', lat: -3.1, lng: -60 };
const OFFERS = [
  buildOffer({ id: 'local', memberPriceCents: 9_000 }),
  buildOffer({
    id: 'distant',
    category: 'imaging',
    name: 'Ressonância do crânio',
    memberPriceCents: 7_000,
    provider: MANAUS_PROVIDER,
  }),
  buildOffer({ id: 'online', category: 'telemedicine', memberPriceCents: 5_000 }),
];

function searchIds(criteria: Partial<SearchCriteria>): string[] {
  return searchOffline(OFFERS, { text: '', sortOrigin: null, ...criteria }).map((offer) => offer.id);
}

describe('searchOffline', () => {
  it('sorts by price', () => {
    expect(searchIds({})).toEqual(['online', 'distant', 'local']);
  });

  it('sorts by distance with telemedicine last', () => {
    expect(searchIds({ sortOrigin: TEST_PROVIDER })).toEqual(['local', 'distant', 'online']);
  });

  it('ignores letter case, accents and word order', () => {
    expect(searchIds({ text: 'CRANIO resson' })).toEqual(['distant']);
  });

  it('filters by category', () => {
    expect(searchIds({ category: 'consultation' })).toEqual(['local']);
  });

  it('matches telemedicine in every city', () => {
    expect(searchIds({ city: 'Manaus, AM' })).toEqual(['online', 'distant']);
  });
});
