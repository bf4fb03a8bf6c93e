import type { IndexedProvider, IndexedService, SearchIndex } from '../indexing/searchIndex';
import { BODY_PART_STEMS } from '../indexing/vocabulary';
import { matchProviders, type ProviderMatch } from './matchProviders';
import { matchServices, type ServiceTier } from './matchServices';
import { isUnknownWord, joinSplitWords, resolveWords, splitQuery, type QueryWord } from './parseQuery';

const MAX_SERVICE_TIER_COUNT = 3;
const PROVIDER_TIER_OFFSET = 100;
const LIST_SEPARATOR = /[,;+]|\s(?:e|ou|and|or)\s/i;
const MAX_LIST_LENGTH = 8;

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

/** Decides between two readings of the same words, such as a service and a clinic that is named after it. */
function prefersProvider(
  index: SearchIndex,
  words: QueryWord[],
  match: ProviderMatch,
  bestTier: ServiceTier,
): boolean {
  const stems = words.flatMap((word) => word.stems);
  if (match.precision === 'fullName') {
    const phrases = stems.flatMap((stem) => index.phrasesByStem.get(stem) ?? []);
    return !phrases.some((phrase) => stems.every((stem) => phrase.stems.includes(stem)));
  }
  return (
    match.precision === 'words' &&
    !bestTier.isStrong &&
    stems.some((stem) => !index.vocabularyStems.has(stem))
  );
}

function matchAllWords(index: SearchIndex, words: QueryWord[]): MatchTier[] {
  if (words.some(isUnknownWord)) return [];
  const serviceTiers = matchServices(index, words);
  const providerMatch = matchProviders(index, words);
  const [bestTier] = serviceTiers;
  const isProviderFirst =
    providerMatch && (!bestTier || prefersProvider(index, words, providerMatch, bestTier));
  return [
    ...(isProviderFirst ? convertProviderMatch(providerMatch) : []),
    ...convertServiceTiers(serviceTiers),
  ];
}

/** Ignores unknown words if the others name a whole service, as in "hemograma para meu sogro". */
function matchKnownWords(index: SearchIndex, words: QueryWord[]): MatchTier[] {
  const knownWords = words.filter((word) => !isUnknownWord(word) || /\d/.test(word.text));
  const isMostlyKnown = knownWords.length < words.length && knownWords.length * 2 >= words.length;
  return isMostlyKnown ? convertServiceTiers(matchServices(index, knownWords, true)) : [];
}

/** Finds a service that is the same for every body part, as in "fisioterapia no joelho". */
function matchWithoutBodyParts(index: SearchIndex, words: QueryWord[]): MatchTier[] {
  const hasBodyPart = (stems: string[]) => stems.some((stem) => BODY_PART_STEMS.has(stem));
  const otherWords = words.filter((word) => !hasBodyPart(word.stems));
  const [bestTier] = otherWords.length < words.length ? matchServices(index, otherWords, true) : [];
  const services = bestTier?.services.filter((service) => !hasBodyPart(service.nameStems)) ?? [];
  return services.length > 0 ? [{ key: 0, services, providers: null }] : [];
}

/** Finds each service of a list, as in "ureia e creatinina". */
function matchList(index: SearchIndex, text: string): MatchTier[] {
  const items = text.split(LIST_SEPARATOR);
  if (items.length < 2 || items.length > MAX_LIST_LENGTH) return [];
  const services = new Set<IndexedService>();
  for (const item of items) {
    const [bestTier] = matchServices(index, resolveWords(index, splitQuery(item), false));
    if (!bestTier?.isStrong) return [];
    for (const service of bestTier.services) services.add(service);
  }
  return [{ key: 0, services: [...services], providers: null }];
}

/**
 * Returns the readings of `text`, best first. A search shows only the first one that has offers.
 * `isPartial` says that the member is still typing the last word.
 */
export function matchQuery(index: SearchIndex, text: string, isPartial = false): MatchTier[] {
  const texts = splitQuery(text);
  const words = resolveWords(index, texts, isPartial);
  const strategies = [
    () => matchAllWords(index, words),
    () => matchAllWords(index, resolveWords(index, joinSplitWords(index, texts), true)),
    () => matchList(index, text),
    () => matchKnownWords(index, words),
    () => matchWithoutBodyParts(index, words),
  ];
  for (const runStrategy of strategies) {
    const tiers = runStrategy();
    if (tiers.length > 0) return tiers;
  }
  return [];
}
