import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { systemClock } from '@buriti/server/config/clock';
import { createLogger } from '@buriti/server/config/logger';
import { readSettings } from '@buriti/server/config/settings';
import type { Context } from '@buriti/server/context';
import { migrateDatabase } from '@buriti/server/db/migrate';
import { startServer, type ServerOptions } from '@buriti/server/server';
import type { Ledger } from '../gateway/ledger';
import { startTestGateway } from '../gateway/testGateway';
import { startSmtpInbox, type SmtpInbox } from '../inbox/smtpInbox';
import { seedHistory } from '../seed/history/seedHistory';
import { seedDatabase } from '../seed/seedDatabase';
import { extendSlots } from '../seed/slots';
import type { Lifecycle } from './lifecycle';
import { findFreePort, LOOPBACK_ADDRESS } from './network';

const DATA_DIRECTORY = path.join(import.meta.dirname, '../../.dev-data');
const PREFERRED_GATEWAY_PORT = 4030;
const SLOT_EXTENSION_INTERVAL_MS = 60 * 60_000;

interface BackendOptions {
  databaseUrl: string;
  /** The address at which clients reach the server and the gateway. */
  host: string;
  port: number;
  /** The origin of the phone app's browser build. */
  appUrl: string;
}

/** The secret is kept on disk, so that codes and sessions survive a restart. */
async function loadAppSecret(): Promise<string> {
  const secretPath = path.join(DATA_DIRECTORY, 'app-secret');
  if (!existsSync(secretPath)) await writeFile(secretPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFile(secretPath, 'utf8');
}

/** Seeds through a temporary server without a job worker, as seedHistory requires. */
async function runSeed(options: ServerOptions, ledger: Ledger): Promise<void> {
  const server = await startServer({ ...options, runsJobs: false });
  try {
    await seedDatabase(server.context);
    await seedHistory(server.context, ledger);
  } finally {
    await server.stop(0);
  }
}

function scheduleSlotExtension(lifecycle: Lifecycle, context: Context): void {
  const timer = setInterval(() => {
    extendSlots(context).catch((error: unknown) => context.logger.error('extendSlots failed', { error }));
  }, SLOT_EXTENSION_INTERVAL_MS);
  lifecycle.addCleanup(() => clearInterval(timer));
}

/** Starts the production server on a seeded database, with the test gateway and a local SMTP inbox. */
export async function startBackend(
  lifecycle: Lifecycle,
  options: BackendOptions,
): Promise<{ apiUrl: string; inbox: SmtpInbox }> {
  const { databaseUrl, host, port } = options;
  const apiUrl = `http://${host}:${port}`;
  await mkdir(DATA_DIRECTORY, { recursive: true });
  await migrateDatabase(databaseUrl);

  const inbox = await startSmtpInbox();
  lifecycle.addCleanup(() => inbox.stop());

  const gateway = await startTestGateway({
    // The server always calls the gateway on loopback, so a LAN address alone would not be enough.
    host: host === LOOPBACK_ADDRESS ? host : '0.0.0.0',
    publicHost: host,
    port: await findFreePort(PREFERRED_GATEWAY_PORT),
    stateFile: path.join(DATA_DIRECTORY, 'gateway.json'),
    webhookUrl: `${apiUrl}/payments/webhook`,
  });
  lifecycle.addCleanup(() => gateway.stop());

  const settings = readSettings({
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: databaseUrl,
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Buriti <nao-responda@buriti.example>',
    PUBLIC_URL: `http://localhost:${port}`,
    APP_SECRET: await loadAppSecret(),
    STORAGE_DIR: path.join(DATA_DIRECTORY, 'storage'),
    HOST: host,
    PORT: String(port),
    CORS_ORIGINS: options.appUrl,
  });
  const serverOptions: ServerOptions = {
    // Set after validation, which accepts plain http only on loopback and would refuse a LAN address.
    settings: { ...settings, PUBLIC_URL: apiUrl },
    clock: systemClock,
    logger: createLogger(settings.LOG_LEVEL),
    paymentProvider: gateway.provider,
    runsJobs: true,
  };
  await runSeed(serverOptions, gateway.ledger);

  const server = await startServer(serverOptions);
  lifecycle.addCleanup(() => server.stop(0));
  scheduleSlotExtension(lifecycle, server.context);
  return { apiUrl, inbox };
}
