import { describeCause, type FileCause, type RowCause } from '@buriti/contracts/staff/importCauses';
import type { ImportColumn } from '@buriti/contracts/staff/importColumns';

/** Refuses the whole file. */
export class FileError extends Error {
  constructor(
    readonly code: FileCause,
    readonly value: string | null = null,
  ) {
    super(describeCause(code, value, 'en'));
  }
}

/** Refuses one row. Cell parsers set only `code`; RowReader adds the column and the text of the cell. */
export class RowError extends Error {
  constructor(
    readonly code: RowCause,
    readonly column: ImportColumn | null = null,
    readonly value: string | null = null,
  ) {
    super(code);
  }
}
