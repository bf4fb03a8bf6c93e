import { normalizeText } from '@buriti/contracts/rules/text';
import { LETTERED_NOUNS, STOP_WORDS } from './wordLists';

const stopWords = new Set(STOP_WORDS);
const letteredNouns = new Set(LETTERED_NOUNS);

// The first matching rule applies.
const PLURAL_RULES: [suffix: RegExp, replacement: string][] = [
  [/(?<=..)[oa]es$/, 'ao'],
  [/(?<=..[aeo])is$/, 'l'],
  [/(?<=..)ns$/, 'm'],
  [/(?<=[aeiou][rz])es$/, ''],
  [/(?<=.[aeiou]|[a-z]{3})s$/, ''],
];

export function singularizeWord(word: string): string {
  if (!word.endsWith('s')) return word;
  const rule = PLURAL_RULES.find(([suffix]) => suffix.test(word));
  return rule ? word.replace(...rule) : word;
}

/** Removes number and gender. Short words keep their last vowel, which separates "colo" from "cola". */
export function stemWord(word: string): string {
  const singular = singularizeWord(word);
  return singular.length > 4 && /[ao]$/.test(singular) ? singular.slice(0, -1) : singular;
}

/** Splits `text` into lowercase words without accents. A punctuated TUSS code (4.03.04.36-1) is one word. */
export function splitText(text: string): string[] {
  return (
    normalizeText(text)
      .replace(/\b(\d)\.(\d\d)\.(\d\d)\.(\d\d)-?(\d)\b/g, '$1$2$3$4$5')
      .replace(/[ºª]/g, '')
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

export function isStopWord(word: string, previousWord = ''): boolean {
  return stopWords.has(word) && !(word.length === 1 && letteredNouns.has(previousWord));
}

export function tokenizeText(text: string): string[] {
  return splitText(text).filter((word, index, words) => !isStopWord(word, words[index - 1]));
}
