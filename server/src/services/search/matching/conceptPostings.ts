import { addPosting, DIRECT, HEAD, intersectPostings, MAIN, type Postings } from '../indexing/postings';
import type { ConceptPostings, SearchIndex } from '../indexing/searchIndex';
import type { Concept } from '../indexing/vocabulary';
import { stemWord } from '../text/tokenize';
import type { QueryWord } from './parseQuery';
import { matchWords } from './wordMatches';

/** The services that are named with one of the concept's terms, or are of its kind. */
function findNamedServices(index: SearchIndex, concept: Concept): Postings {
  if (concept.kind) return index.postingsByKind.get(concept.kind) ?? new Map<number, number>();
  const postings: Postings = new Map();
  for (const words of concept.terms) {
    const termPostings = words
      .map((word) => index.postingsByStem.get(stemWord(word)) ?? new Map<number, number>())
      .reduce(intersectPostings);
    for (const [serviceIndex, flags] of termPostings) {
      addPosting(postings, serviceIndex, concept.isBodyPart && flags & MAIN ? flags | HEAD : flags);
    }
  }
  return postings;
}

/** Matches a `related` or `fallback` phrase. It follows equivalent terms only, so relations do not chain. */
function findTargetServices(index: SearchIndex, phrase: string[]): Postings {
  const words = phrase.map((text): QueryWord => ({
    text,
    stems: [stemWord(text)],
    completions: [],
    role: 'required',
  }));
  return matchWords(index, words, (concept) => findNamedServices(index, concept));
}

function resolveConcept(index: SearchIndex, concept: Concept): ConceptPostings {
  const named = findNamedServices(index, concept);
  const postings = new Map(named);
  for (const phrase of [...concept.related, ...concept.fallback]) {
    const clearedFlags = concept.fallback.includes(phrase) ? DIRECT : 0;
    for (const [serviceIndex, flags] of findTargetServices(index, phrase)) {
      addPosting(postings, serviceIndex, flags & ~clearedFlags);
    }
  }
  // A phrase that starts at the head of a name may continue into its qualifier.
  for (const [serviceIndex, flags] of postings) if (flags & HEAD) postings.set(serviceIndex, flags | MAIN);
  return {
    named: concept.kind ? new Map<number, number>() : named,
    all: postings,
    unrelated: new Set(concept.unrelated.flatMap((phrase) => [...findTargetServices(index, phrase).keys()])),
  };
}

export function getConceptPostings(index: SearchIndex, concept: Concept): ConceptPostings {
  const postings = index.postingsByConcept.get(concept) ?? resolveConcept(index, concept);
  index.postingsByConcept.set(concept, postings);
  return postings;
}
