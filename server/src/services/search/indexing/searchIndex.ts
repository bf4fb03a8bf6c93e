import type { Category } from '@buriti/contracts/api/offers';
import type { ProviderRow, SearchServiceRow, SearchTermRow } from '../../../db/tables/catalogue';
import { processInBatches } from '../../processInBatches';
import { Dictionary } from '../text/dictionary';
import { stemWord, tokenizeText } from '../text/tokenize';
import { GENERIC_WORDS, MODIFIER_WORDS, PROVIDER_TYPE_WORDS } from '../text/wordLists';
import type { ServiceKind } from '../vocabulary/serviceKinds';
import { analyzeService } from './analyzeService';
import { addPosting, type Postings } from './postings';
import { BUILT_IN_CONCEPTS, parseSearchTerm, type Concept } from './vocabulary';

type SearchProviderRow = Pick<ProviderRow, 'id' | 'name' | 'neighbourhood' | 'city'>;

export type CountedServiceRow = SearchServiceRow & { offer_count: number };

interface SearchSource {
  version: number;
  services: CountedServiceRow[];
  providers: SearchProviderRow[];
  terms: Pick<SearchTermRow, 'phrase' | 'targets'>[];
}

export type IndexedService = Pick<SearchServiceRow, 'id' | 'name' | 'category'> & {
  nameStems: string[];
  coreMask: number;
  offerCount: number;
};

export interface IndexedProvider {
  id: string;
  city: string;
  nameStems: string[];
}

export interface ConceptPostings {
  /** Services named with one of the concept's terms. */
  named: Postings;
  /** Those, with the related and fallback services, or the services of its kind. */
  all: Postings;
  unrelated: Set<number>;
}

/**
 * The words of the catalogue and the vocabulary. It holds no prices, visibility or slots. Its offer counts date
 * from the load, and only choose between equivalent statements.
 */
export interface SearchIndex {
  version: number;
  dictionary: Dictionary;
  services: IndexedService[];
  postingsByStem: Map<string, Postings>;
  postingsByKind: Map<ServiceKind, Postings>;
  /** Filled on the first use of each concept. */
  postingsByConcept: Map<Concept, ConceptPostings>;
  providersByStem: Map<string, Set<IndexedProvider>>;
  /** Each phrase is listed under its longest stem. */
  phrasesByStem: Map<string, { stems: string[]; concept: Concept }[]>;
  vocabularyStems: Set<string>;
  offerCountByCategory: Map<Category, number>;
  providerCount: number;
  providerCountByCity: Map<string, number>;
}

function getOrCreateValue<Key, Value>(
  map: Map<Key, Value>,
  key: Key,
  createValue: () => NoInfer<Value>,
): Value {
  const value = map.get(key) ?? createValue();
  map.set(key, value);
  return value;
}

function addService(index: SearchIndex, service: CountedServiceRow): void {
  const { words, coreMask, flagsByKind } = analyzeService(service);
  const serviceIndex = index.services.length;
  const { id, name, category, offer_count: offerCount } = service;
  index.services.push({
    id,
    name,
    category,
    nameStems: tokenizeText(name).map(stemWord),
    coreMask,
    offerCount,
  });
  index.offerCountByCategory.set(category, (index.offerCountByCategory.get(category) ?? 0) + offerCount);
  for (const { word, flags } of words) {
    index.dictionary.addWord(word);
    const postings = getOrCreateValue(index.postingsByStem, stemWord(word), () => new Map());
    addPosting(postings, serviceIndex, flags);
  }
  for (const [kind, flags] of flagsByKind) {
    getOrCreateValue(index.postingsByKind, kind, () => new Map()).set(serviceIndex, flags);
  }
}

function addProvider(index: SearchIndex, { id, name, neighbourhood, city }: SearchProviderRow): void {
  const nameWords = tokenizeText(name);
  const provider = { id, city, nameStems: nameWords.map(stemWord) };
  index.providerCountByCity.set(city, (index.providerCountByCity.get(city) ?? 0) + 1);
  for (const word of [...nameWords, ...tokenizeText(`${neighbourhood} ${city.replace(/, \w\w$/, '')}`)]) {
    index.dictionary.addWord(word);
    getOrCreateValue(index.providersByStem, stemWord(word), () => new Set()).add(provider);
  }
}

function addVocabularyWord(index: SearchIndex, word: string): void {
  index.dictionary.addWord(word);
  index.vocabularyStems.add(stemWord(word));
}

function addConcept(index: SearchIndex, concept: Concept): void {
  for (const words of [...concept.terms, ...concept.aliases]) {
    for (const word of words) addVocabularyWord(index, word);
    const stems = [...new Set(words.map(stemWord))];
    const longestStem = stems.reduce((longest, stem) => (stem.length > longest.length ? stem : longest));
    getOrCreateValue(index.phrasesByStem, longestStem, () => []).push({ stems, concept });
  }
}

export async function buildSearchIndex(source: SearchSource): Promise<SearchIndex> {
  const index: SearchIndex = {
    version: source.version,
    dictionary: new Dictionary(),
    services: [],
    postingsByStem: new Map(),
    postingsByKind: new Map(),
    postingsByConcept: new Map(),
    providersByStem: new Map(),
    phrasesByStem: new Map(),
    vocabularyStems: new Set(),
    offerCountByCategory: new Map(),
    providerCount: source.providers.length,
    providerCountByCity: new Map(),
  };
  for (const word of [...GENERIC_WORDS, ...MODIFIER_WORDS, ...PROVIDER_TYPE_WORDS])
    addVocabularyWord(index, word);
  const concepts = [...BUILT_IN_CONCEPTS, ...source.terms.map(parseSearchTerm)];
  await processInBatches(concepts, (concept) => addConcept(index, concept));
  await processInBatches(source.services, (service) => addService(index, service));
  await processInBatches(source.providers, (provider) => addProvider(index, provider));
  return index;
}
