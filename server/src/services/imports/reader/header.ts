import { normalizeText } from '@buriti/contracts/rules/text';
import { IMPORT_COLUMNS, type ImportColumn, type ImportKind } from '@buriti/contracts/staff/importColumns';
import type { Cell } from '../cells/cell';
import { FALLBACK_HEADERS, HEADER_SYNONYMS } from './headerNames';

// Units, format hints and connectives. Other words are kept, so "E-mail (pessoal)" is not the work e-mail.
const HEADER_NOISE =
  /\b(r|brl|reais|obrigatori[oa]|opcional|required|optional|sim nao|s n|yes no|dd mm (aaaa|yyyy)|hh mm|(somente|apenas|so) numeros|d[aeo]|em|para|por|of)\b/g;
const MAX_HEADER_LENGTH = 80;

export interface Header {
  /** A column has several indexes when the file repeats it. */
  indexesByColumn: Map<ImportColumn, number[]>;
  missingColumns: ImportColumn[];
  ignoredColumns: string[];
  width: number;
}

export type HeaderMatcher = (cells: Cell[]) => Header;

function buildHeaderKey(text: string): string {
  return normalizeText(text)
    .replace(/[^a-z0-9]+/g, ' ')
    .replace(HEADER_NOISE, '')
    .replaceAll(' ', '');
}

function findIndexes(cellKeys: string[], columnKeys: string[]): number[] {
  return [...cellKeys.keys()].filter((index) => columnKeys.includes(cellKeys[index] ?? ''));
}

/** Returns a function that reads any row as a header of `kind`. The row is one if no column is missing. */
export function createHeaderMatcher(kind: ImportKind): HeaderMatcher {
  const { required, optional } = IMPORT_COLUMNS[kind];
  const columns = [...required, ...optional].map((column) => ({
    column,
    keys: [column, ...HEADER_SYNONYMS[column]].map(buildHeaderKey),
    fallbackKeys: (FALLBACK_HEADERS[column] ?? []).map(buildHeaderKey),
  }));

  return (cells) => {
    const titles = cells.map((cell) => String(cell).trim().slice(0, MAX_HEADER_LENGTH));
    const cellKeys = titles.map(buildHeaderKey);
    const indexesByColumn = new Map<ImportColumn, number[]>();
    for (const { column, keys, fallbackKeys } of columns) {
      let indexes = findIndexes(cellKeys, keys);
      if (indexes.length === 0) indexes = findIndexes(cellKeys, fallbackKeys);
      if (indexes.length > 0) indexesByColumn.set(column, indexes);
    }
    const usedIndexes = new Set([...indexesByColumn.values()].flat());
    return {
      indexesByColumn,
      missingColumns: required.filter((column) => !indexesByColumn.has(column)),
      ignoredColumns: titles.filter((title, index) => title !== '' && !usedIndexes.has(index)),
      width: cells.length,
    };
  };
}
