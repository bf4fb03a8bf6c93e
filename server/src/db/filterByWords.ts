import { normalizeText } from '@buriti/contracts/rules/text';
import type { Knex } from 'knex';

/**
 * Keeps the rows of `query` whose `expression` contains every word of `searchText`, ignoring letter case and
 * accents. A word of one or two characters must start a word.
 * `expression` is SQL, and must not hold user input.
 */
export function filterByWords(query: Knex.QueryBuilder, expression: string, searchText = ''): void {
  for (const word of new Set(normalizeText(searchText).split(' ').filter(Boolean))) {
    query.whereRaw(`normalize_list_text(${expression}) like build_contains_pattern(?)`, [word]);
  }
}
