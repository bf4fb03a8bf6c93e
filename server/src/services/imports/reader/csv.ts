import { MAX_IMPORT_ROWS } from '@buriti/contracts/staff/importColumns';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { FileError } from '../importErrors';
import type { SourceRow, Table } from './table';

const DELIMITERS = [';', ',', '\t', '|'];
const BLOCK_BYTES = 64 * 1024;
// Longer than the 32,767 characters that a spreadsheet cell holds, so a quoted cell closes within one chunk.
const MIN_CHUNK_LENGTH = 40_000;
const MAX_LINE_LENGTH = 1024 * 1024;
// The row count of a sheet. Excel writes that many empty lines when whole columns are formatted.
const MAX_LINE_COUNT = 1_048_576;
// Each quote error costs a scan of a whole chunk.
const MAX_QUOTE_ERRORS = 1000;

/** Files joined by hand mix line endings and repeat the byte order mark, which would offset Papa's cursor. */
function normalizeLines(text: string): string {
  return text.replace(/\r\n?/g, '\n').replaceAll('\uFEFF', '');
}

/** Yields the text in blocks of whole lines. The whole text at once would take several times the file's size. */
function* readTextBlocks(bytes: Buffer, encoding: string): Generator<string> {
  const decoder = iconv.getDecoder(encoding);
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += BLOCK_BYTES) {
    text += decoder.write(bytes.subarray(offset, offset + BLOCK_BYTES));
    // A CR in the last position may be the first half of a CRLF.
    const end = Math.max(text.lastIndexOf('\n'), text.slice(0, -1).lastIndexOf('\r')) + 1;
    yield normalizeLines(text.slice(0, end));
    text = text.slice(end);
    if (text.length > MAX_LINE_LENGTH) throw new FileError('line_too_long');
  }
  yield normalizeLines(text + (decoder.end() ?? ''));
}

interface ParsedChunk {
  rows: SourceRow[];
  /** The number of characters consumed. */
  length: number;
  nextLine: number;
}

/** Parses `chunk` up to its first row with a quote error. */
function parseChunk(chunk: string, delimiter: string, firstLine: number): ParsedChunk {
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

/** Consumes one line only, so that its open quote does not swallow the rows after it. */
function refuseFirstLine(chunk: string, delimiter: string, line: number): ParsedChunk {
  const [lineText = ''] = chunk.split('\n', 1);
  const cells = lineText.replaceAll('"', '').split(delimiter);
  return { rows: [{ line, cells, hasQuoteError: true }], length: lineText.length + 1, nextLine: line + 1 };
}

function* readCsvBatches(blocks: Iterable<string>, delimiter: string): Generator<SourceRow[]> {
  let chunk = '';
  let line = 1;
  let quoteErrorCount = 0;

  function consumeRows(): SourceRow[] {
    if (line > MAX_LINE_COUNT) throw new FileError('too_many_rows', String(MAX_IMPORT_ROWS));
    const parsed = parseChunk(chunk, delimiter, line);
    if (parsed.length === 0) quoteErrorCount += 1;
    if (quoteErrorCount > MAX_QUOTE_ERRORS) throw new FileError('too_many_quote_errors', String(line));
    // A later row that stops the parser may only be cut by the end of the chunk, so it starts the next one.
    const { rows, length, nextLine } = parsed.length > 0 ? parsed : refuseFirstLine(chunk, delimiter, line);
    chunk = chunk.slice(length);
    line = nextLine;
    return rows;
  }

  for (const block of blocks) {
    chunk += block;
    while (chunk.length >= MIN_CHUNK_LENGTH) yield consumeRows();
  }
  while (chunk !== '') yield consumeRows();
}

/** Returns one table for each delimiter. The right one is the one in which a header is found. */
export function listCsvTables(bytes: Buffer, encoding: string): Table[] {
  return DELIMITERS.map((delimiter) => ({
    delimiter,
    readBatches: () => readCsvBatches(readTextBlocks(bytes, encoding), delimiter),
  }));
}
