import { stemWord, tokenizeText } from '../text/tokenize';
import { GENERIC_WORDS, MODIFIER_WORDS } from '../text/wordLists';
import { AESTHETICS } from '../vocabulary/aesthetics';
import { BODY_PARTS } from '../vocabulary/bodyParts';
import { COMPLAINTS } from '../vocabulary/complaints';
import { DENTAL } from '../vocabulary/dental';
import { IMAGING_EXAMS } from '../vocabulary/imagingExams';
import { LAB_EXAMS } from '../vocabulary/labExams';
import { PROCEDURES } from '../vocabulary/procedures';
import { SPECIALTIES } from '../vocabulary/specialties';
import { SURGERIES } from '../vocabulary/surgeries';
import { THERAPIES } from '../vocabulary/therapies';
import type { ConceptDefinition } from '../vocabulary/concept';
import { SERVICE_KINDS, type ServiceKind } from '../vocabulary/serviceKinds';

/** A parsed ConceptDefinition. Each phrase is a list of words. */
export interface Concept {
  terms: string[][];
  aliases: string[][];
  related: string[][];
  fallback: string[][];
  /** A body part is the subject of a service wherever it appears in the name. */
  isBodyPart?: boolean;
  kind?: ServiceKind;
}

function tokenizePhrases(phrases: string[]): string[][] {
  return phrases.map(tokenizeText).filter((words) => words.length > 0);
}

function parseConcept({ terms = '', aliases = '', related = '', fallback = '' }: ConceptDefinition): Concept {
  return {
    terms: tokenizePhrases(terms.split(',')),
    aliases: tokenizePhrases(aliases.split(',')),
    related: tokenizePhrases(related.split(',')),
    fallback: tokenizePhrases(fallback.split(',')),
  };
}

export function parseSearchTerm({ phrase, targets }: { phrase: string; targets: string[] }): Concept {
  return { terms: [], aliases: tokenizePhrases([phrase]), related: tokenizePhrases(targets), fallback: [] };
}

const kindConcepts = SERVICE_KINDS.map((kind) => ({ ...parseConcept({ aliases: kind.aliases }), kind }));

export const BUILT_IN_CONCEPTS: Concept[] = [
  ...kindConcepts,
  ...[SPECIALTIES, COMPLAINTS, LAB_EXAMS, IMAGING_EXAMS, PROCEDURES, SURGERIES, DENTAL, THERAPIES, AESTHETICS]
    .flat()
    .map(parseConcept),
  ...BODY_PARTS.map((definition) => ({ ...parseConcept(definition), isBodyPart: true })),
];

export const GENERIC_STEMS = new Set(GENERIC_WORDS.map(stemWord));
export const MODIFIER_STEMS = new Set(MODIFIER_WORDS.map(stemWord));
export const KIND_STEMS = new Set(
  kindConcepts.flatMap(({ aliases }) => aliases.filter((words) => words.length === 1).flat()).map(stemWord),
);
