import { CATEGORIES, type Category, type OfferSearchQuery } from '@buriti/contracts/api/offers';
import type { Page } from '@buriti/contracts/endpoint';
import * as z from 'zod';
import type { DatabaseContext } from '../../context';
import { buildPage, CURSOR_VALUE_SCHEMAS, decodeCursor, PAGE_SIZE } from '../../db/pagination';
import type { OfferSummaryRow } from '../offers/offerSummaries';
import { runWithCurrentIndex, type VersionedResult } from './indexing/currentIndex';
import { matchQuery, type MatchTier } from './matching/matchQuery';
import { getSearchStatement, NO_DISTANCE, type SearchShape } from './searchStatement';

/** Above this many keys, one filtered scan for each category is cheaper than one index probe for each key. */
const MAX_KEY_COUNT = 50;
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

interface IndexKeys {
  keyColumn: SearchShape['keyColumn'];
  onSiteKeys: string[] | number[];
  remoteKeys: string[] | number[];
}

function isOnSite(category: Category): boolean {
  return category !== 'telemedicine';
}

function chooseIndexKeys({ services, providers }: MatchTier, categories: Category[]): IndexKeys {
  if (providers && providers.length <= MAX_KEY_COUNT) {
    const ids = providers.map(({ id }) => id);
    return { keyColumn: 'provider_id', onSiteKeys: ids, remoteKeys: categories.every(isOnSite) ? [] : ids };
  }
  if (services && services.length <= MAX_KEY_COUNT) {
    return {
      keyColumn: 'service_id',
      onSiteKeys: services.filter(({ category }) => isOnSite(category)).map(({ id }) => id),
      remoteKeys: services.filter(({ category }) => !isOnSite(category)).map(({ id }) => id),
    };
  }
  const matchedCategories = categories.filter(
    (category) => services?.some((service) => service.category === category) ?? true,
  );
  return {
    keyColumn: 'category',
    onSiteKeys: matchedCategories.filter(isOnSite),
    remoteKeys: matchedCategories.filter((category) => !isOnSite(category)),
  };
}

async function fetchTierPage(
  { db, clock }: DatabaseContext,
  query: OfferSearchQuery,
  tier: MatchTier,
  position: Omit<Cursor, 'tierKey'> = START_POSITION,
): Promise<VersionedResult<Page<OfferSummaryRow>>> {
  const categories = query.category ? [query.category] : [...CATEGORIES];
  const { keyColumn, onSiteKeys, remoteKeys } = chooseIndexKeys(tier, categories);
  const selectOffers = getSearchStatement({
    keyColumn,
    filtersServices: tier.services !== null && keyColumn !== 'service_id',
    filtersProviders: tier.providers !== null && keyColumn !== 'provider_id',
    filtersCity: query.city !== undefined,
    includesRemote: remoteKeys.length > 0,
    sortsByDistance: query.sort === 'distance',
  });
  const [row] = await selectOffers(db, {
    onSiteKeys,
    remoteKeys,
    onSiteCategories: categories.filter(isOnSite),
    serviceIds: tier.services?.map(({ id }) => id) ?? [],
    providerIds: tier.providers?.map(({ id }) => id) ?? [],
    city: query.city ?? '',
    lat: query.lat ?? 0,
    lng: query.lng ?? 0,
    afterDistance: position.distance,
    afterPrice: position.price,
    afterCheapestPrice: position.distance === NO_DISTANCE ? position.price : 0,
    afterId: position.id,
    now: clock.now(),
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
  const text = query.q;
  if (!text) return (await fetchTierPage(context, query, UNRESTRICTED_TIER, cursor)).result;

  return runWithCurrentIndex(context.db, async (index) => {
    const tiers = matchQuery(index, text)
      .map((tier) => restrictTier(tier, query.category))
      .filter((tier) => tier.services?.length !== 0 && (!cursor || tier.key === cursor.tierKey));
    let attempt: VersionedResult<Page<OfferSummaryRow>> = {
      version: undefined,
      result: { data: [], nextCursor: null },
    };
    for (const tier of tiers) {
      attempt = await fetchTierPage(context, query, tier, cursor);
      if (attempt.result.data.length > 0) break;
    }
    return attempt;
  });
}
