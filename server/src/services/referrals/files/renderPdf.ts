import { MAX_IMAGE_SIDE } from '@buriti/contracts/rules/referrals';
import { startChildProcess } from '../../../entryPoints';
import { AppError } from '../../../errors';
import type { Bitmap, RenderRequest, RenderResponse } from './pdfProcess';

const RENDER_TIMEOUT_MS = 20_000;
/** 256 MiB, in WebAssembly pages of 64 KiB. */
const MAX_MEMORY_PAGES = 4096;

const PROCESS_URL = new URL('pdfProcess', import.meta.url);

/** PDFium repairs a truncated file silently, which could drop part of the order. */
function isTruncated(content: Buffer): boolean {
  return content.lastIndexOf('%%EOF') <= content.lastIndexOf('endobj');
}

/** Renders in a child process, so that a hostile PDF can neither block the event loop nor exhaust memory. */
export async function renderPdf(
  content: Buffer,
  maxPageCount: number,
  timeoutMs = RENDER_TIMEOUT_MS,
): Promise<Bitmap[]> {
  if (isTruncated(content)) throw new AppError('file_corrupt');
  const child = startChildProcess(PROCESS_URL, {
    execArgv: [`--wasm-max-mem-pages=${MAX_MEMORY_PAGES}`],
    // The child parses untrusted input, so it gets no secrets, and its output stays out of the log.
    env: {},
    stdio: 'ignore',
    serialization: 'advanced',
    timeout: timeoutMs,
    killSignal: 'SIGKILL',
  });
  const response = await new Promise<RenderResponse>((resolve, reject) => {
    child.once('message', resolve);
    child.once('error', reject);
    child.once('close', (exitCode, signal) => {
      if (child.killed) {
        reject(
          new AppError('file_corrupt', { message: `The PDF could not be rendered in ${timeoutMs} ms.` }),
        );
      } else {
        reject(new Error(`The PDF process ended with ${signal ?? `exit code ${exitCode}`} and no response`));
      }
    });
    // A failed send means that the child has ended, which the `close` listener reports.
    child.send({ content, maxPageCount, maxSide: MAX_IMAGE_SIDE } satisfies RenderRequest, () => undefined);
  });
  if ('errorCode' in response) throw new AppError(response.errorCode);
  return response.bitmaps;
}
