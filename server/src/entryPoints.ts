import { fork, type ChildProcess, type ForkOptions } from 'node:child_process';
import path from 'node:path';
import { Worker, type WorkerOptions } from 'node:worker_threads';

// An entry point has the same form as this module: TypeScript source, or a bundle that build.ts writes
// beside the server's. Callers give its URL without an extension.
const MODULE_EXTENSION = path.extname(import.meta.url);
const IS_SOURCE = MODULE_EXTENSION === '.ts';

function addExtension(entryUrl: URL): URL {
  return new URL(entryUrl.href + MODULE_EXTENSION);
}

export function startChildProcess(entryUrl: URL, { execArgv = [], ...options }: ForkOptions): ChildProcess {
  const loaderArguments = IS_SOURCE ? ['--import', 'tsx'] : [];
  return fork(addExtension(entryUrl), { ...options, execArgv: [...loaderArguments, ...execArgv] });
}

export function startWorkerThread(entryUrl: URL, options: WorkerOptions): Worker {
  const moduleUrl = addExtension(entryUrl);
  if (!IS_SOURCE) return new Worker(moduleUrl, { ...options, execArgv: [] });

  // On Node 20, `--import tsx` has no effect in a worker thread.
  const bootstrapScript = `import('tsx/esm/api').then(({ register }) => {
    register();
    return import(${JSON.stringify(moduleUrl.href)});
  })`;
  return new Worker(bootstrapScript, { ...options, eval: true, execArgv: [] });
}
