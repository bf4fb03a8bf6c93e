// Runs in a worker thread, because writing a large workbook takes seconds of synchronous work.
import { on } from 'node:events';
import { parentPort, workerData } from 'node:worker_threads';
import type { Language } from '@buriti/contracts/fields';
import type { ReportName, ReportRow } from '@buriti/contracts/staff/finance';
import { buildReportWorkbook } from '../../templates/reportWorkbook';

export interface WorkbookRequest {
  name: ReportName;
  language: Language;
}

/** Null follows the last row. */
type RowMessage = ReportRow<ReportName> | null;

if (!parentPort) throw new Error('workbookWorker must run in a worker thread');

const { name, language } = workerData as WorkbookRequest;
const rows: ReportRow<ReportName>[] = [];
for await (const [row] of on(parentPort, 'message') as AsyncIterable<[RowMessage]>) {
  if (row === null) break;
  rows.push(row);
}
parentPort.postMessage(await buildReportWorkbook(name, rows, language));
