import { expect, test } from 'vitest';
import { buildSearchIndex } from './indexing/searchIndex';
import { matchQuery } from './matching/matchQuery';
import { planSearch } from './planSearch';

const SMALL_CITY = 'Olinda, PE';
const SERVICE_DEFAULTS = { category: 'lab', specialty: '', tuss_code: '' } as const;

const index = await buildSearchIndex({
  version: 1,
  services: [
    { ...SERVICE_DEFAULTS, id: 1, name: 'Hemograma', offer_count: 2000 },
    { ...SERVICE_DEFAULTS, id: 2, name: 'Ferritina', offer_count: 100 },
    { ...SERVICE_DEFAULTS, id: 3, name: 'Teleconsulta', category: 'telemedicine', offer_count: 2000 },
  ],
  providers: Array.from({ length: 2000 }, (_, providerIndex) => ({
    id: String(providerIndex),
    name: 'Clínica Aroeira',
    neighbourhood: 'Centro',
    city: providerIndex < 10 ? SMALL_CITY : 'São Paulo, SP',
  })),
  terms: [],
});

test.each([
  { subject: 'a common service', q: 'hemograma', expectedScan: 'nearest' },
  { subject: 'a common service in a small city', q: 'hemograma', city: SMALL_CITY, expectedScan: 'sorted' },
  { subject: 'a rare service', q: 'ferritina', expectedScan: 'sorted' },
  { subject: 'telemedicine', q: 'teleconsulta', expectedScan: 'cheapest' },
])('a search by distance for $subject uses the $expectedScan scan', ({ q, city, expectedScan }) => {
  const query = { city, sort: 'distance', lat: -8, lng: -35 } as const;

  const [plan] = matchQuery(index, q).map((tier) => planSearch(index, tier, query));

  expect(plan?.shape.scan).toBe(expectedScan);
});
