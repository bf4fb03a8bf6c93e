import { MAX_IMPORT_ROWS } from '@buriti/contracts/staff/importColumns';
import Papa from 'papaparse';
import { FileError } from '../importErrors';
import type { SourceRow, Table } from './table';

const DELIMITERS = [';', ',', '\t', '|'];
// Longer than the 32,767 characters that a spreadsheet cell holds, so a quoted cell closes within one chunk.
const CHUNK_LENGTH = 48 * 1024;
const MAX_LINE_LENGTH = 1024 * 1024;
// The row count of a sheet. Excel writes that many empty lines when whole columns are formatted.
const MAX_LINE_COUNT = 1_048_576;

function findLineEnd(text: string, index: number): number {
  const newlineIndex = text.indexOf('\n', index);
  return newlineIndex === -1 ? text.length : newlineIndex + 1;
}

/** Parses `chunk` up to its first row with a quote error. `length` is the number of characters consumed. */
function parseChunk(chunk: string, delimiter: string, firstLine: number) {
  const rows: SourceRow[] = [];
  let length = 0;
  let nextLine = firstLine;
  Papa.parse<string[]>(chunk, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }, parser) {
      if (errors.length > 0) {
        parser.abort();
        return;
      }
      rows.push({ line: nextLine, cells: data });
      nextLine += chunk.slice(length, meta.cursor).split('\n').length - 1;
      length = meta.cursor;
    },
  });
  return { rows, length, nextLine };
}

function* readCsvBatches(text: string, delimiter: string): Generator<SourceRow[]> {
  let offset = 0;
  let line = 1;
  while (offset < text.length) {
    if (line > MAX_LINE_COUNT) throw new FileError('too_many_rows', String(MAX_IMPORT_ROWS));
    const chunk = text.slice(offset, findLineEnd(text, offset + CHUNK_LENGTH));
    if (chunk.length > CHUNK_LENGTH + MAX_LINE_LENGTH) throw new FileError('line_too_long');

    const { rows, length, nextLine } = parseChunk(chunk, delimiter, line);
    if (length > 0) {
      // A row that stopped the parser may only have been cut by the end of the chunk; it starts the next one.
      yield rows;
      offset += length;
      line = nextLine;
    } else {
      // Refuse one line only, so that its open quote does not swallow the rows after it.
      const lineText = chunk.slice(0, findLineEnd(chunk, 0));
      yield [{ line, cells: lineText.replaceAll('"', '').split(delimiter), hasQuoteError: true }];
      offset += lineText.length;
      line += 1;
    }
  }
}

/** Returns one table for each delimiter. The right one is the one in which a header is found. */
export function listCsvTables(fileText: string): Table[] {
  // Files joined by hand mix line endings and repeat the byte order mark, which would offset Papa's cursor.
  const text = fileText.replace(/\r\n?/g, '\n').replaceAll('\uFEFF', '');
  return DELIMITERS.map((delimiter) => ({ delimiter, readBatches: () => readCsvBatches(text, delimiter) }));
}
