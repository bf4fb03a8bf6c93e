import { setTimeout as sleep } from 'node:timers/promises';
import { Logger as WorkerLogger, parseCronItems, run, type Task } from 'graphile-worker';
import pg from 'pg';
import type { Context } from '../context';
import { getClientConfig } from '../db/connection';
import { jobHandlers } from './handlers';
import type { JobHandler } from './queue';

const POLL_INTERVAL_MS = 1_000;
const POOL_CHECK_INTERVAL_MS = 10;
const UNLOCK_INTERVAL_MS = 10_000;
const STALE_LOCK_SECONDS = 75;

function createTask(context: Context, handler: JobHandler): Task {
  return async (payload, { job }) => {
    try {
      await handler.run(context, payload);
    } catch (error) {
      context.logger.warn('job failed', { job: handler.name, jobId: job.id, attempt: job.attempts, error });
      // graphile-worker stores the message in the job's row, and the original may quote personal data.
      throw new Error(`Job ${handler.name} failed; the log entry has jobId ${job.id}`);
    }
  };
}

/** graphile-worker would keep the jobs of a killed process locked for 4 hours. */
async function unlockStaleJobs({ db, logger }: Context): Promise<void> {
  try {
    await db.raw(
      `select graphile_worker.force_unlock_workers(array_agg(distinct locked_by)) from graphile_worker.jobs
       where locked_at < now() - make_interval(secs => ?) having count(*) > 0`,
      [STALE_LOCK_SECONDS],
    );
  } catch (error) {
    logger.warn('failed to unlock stale jobs', { error });
  }
}

/** The runner stops without awaiting the queries that record job results, and `end` would drop queued ones. */
async function waitForIdlePool(pool: pg.Pool): Promise<void> {
  while (pool.waitingCount > 0 || pool.idleCount < pool.totalCount) await sleep(POOL_CHECK_INTERVAL_MS);
}

/** Starts processing jobs. The returned function waits for running jobs, then stops. */
export async function startWorker(context: Context): Promise<() => Promise<void>> {
  const { settings, logger } = context;
  const logConnectionError = (error: Error) => logger.warn('job queue connection failed', { error });
  // On a pool the timeout also covers waiting for a free connection, which no request is blocked on here.
  const pgPool = new pg.Pool({
    ...getClientConfig(settings.DATABASE_URL),
    max: 4,
    connectionTimeoutMillis: 30_000,
  });
  pgPool.on('error', logConnectionError);
  pgPool.on('connect', (client) => client.on('error', logConnectionError));

  const runner = await run({
    pgPool,
    concurrency: settings.JOB_CONCURRENCY,
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
    taskList: Object.fromEntries(jobHandlers.map((handler) => [handler.name, createTask(context, handler)])),
    parsedCronItems: parseCronItems(
      jobHandlers.flatMap(({ name, schedule }) =>
        schedule ? { task: name, match: schedule, options: { jobKey: name } } : [],
      ),
    ),
    logger: new WorkerLogger(() => (level: string, message) => {
      if (level === 'error') logger.warn('job queue error', { detail: message.split('\n')[0] });
    }),
  });
  const unlockTimer = setInterval(() => void unlockStaleJobs(context), UNLOCK_INTERVAL_MS);

  return async () => {
    clearInterval(unlockTimer);
    await runner.stop();
    await waitForIdlePool(pgPool);
    await pgPool.end();
  };
}
