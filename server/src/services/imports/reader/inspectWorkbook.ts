import { setImmediate } from 'node:timers/promises';
import { Unzip, UnzipInflate } from 'fflate';
import { FileError } from '../importErrors';

const MAX_UNPACKED_BYTES = 100 * 1024 * 1024;
const MAX_CELL_COUNT = 10_000_000;
const MAX_ENTRY_COUNT = 2_000;
// Deflate expands at most about 1,000 times, so one chunk unpacks to at most 8 MB.
const COMPRESSED_CHUNK_BYTES = 8 * 1024;
const MAX_TAG_LENGTH = 1024;
const ROW_OR_CELL_TAG = /<(?:\w+:)?(?:row|c)\s(?:[^<>]*?\s)?r=["']([A-Z]*)([^"'<>]*)["'][^<>]*>/g;
const ERROR_TYPE_ATTRIBUTE = /\st=["']e["']/;

interface EntrySummary {
  rowCount: number;
  /** Extent of the cells that hold a value. */
  height: number;
  width: number;
  /** Column indexes of the cells with a formula error, by row number. */
  errorColumnsByRow: Map<number, number[]>;
}

function getColumnNumber(letters: string): number {
  let columnNumber = 0;
  for (const letter of letters) columnNumber = columnNumber * 26 + parseInt(letter, 36) - 9;
  return columnNumber;
}

function scanTags(xml: string, summary: EntrySummary): void {
  for (const [tag, columnLetters, rowText] of xml.matchAll(ROW_OR_CELL_TAG)) {
    const rowNumber = Number(rowText);
    if (rowNumber > summary.rowCount) summary.rowCount = rowNumber;
    if (!columnLetters || tag.endsWith('/>')) continue;
    const columnNumber = getColumnNumber(columnLetters);
    summary.height = summary.rowCount;
    summary.width = Math.max(summary.width, columnNumber);
    if (ERROR_TYPE_ATTRIBUTE.test(tag)) {
      const errorColumns = summary.errorColumnsByRow.get(rowNumber) ?? [];
      errorColumns.push(columnNumber - 1);
      summary.errorColumnsByRow.set(rowNumber, errorColumns);
    }
  }
}

function countCells(summaries: Iterable<EntrySummary>): number {
  return [...summaries].reduce((count, { rowCount, height, width }) => count + rowCount + height * width, 0);
}

/**
 * Streams through an XLSX archive without keeping its content, and returns a summary of each entry by path.
 * read-excel-file has no size limits: it unpacks every entry and pads each sheet to a full rectangle, so a
 * small file could exhaust memory. It also reports a formula error as a blank cell.
 */
export async function inspectWorkbook(bytes: Buffer): Promise<Map<string, EntrySummary>> {
  const summaries = new Map<string, EntrySummary>();
  let unpackedBytes = 0;
  const archive = new Unzip((entry) => {
    const summary: EntrySummary = { rowCount: 0, height: 0, width: 0, errorColumnsByRow: new Map() };
    summaries.set(entry.name, summary);
    let partialTag = '';
    entry.ondata = (error, data) => {
      if (error) throw error;
      unpackedBytes += data.length;
      const xml = partialTag + Buffer.from(data).toString('latin1');
      scanTags(xml, summary);
      partialTag = xml.slice(xml.lastIndexOf('>') + 1).slice(-MAX_TAG_LENGTH);
    };
    entry.start();
  });
  archive.register(UnzipInflate);

  for (let offset = 0; offset < bytes.length; offset += COMPRESSED_CHUNK_BYTES) {
    const end = offset + COMPRESSED_CHUNK_BYTES;
    try {
      archive.push(bytes.subarray(offset, end), end >= bytes.length);
    } catch {
      throw new FileError('corrupt_workbook');
    }
    const isTooLarge =
      unpackedBytes > MAX_UNPACKED_BYTES ||
      summaries.size > MAX_ENTRY_COUNT ||
      countCells(summaries.values()) > MAX_CELL_COUNT;
    if (isTooLarge) throw new FileError('workbook_too_large');
    await setImmediate();
  }
  return summaries;
}
