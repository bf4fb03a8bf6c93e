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

/** Counts the insertions, deletions, substitutions and adjacent transpositions that turn `from` into `to`. */
export function getEditDistance(from: string, to: string): number {
  let secondLastRow: number[] = [];
  let lastRow = [...Array(to.length + 1).keys()];
  for (let fromIndex = 0; fromIndex < from.length; fromIndex++) {
    const row = [fromIndex + 1];
    for (let toIndex = 0; toIndex < to.length; toIndex++) {
      const isTransposed =
        fromIndex > 0 &&
        toIndex > 0 &&
        from[fromIndex] === to[toIndex - 1] &&
        from[fromIndex - 1] === to[toIndex];
      row.push(
        Math.min(
          (row[toIndex] ?? 0) + 1,
          (lastRow[toIndex + 1] ?? 0) + 1,
          isTransposed ? (secondLastRow[toIndex - 1] ?? 0) + 1 : Number.MAX_SAFE_INTEGER,
          (lastRow[toIndex] ?? 0) + (from[fromIndex] === to[toIndex] ? 0 : 1),
        ),
      );
    }
    secondLastRow = lastRow;
    lastRow = row;
  }
  return lastRow[to.length] ?? 0;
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
