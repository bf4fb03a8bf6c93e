import { setImmediate } from 'node:timers/promises';
import { MAX_IMPORT_ROWS } from '@buriti/contracts/staff/importColumns';
import type { Refusal } from '@buriti/contracts/staff/imports';
import { isBlankCell, type Cell } from '../cells/cell';
import { FileError, RowError } from '../importErrors';
import type { ImportFile } from './openFile';
import { RowReader, type ParseCache } from './rowReader';
import { hasShiftedColumns, isFooterRow, isTotalRow } from './rowShape';
import type { SourceRow } from './table';

// How many rows are parsed in one turn of the event loop, so that other requests wait only milliseconds.
const ROWS_PER_TURN = 100;

type RowResult<Values> =
  | { status: 'parsed'; line: number; values: Values }
  | { status: 'refused'; refusal: Refusal; cells: Cell[] }
  | { status: 'skipped' };

/** Parses the rows below the header, in batches. */
export async function* readRecords<Values>(
  file: ImportFile,
  parseRow: (row: RowReader) => Values,
): AsyncGenerator<RowResult<Values>[]> {
  const titleRows = new Set<string>();
  const parseCache: ParseCache = new Map();
  let header = file.header;
  let dataRowCount = 0;

  function classifyFailedRow({ line, cells }: SourceRow, error: RowError): RowResult<Values> {
    // Paged reports repeat their title and header, and joined files may order the columns differently.
    const repeatedHeader = file.matchHeader(cells);
    if (repeatedHeader.missingColumns.length === 0) {
      header = repeatedHeader;
      return { status: 'skipped' };
    }
    if (titleRows.has(cells.join()) || isFooterRow(cells)) return { status: 'skipped' };
    return {
      status: 'refused',
      cells,
      refusal: { line, column: error.column, cause: error.code, value: error.value },
    };
  }

  function readRow(row: SourceRow): RowResult<Values> {
    if (isTotalRow(row.cells)) return { status: 'skipped' };
    try {
      if (row.hasQuoteError) throw new RowError('unclosed_quote');
      if (hasShiftedColumns(row.cells, header.width, file.table.delimiter))
        throw new RowError('shifted_columns');
      return {
        status: 'parsed',
        line: row.line,
        values: parseRow(new RowReader(header, row.cells, parseCache)),
      };
    } catch (error) {
      if (error instanceof RowError) return classifyFailedRow(row, error);
      throw error;
    }
  }

  for (const batch of file.table.readBatches()) {
    const results: RowResult<Values>[] = [];
    for (const [index, row] of batch.entries()) {
      if (row.line <= file.headerLine) titleRows.add(row.cells.join());
      else if (!row.cells.every(isBlankCell)) results.push(readRow(row));
      if (index % ROWS_PER_TURN === 0) await setImmediate();
    }
    dataRowCount += results.filter(({ status }) => status !== 'skipped').length;
    if (dataRowCount > MAX_IMPORT_ROWS) throw new FileError('too_many_rows', String(MAX_IMPORT_ROWS));
    parseCache.clear();
    yield results;
  }
  if (dataRowCount === 0) throw new FileError('no_rows');
}
