import {
  DIRECT,
  HEAD,
  IN_CONTEXT,
  MAIN,
  MODIFIERS,
  QUALITY_FLAGS,
  WHOLE_WORD,
  type Postings,
} from '../indexing/postings';
import type { IndexedService, SearchIndex } from '../indexing/searchIndex';
import { getConceptPostings } from './conceptPostings';
import type { QueryWord } from './parseQuery';
import { matchWords } from './wordMatches';

/** Most important first: a match that has a flag outranks every match that lacks it. */
const RANKING_FLAGS = [IN_CONTEXT, HEAD, MAIN, DIRECT, WHOLE_WORD, MODIFIERS];

/** Services that match a query equally well. */
export interface ServiceTier {
  /** 0 is a perfect match. It depends only on the query and the service, so a cursor can carry it. */
  penalty: number;
  /** Whether whole words of the query name what the services are. */
  isStrong: boolean;
  services: IndexedService[];
}

function getPenalty(flags: number): number {
  return RANKING_FLAGS.reduce((penalty, flag) => penalty * 2 + (flags & flag ? 0 : 1), 0);
}

/** A word inside a known phrase keeps only its synonyms, unless nothing matches without its wider meaning. */
function findMatches(index: SearchIndex, words: QueryWord[]): Postings {
  const unrelatedSets: Set<number>[] = [];
  const postings = matchWords(index, words, (concept, isNested) => {
    const { named, all, unrelated } = getConceptPostings(index, concept);
    if (!isNested && unrelated.size > 0) unrelatedSets.push(unrelated);
    return isNested ? named : all;
  });
  if (postings.size === 0)
    return matchWords(index, words, (concept) => getConceptPostings(index, concept).all);
  for (const [serviceIndex, flags] of postings) {
    if (unrelatedSets.some((set) => set.has(serviceIndex))) postings.set(serviceIndex, flags & ~IN_CONTEXT);
  }
  return postings;
}

function isExactName({ nameStems }: IndexedService, words: QueryWord[]): boolean {
  return (
    nameStems.length >= words.length &&
    nameStems.length > 1 &&
    nameStems.every((stem) => words.some((word) => word.stems.includes(stem)))
  );
}

/** Returns the tiers, best first. With `requiresWholeName`, `words` must cover every core word of a name. */
export function matchServices(
  index: SearchIndex,
  words: QueryWord[],
  requiresWholeName = false,
): ServiceTier[] {
  const tiersByPenalty = new Map<number, ServiceTier>();
  for (const [serviceIndex, matchFlags] of findMatches(index, words)) {
    const service = index.services[serviceIndex];
    if (!service) continue;
    const coversWholeName = service.coreMask !== 0 && (matchFlags & service.coreMask) === service.coreMask;
    if (requiresWholeName && !coversWholeName) continue;
    // Once the whole name matches, a word found in a qualifier only narrows the match.
    const flags =
      matchFlags | (coversWholeName ? MAIN : 0) | (isExactName(service, words) ? HEAD | QUALITY_FLAGS : 0);
    const penalty = getPenalty(flags);
    const isStrong = (flags & HEAD) !== 0 && (flags & WHOLE_WORD) !== 0;
    const tier = tiersByPenalty.get(penalty) ?? { penalty, isStrong, services: [] };
    tier.services.push(service);
    tiersByPenalty.set(penalty, tier);
  }
  return [...tiersByPenalty.values()].sort((left, right) => left.penalty - right.penalty);
}
