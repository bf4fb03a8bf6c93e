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
  unrelated: string[][];
  /** A body part is the subject of a service wherever it appears in the name. */
  isBodyPart?: boolean;
  kind?: ServiceKind;
}

function tokenizePhrases(phrases: string[]): string[][] {
  return phrases.map(tokenizeText).filter((words) => words.length > 0);
}

function parsePhraseList(list = ''): string[][] {
  return tokenizePhrases(list.split(','));
}

function parseConcept(definition: ConceptDefinition): Concept {
  return {
    terms: parsePhraseList(definition.terms),
    aliases: parsePhraseList(definition.aliases),
    related: parsePhraseList(definition.related),
    fallback: parsePhraseList(definition.fallback),
    unrelated: parsePhraseList(definition.unrelated),
  };
}

export function parseSearchTerm({ phrase, targets }: { phrase: string; targets: string[] }): Concept {
  return { ...parseConcept({}), aliases: tokenizePhrases([phrase]), related: tokenizePhrases(targets) };
}

function collectSingleWordStems(concepts: Concept[]): Set<string> {
  const phrases = concepts.flatMap(({ terms, aliases }) => [...terms, ...aliases]);
  return new Set(phrases.flatMap((words) => (words.length === 1 ? words.map(stemWord) : [])));
}

const bodyPartConcepts = BODY_PARTS.map((definition) => ({ ...parseConcept(definition), isBodyPart: true }));
const kindConcepts = SERVICE_KINDS.map((kind) => ({ ...parseConcept({ aliases: kind.aliases }), kind }));

export const BUILT_IN_CONCEPTS: Concept[] = [
  ...kindConcepts,
  ...[SPECIALTIES, COMPLAINTS, LAB_EXAMS, IMAGING_EXAMS, PROCEDURES, SURGERIES, DENTAL, THERAPIES, AESTHETICS]
    .flat()
    .map(parseConcept),
  ...bodyPartConcepts,
];

export const GENERIC_STEMS = new Set(GENERIC_WORDS.map(stemWord));
export const MODIFIER_STEMS = new Set(MODIFIER_WORDS.map(stemWord));
export const KIND_STEMS = collectSingleWordStems(kindConcepts);
export const BODY_PART_STEMS = collectSingleWordStems(bodyPartConcepts);
