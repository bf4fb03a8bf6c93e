import type { Category, OfferSearchQuery } from '@buriti/contracts/api/offers';
import type { Page } from '@buriti/contracts/endpoint';
import * as z from 'zod';
import type { DatabaseContext } from '../../context';
import { buildPage, CURSOR_VALUE_SCHEMAS, decodeCursor, PAGE_SIZE } from '../../db/pagination';
import type { OfferSummaryRow } from '../offers/offerSummaries';
import { runWithCurrentIndex, type VersionedResult } from './indexing/currentIndex';
import type { SearchIndex } from './indexing/searchIndex';
import { matchQuery, type MatchTier } from './matching/matchQuery';
import { planSearch } from './planSearch';
import { getSearchStatement, NO_DISTANCE } from './searchStatement';

const UNRESTRICTED_TIER: MatchTier = { key: 0, services: null, providers: null };

const cursorSchema = z
  .tuple([
    z.int(),
    z.number().min(0).max(NO_DISTANCE),
    CURSOR_VALUE_SCHEMAS.integer,
    CURSOR_VALUE_SCHEMAS.uuid,
  ])
  .transform(([tierKey, distance, price, id]) => ({ tierKey, distance, price, id }));
type Cursor = z.output<typeof cursorSchema>;

const START_POSITION = { distance: -1, price: 0, id: '00000000-0000-0000-0000-000000000000' };

async function fetchTierPage(
  { db, clock }: DatabaseContext,
  index: SearchIndex,
  query: OfferSearchQuery,
  tier: MatchTier,
  position: Omit<Cursor, 'tierKey'> = START_POSITION,
): Promise<VersionedResult<Page<OfferSummaryRow>>> {
  const { shape, keys } = planSearch(index, tier, query);
  const selectOffers = getSearchStatement(shape);
  const [row] = await selectOffers(db, {
    city: query.city ?? '',
    lat: query.lat ?? 0,
    lng: query.lng ?? 0,
    afterDistance: position.distance,
    afterPrice: position.price,
    afterCheapestPrice: position.distance === NO_DISTANCE ? position.price : 0,
    afterId: position.id,
    now: clock.now(),
    ...keys,
  });
  const page = buildPage(row?.offers ?? [], PAGE_SIZE, (offer) => [
    tier.key,
    offer.distance,
    offer.member_price_cents,
    offer.id,
  ]);
  return { version: row?.version, result: page };
}

function restrictTier(tier: MatchTier, category: Category | undefined): MatchTier {
  if (!category || !tier.services) return tier;
  return { ...tier, services: tier.services.filter((service) => service.category === category) };
}

/** Returns a page of the best tier that has offers under the filters. Later pages stay in that tier. */
export async function searchOffers(
  context: DatabaseContext,
  query: OfferSearchQuery,
): Promise<Page<OfferSummaryRow>> {
  const cursor = query.cursor === undefined ? undefined : decodeCursor(query.cursor, cursorSchema);
  return runWithCurrentIndex(context.db, async (index) => {
    const tiers = (query.q ? matchQuery(index, query.q) : [UNRESTRICTED_TIER])
      .map((tier) => restrictTier(tier, query.category))
      .filter((tier) => tier.services?.length !== 0 && (!cursor || tier.key === cursor.tierKey));
    let attempt: VersionedResult<Page<OfferSummaryRow>> = {
      version: undefined,
      result: { data: [], nextCursor: null },
    };
    for (const tier of tiers) {
      attempt = await fetchTierPage(context, index, query, tier, cursor);
      if (attempt.result.data.length > 0) break;
    }
    return attempt;
  });
}
