import type { Knex } from 'knex';
import type { Context } from '../context';

/** Names a job and its payload type. Payloads hold ids only, never personal data. */
export interface Job<Payload> {
  name: string;
  /** Never set; it only carries the type. */
  payloadType?: Payload;
}

/** A handler may run more than once for the same job, and must finish within 60 seconds. */
export interface JobHandler {
  name: string;
  /** Crontab expression, in UTC, for a recurring job. */
  schedule?: string;
  run(context: Context, payload: unknown): Promise<void>;
}

export function defineJob<Payload extends object>(name: string): Job<Payload> {
  return { name };
}

export function handleJob<Payload>(
  job: Job<Payload>,
  run: (context: Context, payload: Payload) => Promise<void>,
): JobHandler {
  return { name: job.name, run };
}

export function scheduleJob(
  name: string,
  schedule: string,
  run: (context: Context) => Promise<void>,
): JobHandler {
  return { name, schedule, run };
}

interface EnqueueOptions {
  runAt?: Date;
  /** Replaces the queued job that has the same key. */
  jobKey?: string;
  /** Jobs with a lower value run first. The default is 0. */
  priority?: number;
}

/** Pass the transaction that causes the job as `db`. A job that throws is retried with exponential backoff. */
export async function enqueueJob<Payload>(
  db: Knex,
  job: Job<Payload>,
  payload: Payload,
  options: EnqueueOptions = {},
): Promise<void> {
  await db.raw('select 1 from graphile_worker.add_job(?, ?, run_at => ?, job_key => ?, priority => ?)', [
    job.name,
    JSON.stringify(payload),
    options.runAt ?? null,
    options.jobKey ?? null,
    options.priority ?? 0,
  ]);
}
