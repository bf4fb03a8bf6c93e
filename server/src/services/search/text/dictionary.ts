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
  const foreignLetterCount = countBits(typed.letterMask & ~known.letterMask);
  const missingLetterCount = countBits(known.letterMask & ~typed.letterMask);
  if (foreignLetterCount > maxEdits || missingLetterCount > maxEdits) return Infinity;
  // In a short word, a changed letter usually makes another real word: "carro" is not "carpo".
  const changesLetter = foreignLetterCount > 0 || (missingLetterCount > 0 && length === known.text.length);
  if (changesLetter && length < MIN_LENGTH_FOR_SUBSTITUTION) return Infinity;
  return getEditDistance(typed.text, known.text, maxEdits);
}

/** A misspelling is compared only with words of similar length that start or end with the same sound. */
function getBucketKeys({ phonetic }: Entry, length: number): string[] {
  return [`${length}^${phonetic.text.slice(0, 1)}`, `${length}$${phonetic.text.slice(-3)}`];
}

function appendEntry(buckets: Map<string, Entry[]>, key: string, entry: Entry): void {
  const entries = buckets.get(key) ?? [];
  entries.push(entry);
  buckets.set(key, entries);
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
  readonly #entriesBySound = new Map<string, Entry[]>();

  addWord(word: string): void {
    if (this.#words.has(word)) return;
    this.#words.add(word);
    this.#stems.add(stemWord(word));
    // A number is never completed or corrected: a nearly equal code names another service.
    if (/^\d+$/.test(word)) return;
    const entry = createEntry(word);
    appendEntry(this.#entriesByPrefix, word.slice(0, MIN_PREFIX_LENGTH), entry);
    for (const key of getBucketKeys(entry, entry.written.text.length))
      appendEntry(this.#entriesBySound, key, entry);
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
      for (const key of getBucketKeys(typed, knownLength)) {
        for (const known of this.#entriesBySound.get(key) ?? []) {
          const distance = getSpellingDistance(typed, known);
          if (distance < minDistance) [minDistance, stems] = [distance, []];
          if (distance === minDistance) stems.push(known.stem);
        }
      }
    }
    return [...new Set(stems)];
  }
}
