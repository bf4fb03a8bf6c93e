import { deserialize } from 'node:v8';
import type { Cell } from '../cells/cell';
import { inspectWorkbook } from './inspectWorkbook';
import { runWorkerTask } from './runWorkerTask';
import type { SourceRow, Table } from './table';

function* readSheetBatches(
  batches: Uint8Array[],
  errorColumnsByRow: Map<number, number[]> | undefined,
): Generator<SourceRow[]> {
  let line = 0;
  for (const batch of batches) {
    yield (deserialize(batch) as (Cell | null)[][]).map((values) => {
      line += 1;
      const cells = values.map((value) => value ?? '');
      for (const columnIndex of errorColumnsByRow?.get(line) ?? []) {
        if (columnIndex < cells.length) cells[columnIndex] = '#N/A';
      }
      return { line, cells };
    });
  }
}

export async function listSheetTables(bytes: Buffer): Promise<Table[]> {
  const entries = await inspectWorkbook(bytes);
  const sheets = await runWorkerTask('readWorkbook', bytes);
  return sheets.map(({ name, batches }, index) => {
    // Spreadsheet programs number the entries in tab order when they save.
    const entry = entries.get(`xl/worksheets/sheet${index + 1}.xml`);
    return { sheetName: name, readBatches: () => readSheetBatches(batches, entry?.errorColumnsByRow) };
  });
}
