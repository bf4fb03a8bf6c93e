// Applied in order. Each rule merges spellings that sound alike in Brazilian Portuguese.
const PHONETIC_RULES: [pattern: RegExp, replacement: string][] = [
  [/ph/g, 'f'],
  [/[cs]h/g, 'x'],
  [/([ln])h/g, '$1i'],
  [/h/g, ''],
  [/y/g, 'i'],
  [/w/g, 'v'],
  [/[sx]?c(?=[ei])|c(?=ao$)|z/g, 's'],
  [/^ex(?=[aeiou])|ex(?=[cpt])/g, 'es'],
  [/qu?|k/g, 'c'],
  [/g(?=[ei])/g, 'j'],
  [/m(?![aeiou])/g, 'n'],
  [/l(?![aeioul])/g, 'u'],
  [/(.)\1+/g, '$1'],
];

export function getPhoneticKey(word: string): string {
  return PHONETIC_RULES.reduce((key, rule) => key.replace(...rule), word);
}

/**
 * Counts the insertions, deletions, substitutions and adjacent transpositions that turn `from` into `to`.
 * Returns Infinity if the count exceeds `maxEdits`.
 */
export function getEditDistance(from: string, to: string, maxEdits: number): number {
  if (from === to) return 0;
  if (maxEdits === 0 || Math.abs(from.length - to.length) > maxEdits) return Infinity;
  let start = 0;
  while (from[start] === to[start]) start++;
  const isTransposed = from[start] === to[start + 1] && from[start + 1] === to[start];
  const restDistance = Math.min(
    getEditDistance(from.slice(start), to.slice(start + 1), maxEdits - 1),
    getEditDistance(from.slice(start + 1), to.slice(start), maxEdits - 1),
    getEditDistance(from.slice(start + 1), to.slice(start + 1), maxEdits - 1),
    isTransposed ? getEditDistance(from.slice(start + 2), to.slice(start + 2), maxEdits - 1) : Infinity,
  );
  return restDistance + 1;
}

/** One bit for each distinct letter of `word`. */
export function getLetterMask(word: string): number {
  let mask = 0;
  for (let index = 0; index < word.length; index++) mask |= 1 << (word.charCodeAt(index) % 32);
  return mask;
}

export function countBits(mask: number): number {
  let bitCount = 0;
  for (let rest = mask; rest !== 0; rest &= rest - 1) bitCount++;
  return bitCount;
}
