import type { IndexedProvider, SearchIndex } from '../indexing/searchIndex';
import { KIND_STEMS } from '../indexing/vocabulary';
import { stemWord } from '../text/tokenize';
import { PROVIDER_TYPE_WORDS } from '../text/wordLists';
import { matchServices, type ServiceTier } from './matchServices';
import type { QueryWord } from './parseQuery';

const MAX_PROVIDER_WORD_COUNT = 8;

const PROVIDER_TYPE_STEMS = new Set(PROVIDER_TYPE_WORDS.map(stemWord));

export interface ProviderMatch {
  providers: IndexedProvider[];
  /** What the other words of the query match, or null if there are none. */
  serviceTiers: ServiceTier[] | null;
  /** `fullName` if the words spell a provider's whole name, `words` if none is a prefix. */
  precision: 'fullName' | 'words' | 'prefix';
}

function findProviders(index: SearchIndex, stemsByWord: string[][]): IndexedProvider[] {
  const countProviders = (sets: Set<IndexedProvider>[]) => sets.reduce((count, set) => count + set.size, 0);
  const [rarestSets = [], ...otherSets] = stemsByWord
    .map((stems) => stems.flatMap((stem) => index.providersByStem.get(stem) ?? []))
    .sort((left, right) => countProviders(left) - countProviders(right));
  const providers = new Set<IndexedProvider>();
  for (const candidates of rarestSets) {
    for (const provider of candidates) {
      if (otherSets.every((sets) => sets.some((set) => set.has(provider)))) providers.add(provider);
    }
  }
  return [...providers];
}

function matchProviderWords(index: SearchIndex, words: QueryWord[]): Omit<ProviderMatch, 'serviceTiers'> {
  const stemsByWord = words.map((word) => word.stems);
  const providers = findProviders(index, stemsByWord);
  if (providers.length === 0) {
    const completedStems = words.map((word) => [...word.stems, ...word.completions]);
    return { providers: findProviders(index, completedStems), precision: 'prefix' };
  }
  const stems = stemsByWord.flat();
  const isFullName = providers.some(
    ({ nameStems }) => nameStems.length > 1 && nameStems.every((stem) => stems.includes(stem)),
  );
  return { providers, precision: isFullName ? 'fullName' : 'words' };
}

function isProviderType(word: QueryWord): boolean {
  return word.stems.some((stem) => PROVIDER_TYPE_STEMS.has(stem));
}

function isDistinctiveWord(word: QueryWord): boolean {
  return (
    word.role === 'required' && !isProviderType(word) && !word.stems.some((stem) => KIND_STEMS.has(stem))
  );
}

/**
 * Finds the longest run of words that names providers (by name, neighbourhood or city) while the other
 * words name a service.
 */
export function matchProviders(index: SearchIndex, words: QueryWord[]): ProviderMatch | undefined {
  for (let length = Math.min(words.length, MAX_PROVIDER_WORD_COUNT); length > 0; length--) {
    for (let start = words.length - length; start >= 0; start--) {
      const providerWords = words.slice(start, start + length);
      const isWholeQueryWithType = length === words.length && words.some(isProviderType);
      if (!isWholeQueryWithType && !providerWords.some(isDistinctiveWord)) continue;
      const match = matchProviderWords(index, providerWords);
      if (match.providers.length === 0) continue;

      const serviceWords = words.filter((word) => !providerWords.includes(word));
      if (serviceWords.every(isProviderType)) return { ...match, serviceTiers: null };
      // "clínico" has the stem of "clínica", so the words are first tried whole.
      for (const candidateWords of [serviceWords, serviceWords.filter((word) => !isProviderType(word))]) {
        const serviceTiers = matchServices(index, candidateWords);
        if (serviceTiers.length > 0) return { ...match, serviceTiers };
      }
    }
  }
  return undefined;
}
