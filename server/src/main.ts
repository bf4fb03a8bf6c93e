import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { systemClock } from './config/clock';
import { createLogger } from './config/logger';
import { ConfigurationError, readSettings } from './config/settings';
import { isDatabaseUnavailable } from './db/errors';
import { migrateDatabase } from './db/migrate';
import { loadPaymentAdapter } from './integrations/loadPaymentAdapter';
import { startServer } from './server';

async function runServer(): Promise<void> {
  const settings = readSettings(process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  const paymentProvider = settings.PAYMENT_ADAPTER
    ? await loadPaymentAdapter(settings.PAYMENT_ADAPTER)
    : null;
  await migrateDatabase(settings.DATABASE_URL);
  const server = await startServer({
    settings,
    logger,
    paymentProvider,
    clock: systemClock,
    consoleDirectory: fileURLToPath(new URL('../../console/dist', import.meta.url)),
    runsJobs: true,
  });
  logger.info('server started', {
    host: settings.HOST,
    port: server.port,
    paymentsAvailable: paymentProvider !== null,
  });

  // Node's default handler would print the error's message and properties, which may hold personal data.
  process.on('uncaughtException', (error) => {
    logger.error('uncaught exception', { error });
    process.exit(1);
  });

  // graphile-worker does not await the query that records a job's result. That job is unlocked and run again.
  process.on('unhandledRejection', (error) => {
    if (!isDatabaseUnavailable(error)) throw error;
    logger.warn('job result was not recorded', { error });
  });

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  // npm forwards the signal that its process group also received; a repeat must not cut the drain short.
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => undefined);
  await server.stop();
  logger.info('server stopped');
}

try {
  await runServer();
  // A payment adapter may hold sockets or timers that would keep the process alive.
  process.exit(0);
} catch (error) {
  console.error(error instanceof ConfigurationError ? error.message : error);
  process.exit(1);
}
