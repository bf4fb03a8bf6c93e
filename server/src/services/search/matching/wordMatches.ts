import {
  combineFlags,
  IN_CONTEXT,
  MODIFIERS,
  QUALITY_FLAGS,
  WHOLE_WORD,
  type Postings,
} from '../indexing/postings';
import type { SearchIndex } from '../indexing/searchIndex';
import type { Concept } from '../indexing/vocabulary';
import { countBits } from '../text/spelling';
import type { QueryWord } from './parseQuery';

/** The services that some words of the query match, literally or as a vocabulary phrase. */
interface WordMatch {
  /** One bit for each query word that the match accounts for. */
  wordMask: number;
  postings: Postings;
  /** Quality flags that the match cannot give. */
  clearedFlags: number;
}

/** Gives the services of a concept. `isNested` says that its words are part of a longer phrase in the query. */
type ConceptResolver = (concept: Concept, isNested: boolean) => Postings;

function findLiteralMatches(index: SearchIndex, words: QueryWord[]): WordMatch[] {
  const matches: WordMatch[] = [];
  words.forEach((word, wordIndex) => {
    for (const stem of [...word.stems, ...word.completions]) {
      const postings = index.postingsByStem.get(stem);
      const clearedFlags = word.stems.includes(stem) ? 0 : WHOLE_WORD;
      if (postings) matches.push({ wordMask: 1 << wordIndex, postings, clearedFlags });
    }
  });
  return matches;
}

/** Assigns a different query word to each stem of a phrase, in any order. */
function alignPhrase(stems: string[], words: QueryWord[]): Omit<WordMatch, 'postings'> | undefined {
  let wordMask = 0;
  let clearedFlags = 0;
  const isUnassigned = (wordIndex: number) => (wordMask & (1 << wordIndex)) === 0;
  for (const stem of stems) {
    let wordIndex = words.findIndex((word, index) => isUnassigned(index) && word.stems.includes(stem));
    if (wordIndex < 0) {
      wordIndex = words.findIndex((word, index) => isUnassigned(index) && word.completions.includes(stem));
      clearedFlags = WHOLE_WORD;
    }
    if (wordIndex < 0) return undefined;
    wordMask |= 1 << wordIndex;
  }
  return { wordMask, clearedFlags };
}

function findPhraseMatches(
  index: SearchIndex,
  words: QueryWord[],
  getPostings: ConceptResolver,
): WordMatch[] {
  const phrases: (Omit<WordMatch, 'postings'> & { concept: Concept })[] = [];
  for (const word of words) {
    for (const stem of [...word.stems, ...word.completions]) {
      for (const { stems, concept } of index.phrasesByStem.get(stem) ?? []) {
        const alignment = stems.length <= words.length && alignPhrase(stems, words);
        if (alignment) phrases.push({ concept, ...alignment });
      }
    }
  }
  const wholePhrases = phrases.filter((phrase) => phrase.clearedFlags === 0);
  return phrases.map(({ concept, wordMask, clearedFlags }) => {
    const isNested = wholePhrases.some(
      (other) => other.wordMask !== wordMask && (other.wordMask & wordMask) === wordMask,
    );
    return { wordMask, postings: getPostings(concept, isNested), clearedFlags };
  });
}

interface WordGroup {
  role: QueryWord['role'];
  matches: WordMatch[];
}

function countPostings({ matches }: WordGroup): number {
  return matches.reduce((count, match) => count + match.postings.size, 0);
}

/** Returns the flags of the service over all words, or undefined if it lacks a required word. */
function getServiceFlags(groups: WordGroup[], serviceIndex: number): number | undefined {
  let serviceFlags = QUALITY_FLAGS;
  for (const { role, matches } of groups) {
    let wordFlags = 0;
    for (const match of matches) wordFlags |= (match.postings.get(serviceIndex) ?? 0) & ~match.clearedFlags;
    if (role === 'required') {
      if (wordFlags === 0) return undefined;
      serviceFlags = combineFlags(serviceFlags, wordFlags);
    } else if (wordFlags === 0) {
      if (role === 'modifier') serviceFlags &= ~MODIFIERS;
      if (matches.some((match) => countBits(match.wordMask) > 1)) serviceFlags &= ~IN_CONTEXT;
    }
  }
  return serviceFlags;
}

/** Returns the services that match every required word. */
export function matchWords(index: SearchIndex, words: QueryWord[], getPostings: ConceptResolver): Postings {
  const matches = [...findLiteralMatches(index, words), ...findPhraseMatches(index, words, getPostings)];
  const hasRequiredWord = words.some((word) => word.role === 'required');
  const groups = words.map((word, wordIndex): WordGroup => ({
    role: hasRequiredWord ? word.role : 'required',
    matches: matches.filter((match) => match.wordMask & (1 << wordIndex)),
  }));
  const [rarestGroup] = groups
    .filter((group) => group.role === 'required')
    .sort((left, right) => countPostings(left) - countPostings(right));

  const result: Postings = new Map();
  for (const match of rarestGroup?.matches ?? []) {
    for (const serviceIndex of match.postings.keys()) {
      const flags = result.has(serviceIndex) ? undefined : getServiceFlags(groups, serviceIndex);
      if (flags !== undefined) result.set(serviceIndex, flags);
    }
  }
  return result;
}
