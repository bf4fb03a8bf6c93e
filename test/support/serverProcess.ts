import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import getPort from 'get-port';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const READINESS_POLL_MS = 100;

const NODE_ARGUMENTS = {
  source: ['--import', 'tsx', 'server/src/main.ts'],
  build: ['server/dist/main.js'],
};

export const DEFAULT_ENVIRONMENT = {
  MAIL_FROM: 'Buriti <nao-responda@buriti.example>',
  APP_SECRET: 'a-test-secret-of-at-least-32-characters',
};

interface ServerProcessOptions {
  /** `build` requires `npm run build` to have run. */
  entry: keyof typeof NODE_ARGUMENTS;
  /** Must set DATABASE_URL, SMTP_URL and STORAGE_DIR. */
  environment: Record<string, string>;
  port?: number;
}

export interface ServerProcess {
  url: string;
  port: number;
  /** Standard output and standard error. */
  logLines: string[];
  /** Sends SIGTERM and returns the exit code. */
  stop(): Promise<number | null>;
  /** Sends SIGKILL. */
  kill(): Promise<number | null>;
}

/** Spawns the production entry point on loopback, and resolves once it is ready. */
export async function startServerProcess(options: ServerProcessOptions): Promise<ServerProcess> {
  const port = options.port ?? (await getPort({ host: '127.0.0.1' }));
  const url = `http://127.0.0.1:${port}`;
  // Only these are inherited, so that a server setting in the developer's shell cannot affect a test.
  const inherited = Object.entries(process.env).filter(([name]) =>
    /^(PG\w+|PATH|HOME|USER|TMPDIR)$/.test(name),
  );
  const child = spawn(process.execPath, NODE_ARGUMENTS[options.entry], {
    cwd: ROOT_DIRECTORY,
    env: {
      ...Object.fromEntries(inherited),
      ...DEFAULT_ENVIRONMENT,
      PUBLIC_URL: url,
      ...options.environment,
      PORT: String(port),
    },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  const closed = once(child, 'close').finally(() => process.off('exit', killChild));
  const logLines: string[] = [];
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => logLines.push(line));
  }

  async function sendSignal(signal: NodeJS.Signals): Promise<number | null> {
    child.kill(signal);
    await closed;
    return child.exitCode;
  }

  while (!(await isReady(url))) {
    if (child.exitCode !== null || child.signalCode !== null) {
      await closed;
      throw new Error(
        `The server exited with code ${child.exitCode} during start-up:\n${logLines.join('\n')}`,
      );
    }
    await setTimeout(READINESS_POLL_MS);
  }
  return { url, port, logLines, stop: () => sendSignal('SIGTERM'), kill: () => sendSignal('SIGKILL') };
}

function isReady(url: string): Promise<boolean> {
  return fetch(`${url}/health/ready`).then(
    (response) => response.ok,
    () => false,
  );
}
