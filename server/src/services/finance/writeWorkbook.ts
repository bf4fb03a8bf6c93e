import { once } from 'node:events';
import type { Worker } from 'node:worker_threads';
import type { Language } from '@buriti/contracts/fields';
import type { ReportName, ReportRow } from '@buriti/contracts/staff/finance';
import pLimit from 'p-limit';
import { startWorkerThread } from '../../entryPoints';
import { processInBatches } from '../processInBatches';
import type { WorkbookRequest } from './workbookWorker';

const WORKER_URL = new URL('workbookWorker', import.meta.url);

// A worker holds its whole workbook in memory.
const limitWorkerConcurrency = pLimit(1);

async function sendRows(worker: Worker, rows: object[]): Promise<void> {
  await processInBatches(rows, (row) => worker.postMessage(row));
  worker.postMessage(null);
}

/** Builds the XLSX file of a report without blocking the event loop. */
export function writeWorkbook<Name extends ReportName>(
  name: Name,
  rows: ReportRow<Name>[],
  language: Language,
): Promise<Buffer> {
  return limitWorkerConcurrency(async () => {
    const worker = startWorkerThread(WORKER_URL, {
      workerData: { name, language } satisfies WorkbookRequest,
    });
    try {
      const response = once(worker, 'message') as Promise<[Uint8Array]>;
      const [[bytes]] = await Promise.all([response, sendRows(worker, rows)]);
      return Buffer.from(bytes);
    } finally {
      await worker.terminate();
    }
  });
}
