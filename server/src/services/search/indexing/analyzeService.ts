import type { SearchServiceRow } from '../../../db/tables/catalogue';
import { isStopWord, splitText, stemWord, tokenizeText } from '../text/tokenize';
import { QUALIFIER_MARKERS } from '../text/wordLists';
import { CONSULTATION_KIND, SERVICE_KINDS, type ServiceKind } from '../vocabulary/serviceKinds';
import { DIRECT, HEAD, IN_CONTEXT, MAIN, MAX_CORE_WORD_COUNT, QUALITY_FLAGS } from './postings';
import { GENERIC_STEMS, KIND_STEMS, MODIFIER_STEMS } from './vocabulary';

const QUALIFIER_FLAGS = QUALITY_FLAGS & ~MAIN;
const EXCLUSION = /\b(?:n[aã]o inclui|exceto)\b[^)]*/gi;
const PARENTHESES = /\([^)]*\)?/g;
const ACRONYM = /^\([A-Z][A-Z\d]+\)$/;
const SEGMENT_SEPARATOR = /\s[-–—]\s|[:;]/;

const qualifierMarkers = new Set(QUALIFIER_MARKERS);

interface IndexedWord {
  word: string;
  flags: number;
}

function isSpecificWord(word: string): boolean {
  const stem = stemWord(word);
  return !GENERIC_STEMS.has(stem) && !KIND_STEMS.has(stem);
}

function isCoreWord(word: string): boolean {
  return isSpecificWord(word) && !MODIFIER_STEMS.has(stemWord(word));
}

/**
 * Gives each word its role. In "RM - Crânio (encéfalo) com contraste", each segment has a head ("rm" and
 * "crânio"), and "encéfalo" and "contraste" are qualifiers.
 */
function analyzeName(fullName: string): { words: IndexedWord[]; coreMask: number } {
  const name = fullName.replace(EXCLUSION, '');
  const words: IndexedWord[] = [];
  let coreWordCount = 0;
  for (const segment of name.replace(PARENTHESES, ' ').split(SEGMENT_SEPARATOR)) {
    let hasHead = false;
    let isInQualifier = false;
    splitText(segment).forEach((word, index, segmentWords) => {
      isInQualifier ||= qualifierMarkers.has(word) && words.some((previous) => isSpecificWord(previous.word));
      if (isStopWord(word, segmentWords[index - 1])) return;
      let flags = isInQualifier ? QUALIFIER_FLAGS : QUALITY_FLAGS;
      if (!isInQualifier && isCoreWord(word) && coreWordCount < MAX_CORE_WORD_COUNT) {
        flags |= (1 << coreWordCount++) | (hasHead ? 0 : HEAD);
        hasHead = true;
      }
      words.push({ word, flags });
    });
  }
  for (const text of name.match(PARENTHESES) ?? []) {
    const flags = ACRONYM.test(text) ? QUALITY_FLAGS | HEAD : QUALIFIER_FLAGS;
    words.push(...tokenizeText(text).map((word) => ({ word, flags })));
  }
  const excludedWords = tokenizeText(fullName.match(EXCLUSION)?.join(' ') ?? '');
  words.push(...excludedWords.map((word) => ({ word, flags: QUALIFIER_FLAGS & ~IN_CONTEXT })));
  return { words, coreMask: (1 << coreWordCount) - 1 };
}

function classifyService({ name, category }: SearchServiceRow): Map<ServiceKind, number> {
  const normalizedName = splitText(name).join(' ');
  const flagsByKind = new Map<ServiceKind, number>();
  for (const kind of SERVICE_KINDS) {
    if (kind.categories.includes(category) || kind.namePattern?.test(normalizedName)) {
      flagsByKind.set(kind, QUALITY_FLAGS);
    } else if (kind.fallbackCategories?.includes(category)) {
      flagsByKind.set(kind, QUALITY_FLAGS & ~DIRECT);
    }
  }
  return flagsByKind;
}

export function analyzeService(service: SearchServiceRow) {
  const { words, coreMask } = analyzeName(service.name);
  const flagsByKind = classifyService(service);

  // The specialty says what a consultation is. For an exam it only says who performs it.
  const isConsultation = flagsByKind.get(CONSULTATION_KIND) === QUALITY_FLAGS;
  for (const { word, flags } of analyzeName(service.specialty).words) {
    words.push({ word, flags: isConsultation ? flags & (QUALITY_FLAGS | HEAD) : QUALIFIER_FLAGS });
  }
  for (const word of splitText(service.tuss_code))
    words.push({ word, flags: QUALITY_FLAGS | HEAD | coreMask });
  return { words, coreMask, flagsByKind };
}
