import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readSettings } from '@buriti/server/config/settings';
import { startServer } from '@buriti/server/server';
import { startSmtpInbox } from '../../dev/inbox/smtpInbox';
import { ApiClient } from './apiClient';
import { TestClock } from './clock';
import { createMigratedDatabase } from './database';
import { createTestLogger } from './logger';

export interface StackOptions {
  /** Overrides server settings, as environment variables. */
  environment?: Record<string, string>;
  /** Starts the real job worker. Without it, a test calls `runDueJobs`. */
  runsJobs?: boolean;
  consoleDirectory?: string;
}

export type TestStack = Awaited<ReturnType<typeof startTestStack>>;

/** Starts the server in this process, with a database, SMTP inbox and storage directory of its own. */
export async function startTestStack(options: StackOptions = {}) {
  const database = await createMigratedDatabase();
  const inbox = await startSmtpInbox();
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'buriti-test-'));
  const clock = new TestClock();
  const logLines: string[] = [];
  const settings = readSettings({
    DATABASE_URL: database.url,
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Buriti <nao-responda@buriti.example>',
    PUBLIC_URL: 'http://127.0.0.1',
    APP_SECRET: 'a-test-secret-of-at-least-32-characters',
    STORAGE_DIR: storageDirectory,
    PORT: '0',
    ...options.environment,
  });
  const server = await startServer({
    settings,
    clock,
    logger: createTestLogger(logLines),
    paymentProvider: null,
    runsJobs: options.runsJobs ?? false,
    consoleDirectory: options.consoleDirectory,
  });
  // The port is known only after the server has bound it.
  const url = `http://127.0.0.1:${server.port}`;
  settings.PUBLIC_URL = url;

  return {
    url,
    context: server.context,
    db: server.context.db,
    database,
    clock,
    inbox,
    logLines,
    storageDirectory,
    /** A signed-out client. */
    api: new ApiClient(url),
    async stop() {
      await server.stop(0);
      await Promise.all([
        inbox.stop(),
        database.drop(),
        rm(storageDirectory, { recursive: true, force: true }),
      ]);
    },
  };
}
