import type { Cell } from '../cells/cell';

export interface SourceRow {
  /** Line of the file on which the row starts, counted from 1. */
  line: number;
  cells: Cell[];
  hasQuoteError?: boolean;
}

/** One sheet of a workbook, or a CSV file split by one candidate delimiter. */
export interface Table {
  sheetName?: string;
  delimiter?: string;
  /** Starts from the first row on each call. A batch is small enough to process without yielding. */
  readBatches(): Generator<SourceRow[]>;
}
