import type { SearchTerm } from '@buriti/contracts/staff/vocabulary';
import type { SearchTermRow } from '../db/tables/catalogue';

export function serializeSearchTerm({ id, phrase, targets }: SearchTermRow): SearchTerm {
  return { id, phrase, targets };
}
