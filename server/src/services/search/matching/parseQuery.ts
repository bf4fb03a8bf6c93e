import type { SearchIndex } from '../indexing/searchIndex';
import { GENERIC_STEMS, MODIFIER_STEMS } from '../indexing/vocabulary';
import { Dictionary } from '../text/dictionary';
import { splitText, stemWord, tokenizeText } from '../text/tokenize';
import { STOP_WORDS } from '../text/wordLists';

// A set of query words is a 32-bit mask.
const MAX_WORD_COUNT = 30;
const MIN_INNER_PREFIX_LENGTH = 3;

export interface QueryWord {
  text: string;
  /** The word's own stem, or its corrections if it is misspelt. */
  stems: string[];
  /** Stems of the longer words that start with it. */
  completions: string[];
  role: 'required' | 'modifier' | 'generic';
}

const stopWordDictionary = new Dictionary();
for (const word of STOP_WORDS) stopWordDictionary.addWord(word);

function getRole(stems: string[]): QueryWord['role'] {
  if (stems.some((stem) => GENERIC_STEMS.has(stem))) return 'generic';
  return stems.some((stem) => MODIFIER_STEMS.has(stem)) ? 'modifier' : 'required';
}

function resolveWord(
  { dictionary, vocabularyStems }: SearchIndex,
  text: string,
  isPartial: boolean,
): QueryWord {
  const stem = stemWord(text);
  const isPrefix = isPartial || (text.length >= MIN_INNER_PREFIX_LENGTH && !vocabularyStems.has(stem));
  const completions = isPrefix ? dictionary.findCompletions(text).filter((other) => other !== stem) : [];
  // A known word is never corrected: "urologista" must not find "neurologista".
  let stems = dictionary.hasStem(stem) ? [stem] : [];
  if (stems.length === 0 && completions.length === 0) stems = dictionary.findCorrections(text);
  return { text, stems, completions, role: getRole(stems) };
}

export function isUnknownWord(word: QueryWord): boolean {
  return word.stems.length === 0 && word.completions.length === 0;
}

function isMisspeltStopWord(word: QueryWord): boolean {
  return isUnknownWord(word) && stopWordDictionary.findCorrections(word.text).length > 0;
}

export function splitQuery(text: string): string[] {
  const words = [...new Set(tokenizeText(text))].slice(0, MAX_WORD_COUNT);
  // A lone stop word may be the start of a name, as "para" is of "parasitológico".
  const rawWords = words.length === 0 ? splitText(text) : [];
  return rawWords.length === 1 ? rawWords : words;
}

/** Joins adjacent words that spell a known word, as in "eletro cardiograma". */
export function joinSplitWords({ dictionary }: SearchIndex, words: string[]): string[] {
  const joinedWords: string[] = [];
  for (const word of words) {
    const joinedWord = `${joinedWords.at(-1) ?? ''}${word}`;
    if (dictionary.hasStem(stemWord(joinedWord))) joinedWords.splice(-1, 1, joinedWord);
    else joinedWords.push(word);
  }
  return joinedWords;
}

/** With `isLastWordPartial`, the last word is completed even if it is a word by itself. */
export function resolveWords(index: SearchIndex, words: string[], isLastWordPartial: boolean): QueryWord[] {
  return words
    .map((word, wordIndex) => resolveWord(index, word, isLastWordPartial && wordIndex === words.length - 1))
    .filter((word) => !isMisspeltStopWord(word));
}
