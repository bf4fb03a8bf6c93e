import { CATEGORIES, type Category, type OfferSearchQuery } from '@buriti/contracts/api/offers';
import { PAGE_SIZE } from '../../db/pagination';
import type { IndexedService, SearchIndex } from './indexing/searchIndex';
import type { MatchTier } from './matching/matchQuery';
import type { SearchKeys, SearchShape } from './searchStatement';

/** Above this many keys, one filtered scan for each category is cheaper than one index probe for each key. */
const MAX_KEY_COUNT = 50;
// Measured costs of the nearest-provider scan, in units of one sorted index entry.
const PROVIDER_SCAN_START_COST = 300;
const PROVIDER_VISIT_COST = 40;

type IndexKeys = Pick<SearchShape, 'keyColumn'> & Pick<SearchKeys, 'onSiteKeys' | 'remoteKeys'>;

function isOnSite(category: Category): boolean {
  return category !== 'telemedicine';
}

function listIds<Id>(items: { id: Id }[] | null): Id[] {
  return items?.map(({ id }) => id) ?? [];
}

function listCategories({ services }: MatchTier, { category }: OfferSearchQuery): readonly Category[] {
  if (services) return [...new Set(services.map((service) => service.category))];
  return category ? [category] : CATEGORIES;
}

function chooseIndexKeys(tier: MatchTier, categories: readonly Category[], city?: string): IndexKeys {
  const { services, providers } = tier;
  if (providers && providers.length <= MAX_KEY_COUNT) {
    return {
      keyColumn: 'provider_id',
      onSiteKeys: listIds(providers.filter((provider) => city === undefined || provider.city === city)),
      remoteKeys: categories.every(isOnSite) ? [] : listIds(providers),
    };
  }
  if (services && services.length <= MAX_KEY_COUNT) {
    return {
      keyColumn: 'service_id',
      onSiteKeys: listIds(services.filter(({ category }) => isOnSite(category))),
      remoteKeys: listIds(services.filter(({ category }) => !isOnSite(category))),
    };
  }
  return {
    keyColumn: 'category',
    onSiteKeys: categories.filter(isOnSite),
    remoteKeys: categories.filter((category) => !isOnSite(category)),
  };
}

function countOnSiteOffers(services: IndexedService[]): number {
  return services.reduce(
    (total, { category, offerCount }) => total + (isOnSite(category) ? offerCount : 0),
    0,
  );
}

/**
 * Sorting reads every entry under the keys. Visiting the nearest providers stops once the page is full, so it
 * is cheaper for a common service. Both return the same rows: outdated counts affect only the speed.
 */
function chooseDistanceScan(
  index: SearchIndex,
  tier: MatchTier,
  {
    keyColumn,
    onSiteCategories,
    city,
  }: Pick<IndexKeys, 'keyColumn'> & { onSiteCategories: Category[]; city?: string },
): SearchShape['scan'] {
  if (onSiteCategories.length === 0) return 'cheapest';
  if (keyColumn === 'provider_id') return 'nearest';

  const { providerCount, providerCountByCity, offerCountByCategory } = index;
  const localProviderCount = city === undefined ? providerCount : (providerCountByCity.get(city) ?? 0);
  const categoryOfferCount = onSiteCategories.reduce(
    (total, category) => total + (offerCountByCategory.get(category) ?? 0),
    0,
  );
  const serviceOfferCount = tier.services ? countOnSiteOffers(tier.services) : categoryOfferCount;
  const keyOfferCount = keyColumn === 'category' ? categoryOfferCount : serviceOfferCount;
  const sortCost = (keyOfferCount * localProviderCount) / providerCount;

  const providerFraction = (tier.providers?.length ?? providerCount) / providerCount;
  const matchesPerProvider = (serviceOfferCount * providerFraction) / providerCount;
  const visitCount = Math.min(PAGE_SIZE / matchesPerProvider, localProviderCount);
  return PROVIDER_SCAN_START_COST + visitCount * PROVIDER_VISIT_COST < sortCost ? 'nearest' : 'sorted';
}

/** Chooses the statement that reads the offers of `tier`, and the keys to bind to it. */
export function planSearch(
  index: SearchIndex,
  tier: MatchTier,
  query: OfferSearchQuery,
): { shape: SearchShape; keys: SearchKeys } {
  const { city, sort } = query;
  const categories = listCategories(tier, query);
  const onSiteCategories = categories.filter(isOnSite);
  const { keyColumn, onSiteKeys, remoteKeys } = chooseIndexKeys(tier, categories, city);
  return {
    shape: {
      keyColumn,
      scan:
        sort === 'distance'
          ? chooseDistanceScan(index, tier, { keyColumn, onSiteCategories, city })
          : 'cheapest',
      filtersServices: tier.services !== null && keyColumn !== 'service_id',
      filtersProviders: tier.providers !== null && keyColumn !== 'provider_id',
      filtersCity: city !== undefined && keyColumn !== 'provider_id',
      includesRemote: remoteKeys.length > 0,
    },
    keys: {
      onSiteKeys,
      remoteKeys,
      onSiteCategories,
      serviceIds: listIds(tier.services),
      providerIds: listIds(tier.providers),
    },
  };
}
