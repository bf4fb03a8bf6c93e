import type { Context } from '@buriti/server/context';
import { jobHandlers } from '@buriti/server/jobs/handlers';

interface QueuedJob {
  id: number;
  name: string;
  payload: unknown;
}

// The public `jobs` view omits payloads. A job queued without runAt is due whatever the test clock says.
const TAKE_DUE_JOBS_SQL = `
  delete from graphile_worker._private_jobs jobs using graphile_worker._private_tasks tasks
  where tasks.id = jobs.task_id and (jobs.run_at <= ? or jobs.run_at in (jobs.created_at, jobs.updated_at))
  returning jobs.id, tasks.identifier as name, jobs.payload`;

/** Runs the handler named `jobName` once. Use it for recurring jobs. */
export async function runJob(context: Context, jobName: string, payload: unknown = {}): Promise<void> {
  const handler = jobHandlers.find(({ name }) => name === jobName);
  if (!handler) throw new Error(`No handler is registered for job ${jobName}`);
  await handler.run(context, payload);
}

/**
 * Runs the queued jobs that are due by the test clock, and those that they queue. A job that throws is
 * queued again for the next call; the errors are returned.
 */
export async function runDueJobs(context: Context): Promise<unknown[]> {
  const failures: { job: QueuedJob; error: unknown }[] = [];
  for (;;) {
    const { rows } = await context.db.raw<{ rows: QueuedJob[] }>(TAKE_DUE_JOBS_SQL, [context.clock.now()]);
    if (rows.length === 0) break;
    for (const job of rows.sort((left, right) => left.id - right.id)) {
      await runJob(context, job.name, job.payload).catch((error: unknown) => failures.push({ job, error }));
    }
  }
  for (const { job } of failures) {
    await context.db.raw('select graphile_worker.add_job(?, ?)', [job.name, JSON.stringify(job.payload)]);
  }
  return failures.map(({ error }) => error);
}
