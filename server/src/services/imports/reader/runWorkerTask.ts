import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { FileError } from '../importErrors';

interface TaskResults {
  /** Null for binary content. */
  detectEncoding: string | null;
  /** Each batch is an array of rows in the format of `v8.serialize`. */
  readWorkbook: { name: string; batches: Uint8Array[] }[];
}

const WORKER_START_ERROR_CODE = /MODULE_NOT_FOUND|^ERR_WORKER/;

export async function runWorkerTask<Task extends keyof TaskResults>(
  task: Task,
  content: Buffer,
): Promise<TaskResults[Task]> {
  // Transferring one copy takes half the memory of a structured clone.
  const bytes = new Uint8Array(content);
  const worker = new Worker(new URL('./decodeWorker.js', import.meta.url), {
    workerData: { task, bytes },
    transferList: [bytes.buffer],
    execArgv: [],
  });
  try {
    const [result] = (await once(worker, 'message')) as [TaskResults[Task]];
    return result;
  } catch (error) {
    if (WORKER_START_ERROR_CODE.test((error as NodeJS.ErrnoException).code ?? '')) throw error;
    throw new FileError('corrupt_workbook');
  } finally {
    await worker.terminate();
  }
}
