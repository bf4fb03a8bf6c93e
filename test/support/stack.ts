import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { paymentApi } from '@buriti/contracts/api/payments';
import { readSettings } from '@buriti/server/config/settings';
import { startServer } from '@buriti/server/server';
import { startTestGateway } from '../../dev/gateway/testGateway';
import { startSmtpInbox } from '../../dev/inbox/smtpInbox';
import { ApiClient } from './apiClient';
import { TestClock } from './clock';
import { createMigratedDatabase, type TestDatabase } from './database';
import { createTestLogger } from './logger';
import { DEFAULT_ENVIRONMENT } from './serverProcess';

export interface StackOptions {
  /** Overrides server settings, as environment variables. */
  environment?: Record<string, string>;
  /** Starts the real job worker. Without it, a test calls `runDueJobs`. */
  runsJobs?: boolean;
  /** False starts the server with no payment adapter. */
  hasGateway?: boolean;
  consoleDirectory?: string;
  /** A migrated database to use in place of a new one. Stopping the stack drops it. */
  database?: TestDatabase;
}

export type TestStack = Awaited<ReturnType<typeof startTestStack>>;

/** Starts the server in this process, with a database, SMTP inbox, gateway and storage directory of its own. */
export async function startTestStack(options: StackOptions = {}) {
  const { hasGateway = true } = options;
  const database = options.database ?? (await createMigratedDatabase());
  const inbox = await startSmtpInbox();
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'buriti-test-'));
  const clock = new TestClock();
  const logLines: string[] = [];
  const gateway = await startTestGateway();
  const environment = {
    ...DEFAULT_ENVIRONMENT,
    DATABASE_URL: database.url,
    SMTP_URL: inbox.url,
    STORAGE_DIR: storageDirectory,
    ...(hasGateway ? gateway.environment : {}),
    ...options.environment,
  };
  const settings = readSettings({ PUBLIC_URL: 'http://127.0.0.1', PORT: '0', ...environment });
  const server = await startServer({
    settings,
    clock,
    logger: createTestLogger(logLines),
    paymentProvider: hasGateway ? gateway.provider : null,
    runsJobs: options.runsJobs ?? false,
    consoleDirectory: options.consoleDirectory,
  });
  // The port is known only after the server has bound it.
  const url = `http://127.0.0.1:${server.port}`;
  settings.PUBLIC_URL = url;
  gateway.webhooks.urls = [url + paymentApi.receiveWebhook.path];

  return {
    url,
    context: server.context,
    db: server.context.db,
    database,
    clock,
    inbox,
    gateway,
    /** Settings for a separate server process that shares this stack's services. */
    environment,
    logLines,
    storageDirectory,
    /** A signed-out client. */
    api: new ApiClient(url),
    async stop() {
      await server.stop(0);
      await Promise.all([
        inbox.stop(),
        gateway.stop(),
        database.drop(),
        rm(storageDirectory, { recursive: true, force: true }),
      ]);
    },
  };
}
