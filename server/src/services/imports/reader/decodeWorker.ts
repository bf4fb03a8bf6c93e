// Runs in a worker thread, because these library calls are synchronous and take seconds on a large file.
import { serialize } from 'node:v8';
import { parentPort, workerData } from 'node:worker_threads';

const BATCH_ROW_COUNT = 500;
const TEXT_ENCODINGS = ['utf-8', 'windows-1252', 'utf-16', 'utf-16-le', 'utf-16-be'];

/** Returns null for binary content. */
async function detectEncoding(bytes: Buffer): Promise<string | null> {
  const { chardet } = await import('jschardet');
  // By default the detector samples only 200 kB, and takes short Portuguese text for a Baltic code page.
  return chardet.detect(bytes, { maxBytes: bytes.length, includeEncodings: TEXT_ENCODINGS }).encoding;
}

/** Each batch is an array of rows in the format of `v8.serialize`. */
async function readWorkbook(bytes: Buffer): Promise<{ name: string; batches: Uint8Array[] }[]> {
  const { default: readExcelFile } = await import('read-excel-file/node');
  return (await readExcelFile(bytes)).map(({ sheet, data }) => {
    // Serialized separately, so that the main thread can deserialize one batch at a time.
    const batches: Uint8Array[] = [];
    for (let index = 0; index < data.length; index += BATCH_ROW_COUNT) {
      batches.push(serialize(data.slice(index, index + BATCH_ROW_COUNT)));
    }
    return { name: sheet, batches };
  });
}

const TASKS = { detectEncoding, readWorkbook };

export type TaskName = keyof typeof TASKS;
export type TaskResult<Task extends TaskName> = Awaited<ReturnType<(typeof TASKS)[Task]>>;

export interface TaskRequest {
  task: TaskName;
  bytes: Uint8Array;
}

const { task, bytes } = workerData as TaskRequest;
parentPort?.postMessage(await TASKS[task](Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength)));
