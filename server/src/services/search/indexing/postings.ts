/** Maps the index of a service to the flags of its match. */
export type Postings = Map<number, number>;

/** The low bits say which core words of the name matched: those that are neither generic nor in a qualifier. */
export const MAX_CORE_WORD_COUNT = 16;
/** The match includes the word that says what the service is. */
export const HEAD = 1 << 16;
/** The match is outside the name's qualifiers. */
export const MAIN = 1 << 17;
/** The match is not through a broader term. */
export const DIRECT = 1 << 18;
/** The match does not take a word out of a known phrase, such as "cabeça" out of "dor de cabeça". */
export const IN_CONTEXT = 1 << 19;
/** The match is not the completion of a prefix. */
export const WHOLE_WORD = 1 << 20;
/** Every modifier of the query matched. */
export const MODIFIERS = 1 << 21;

export const QUALITY_FLAGS = MAIN | DIRECT | IN_CONTEXT | WHOLE_WORD | MODIFIERS;

/** Joins the matches of two words: a quality flag needs both words, and any other flag needs one. */
export function combineFlags(left: number, right: number): number {
  return ((left | right) & ~QUALITY_FLAGS) | (left & right);
}

export function addPosting(postings: Postings, serviceIndex: number, flags: number): void {
  postings.set(serviceIndex, (postings.get(serviceIndex) ?? 0) | flags);
}

export function intersectPostings(left: Postings, right: Postings): Postings {
  const [smaller, larger] = left.size <= right.size ? [left, right] : [right, left];
  const intersection: Postings = new Map();
  for (const [serviceIndex, flags] of smaller) {
    const otherFlags = larger.get(serviceIndex);
    if (otherFlags !== undefined) intersection.set(serviceIndex, combineFlags(flags, otherFlags));
  }
  return intersection;
}
