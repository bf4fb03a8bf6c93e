import { DIRECT, HEAD, IN_CONTEXT, MAIN, MODIFIERS, WHOLE_WORD } from '../indexing/postings';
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

/** Returns the tiers, best first. With `requiresWholeName`, `words` must cover every core word of a name. */
export function matchServices(
  index: SearchIndex,
  words: QueryWord[],
  requiresWholeName = false,
): ServiceTier[] {
  const tiersByPenalty = new Map<number, ServiceTier>();
  for (const [serviceIndex, flags] of matchWords(index, words, (concept) =>
    getConceptPostings(index, concept),
  )) {
    const service = index.services[serviceIndex];
    if (!service) continue;
    const coversWholeName = service.coreMask !== 0 && (flags & service.coreMask) === service.coreMask;
    if (requiresWholeName && !coversWholeName) continue;
    // Once the whole name matches, a word found in a qualifier only narrows the match.
    const penalty = getPenalty(coversWholeName ? flags | MAIN : flags);
    const isStrong = (flags & HEAD) !== 0 && (flags & WHOLE_WORD) !== 0;
    const tier = tiersByPenalty.get(penalty) ?? { penalty, isStrong, services: [] };
    tier.services.push(service);
    tiersByPenalty.set(penalty, tier);
  }
  return [...tiersByPenalty.values()].sort((left, right) => left.penalty - right.penalty);
}
