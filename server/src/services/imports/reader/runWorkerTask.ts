import { once } from 'node:events';
import { startWorkerThread } from '../../../entryPoints';
import { FileError } from '../importErrors';
import type { TaskName, TaskRequest, TaskResult } from './decodeWorker';

const WORKER_URL = new URL('decodeWorker', import.meta.url);
const WORKER_START_ERROR_CODE = /MODULE_NOT_FOUND|^ERR_WORKER/;

export async function runWorkerTask<Task extends TaskName>(
  task: Task,
  content: Buffer,
): Promise<TaskResult<Task>> {
  // Transferring one copy takes half the memory of a structured clone.
  const bytes = new Uint8Array(content);
  const worker = startWorkerThread(WORKER_URL, {
    workerData: { task, bytes } satisfies TaskRequest,
    transferList: [bytes.buffer],
  });
  try {
    const [result] = (await once(worker, 'message')) as [TaskResult<Task>];
    return result;
  } catch (error) {
    if (WORKER_START_ERROR_CODE.test((error as NodeJS.ErrnoException).code ?? '')) throw error;
    throw new FileError('corrupt_workbook');
  } finally {
    await worker.terminate();
  }
}
