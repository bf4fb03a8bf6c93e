import { createApp } from './app';
import { bindPrototypes } from './bindPrototypes';
import type { Context } from './context';
import { createDatabase } from './db/connection';
import { startHttpServer } from './httpServer';
import { createSmtpMailer } from './integrations/mailer';
import { createDirectoryStorage } from './integrations/storage';
import { startWorker } from './jobs/worker';
import { createMetrics } from './metrics';
import { EventHub } from './services/events/eventHub';

export interface ServerOptions extends Pick<Context, 'settings' | 'clock' | 'logger' | 'paymentProvider'> {
  /** The built console, served at /console/. */
  consoleDirectory?: string;
  runsJobs: boolean;
}

export interface RunningServer {
  context: Context;
  port: number;
  /** Ends event streams, waits for in-flight requests and running jobs, then closes the database pool. */
  stop(drainTimeoutMs?: number): Promise<void>;
}

/** Starts the HTTP API and the job worker on a migrated database. Every entry point calls this. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { settings, clock, logger, paymentProvider } = options;
  const context: Context = {
    settings,
    clock,
    logger,
    paymentProvider,
    storage: await createDirectoryStorage(settings.STORAGE_DIR),
    db: createDatabase(settings),
    mailer: createSmtpMailer(settings),
    eventHub: new EventHub(settings.DATABASE_URL, logger),
  };
  await context.eventHub.start();
  const stopWorker = options.runsJobs ? await startWorker(context) : null;

  const { METRICS_HOST, METRICS_PORT } = settings;
  const metrics = METRICS_PORT ? createMetrics(context) : null;
  const metricsServer =
    metrics && METRICS_PORT ? await startHttpServer(metrics.app, METRICS_HOST, METRICS_PORT) : null;
  const app = createApp(context, metrics, options.consoleDirectory);
  const apiServer = await startHttpServer(app, settings.HOST, settings.PORT, bindPrototypes(app));

  return {
    context,
    port: apiServer.port,
    async stop(drainTimeoutMs) {
      await Promise.all([
        apiServer.close(drainTimeoutMs),
        context.eventHub.stop(),
        stopWorker?.(),
        metricsServer?.close(),
      ]);
      await context.db.destroy();
    },
  };
}
