import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_MEGABYTES,
  type ImportKind,
} from '@buriti/contracts/staff/importColumns';
import { fileTypeFromBuffer } from 'file-type';
import { FileError } from '../importErrors';
import { listCsvTables } from './csv';
import { createHeaderMatcher, type Header, type HeaderMatcher } from './header';
import { runWorkerTask } from './runWorkerTask';
import type { Table } from './table';
import { listSheetTables } from './xlsx';

const MAX_HEADER_LINE = 100;
// Enough for a signature, and too little for file-type to start unpacking an archive.
const SIGNATURE_BYTES = 16;

/** The table of a file that holds the columns of one kind of import. */
export interface ImportFile {
  table: Table;
  header: Header;
  headerLine: number;
  matchHeader: HeaderMatcher;
}

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTES) throw new FileError('file_too_large', String(MAX_IMPORT_MEGABYTES));
}

async function listTables(bytes: Buffer): Promise<Table[]> {
  const fileType = await fileTypeFromBuffer(bytes.subarray(0, SIGNATURE_BYTES));
  if (fileType?.ext === 'zip') return listSheetTables(bytes);
  // Both .xls and password-protected .xlsx files are Compound File Binary containers.
  if (fileType?.ext === 'cfb') throw new FileError('legacy_workbook');
  const encoding = await runWorkerTask('detectEncoding', bytes);
  if (encoding === null) throw new FileError('unsupported_format');
  return listCsvTables(bytes, encoding);
}

/** Returns the first complete header of `table`, or else the row that lacks the fewest columns. */
function findBestHeader(table: Table, matchHeader: HeaderMatcher): ImportFile {
  let best: ImportFile = { table, matchHeader, header: matchHeader([]), headerLine: 0 };
  for (const batch of table.readBatches()) {
    for (const { line, cells } of batch) {
      if (line > MAX_HEADER_LINE || best.header.missingColumns.length === 0) return best;
      const header = matchHeader(cells);
      if (header.missingColumns.length < best.header.missingColumns.length) {
        best = { ...best, header, headerLine: line };
      }
    }
  }
  return best;
}

/** Detects the format from the content, never from the file name, and locates the header. */
export async function openFile(kind: ImportKind, bytes: Buffer): Promise<ImportFile> {
  if (bytes.length === 0) throw new FileError('no_rows');
  assertFileSize(bytes.length);

  const matchHeader = createHeaderMatcher(kind);
  const candidates = (await listTables(bytes))
    .map((table) => findBestHeader(table, matchHeader))
    .sort((left, right) => left.header.missingColumns.length - right.header.missingColumns.length);
  const [best] = candidates;
  if (!best) throw new FileError('no_rows');
  if (best.header.missingColumns.length > 0) {
    throw new FileError('missing_columns', best.header.missingColumns.join(', '));
  }

  const sheetNames = candidates
    .filter(({ header }) => header.missingColumns.length === 0)
    .flatMap(({ table }) => table.sheetName ?? []);
  if (sheetNames.length > 1) throw new FileError('several_sheets', sheetNames.join(', '));
  return best;
}
