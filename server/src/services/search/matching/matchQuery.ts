import type { IndexedProvider, IndexedService, SearchIndex } from '../indexing/searchIndex';
import { matchProviders, type ProviderMatch } from './matchProviders';
import { matchServices, type ServiceTier } from './matchServices';
import { isUnknownWord, joinSplitWords, resolveWords, splitQuery, type QueryWord } from './parseQuery';

const MAX_SERVICE_TIER_COUNT = 3;
const PROVIDER_TIER_OFFSET = 100;

/** One reading of a query. A null list does not restrict the offers. */
export interface MatchTier {
  /** Identifies the tier in a cursor. */
  key: number;
  services: IndexedService[] | null;
  providers: IndexedProvider[] | null;
}

function convertServiceTiers(tiers: ServiceTier[], providers: IndexedProvider[] | null = null): MatchTier[] {
  const keyOffset = providers ? PROVIDER_TIER_OFFSET : 0;
  return tiers
    .slice(0, MAX_SERVICE_TIER_COUNT)
    .map(({ penalty, services }) => ({ key: keyOffset + penalty, services, providers }));
}

function convertProviderMatch({ providers, serviceTiers }: ProviderMatch): MatchTier[] {
  return serviceTiers
    ? convertServiceTiers(serviceTiers, providers)
    : [{ key: PROVIDER_TIER_OFFSET, services: null, providers }];
}

function matchAllWords(index: SearchIndex, words: QueryWord[]): MatchTier[] {
  if (words.some(isUnknownWord)) return [];
  const serviceTiers = matchServices(index, words);
  const providerMatch = matchProviders(index, words);
  if (!providerMatch) return convertServiceTiers(serviceTiers);

  const { precision } = providerMatch;
  const [bestTier] = serviceTiers;
  const prefersProvider = precision === 'fullName' || (precision === 'words' && !bestTier?.isStrong);
  if (prefersProvider) return [...convertProviderMatch(providerMatch), ...convertServiceTiers(serviceTiers)];
  return bestTier ? convertServiceTiers(serviceTiers) : convertProviderMatch(providerMatch);
}

/** Ignores unknown words if the others name a whole service, as in "hemograma para meu sogro". */
function matchKnownWords(index: SearchIndex, words: QueryWord[]): MatchTier[] {
  const knownWords = words.filter((word) => !isUnknownWord(word) || /\d/.test(word.text));
  const isMostlyKnown = knownWords.length < words.length && knownWords.length * 2 >= words.length;
  return isMostlyKnown ? convertServiceTiers(matchServices(index, knownWords, true)) : [];
}

/**
 * Returns the readings of `text`, best first. A search shows only the first one that has offers.
 * `isPartial` says that the member is still typing the last word.
 */
export function matchQuery(index: SearchIndex, text: string, isPartial = false): MatchTier[] {
  const texts = splitQuery(text);
  const words = resolveWords(index, texts, isPartial);
  let tiers = matchAllWords(index, words);
  if (tiers.length === 0)
    tiers = matchAllWords(index, resolveWords(index, joinSplitWords(index, texts), true));
  return tiers.length > 0 ? tiers : matchKnownWords(index, words);
}
