import { countBits, getEditDistance, getLetterMask, getPhoneticKey } from './spelling';
import { singularizeWord, stemWord } from './tokenize';

const MIN_PREFIX_LENGTH = 2;
const MIN_CORRECTABLE_LENGTH = 4;
const MIN_LENGTH_FOR_SUBSTITUTION = 6;
const MIN_LENGTH_FOR_TWO_EDITS = 9;

interface Spelling {
  text: string;
  letterMask: number;
}

interface Entry {
  stem: string;
  written: Spelling;
  phonetic: Spelling;
}

function createEntry(word: string): Entry {
  const text = singularizeWord(word);
  const phoneticKey = getPhoneticKey(text);
  return {
    stem: stemWord(word),
    written: { text, letterMask: getLetterMask(text) },
    phonetic: { text: phoneticKey, letterMask: getLetterMask(phoneticKey) },
  };
}

/** Returns the edit distance, or Infinity if it exceeds what a typo in a word of this length explains. */
function countTypos(typed: Spelling, known: Spelling): number {
  const { length } = typed.text;
  const maxEdits = length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  // In a short word, a changed letter usually makes another real word: "carro" is not "carpo".
  const maxForeignLetters = length >= MIN_LENGTH_FOR_SUBSTITUTION ? maxEdits : 0;
  if (
    Math.abs(length - known.text.length) > maxEdits ||
    countBits(typed.letterMask & ~known.letterMask) > maxForeignLetters ||
    countBits(known.letterMask & ~typed.letterMask) > maxEdits
  ) {
    return Infinity;
  }
  const distance = getEditDistance(typed.text, known.text);
  return distance <= maxEdits ? distance : Infinity;
}

function getSpellingDistance(typed: Entry, known: Entry): number {
  if (typed.phonetic.text === known.phonetic.text) return 0;
  const writtenDistance = countTypos(typed.written, known.written);
  if (typed.phonetic.text.length < MIN_LENGTH_FOR_SUBSTITUTION) return writtenDistance;
  // A typo on top of a phonetic slip ranks after a typo alone.
  return Math.min(writtenDistance, countTypos(typed.phonetic, known.phonetic) + 0.5);
}

/** Every word that a search can match. Lookups return stems. */
export class Dictionary {
  readonly #words = new Set<string>();
  readonly #stems = new Set<string>();
  readonly #entriesByPrefix = new Map<string, Entry[]>();
  readonly #entriesByLength: Entry[][] = [];

  addWord(word: string): void {
    if (this.#words.has(word)) return;
    this.#words.add(word);
    this.#stems.add(stemWord(word));
    // A number is never completed or corrected: a nearly equal code names another service.
    if (/^\d+$/.test(word)) return;
    const entry = createEntry(word);
    const prefix = word.slice(0, MIN_PREFIX_LENGTH);
    const prefixEntries = this.#entriesByPrefix.get(prefix) ?? [];
    prefixEntries.push(entry);
    this.#entriesByPrefix.set(prefix, prefixEntries);
    (this.#entriesByLength[entry.written.text.length] ??= []).push(entry);
  }

  hasStem(stem: string): boolean {
    return this.#stems.has(stem);
  }

  findCompletions(prefix: string): string[] {
    const entries = this.#entriesByPrefix.get(prefix.slice(0, MIN_PREFIX_LENGTH)) ?? [];
    return entries.filter(({ written }) => written.text.startsWith(prefix)).map(({ stem }) => stem);
  }

  /** Returns the words that are nearest to the misspelt `word`. */
  findCorrections(word: string): string[] {
    if (word.length < MIN_CORRECTABLE_LENGTH || /\d/.test(word)) return [];
    const typed = createEntry(word);
    const { length } = typed.written.text;
    let minDistance = Number.MAX_VALUE;
    let stems: string[] = [];
    for (let knownLength = length - 2; knownLength <= length + 2; knownLength++) {
      for (const known of this.#entriesByLength[knownLength] ?? []) {
        const distance = getSpellingDistance(typed, known);
        if (distance < minDistance) [minDistance, stems] = [distance, []];
        if (distance === minDistance) stems.push(known.stem);
      }
    }
    return stems;
  }
}
