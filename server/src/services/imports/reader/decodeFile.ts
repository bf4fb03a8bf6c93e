import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { FileError } from '../importErrors';

interface DecodedContent {
  text: string;
  /** Each batch is an array of rows in the format of `v8.serialize`. */
  workbook: { name: string; batches: Uint8Array[] }[];
}

const FAILURE_CAUSES = { text: 'unsupported_format', workbook: 'corrupt_workbook' } as const;
const WORKER_START_ERROR_CODE = /MODULE_NOT_FOUND|^ERR_WORKER/;

export async function decodeFile<Format extends keyof DecodedContent>(
  format: Format,
  bytes: Buffer,
): Promise<DecodedContent[Format]> {
  const worker = new Worker(new URL('./decodeWorker.js', import.meta.url), {
    workerData: { format, bytes },
    execArgv: [],
  });
  try {
    const [content] = (await once(worker, 'message')) as [DecodedContent[Format]];
    return content;
  } catch (error) {
    if (WORKER_START_ERROR_CODE.test((error as NodeJS.ErrnoException).code ?? '')) throw error;
    throw new FileError(FAILURE_CAUSES[format]);
  } finally {
    await worker.terminate();
  }
}
