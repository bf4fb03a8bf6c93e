import { randomUUID } from 'node:crypto';
import type { Knex } from 'knex';
import { enqueueJob, type Job } from './queue';

// graphile-worker's public `jobs` view has keys but no payloads, so the key carries the member's id.
function buildKeyPrefix(memberId: string): string {
  return `member:${memberId}:`;
}

/** Queues a job that is removed if the account of `payload.memberId` is deleted first. */
export async function enqueueMemberJob<Payload extends { memberId: string }>(
  db: Knex,
  job: Job<Payload>,
  payload: Payload,
  runAt?: Date,
): Promise<void> {
  await enqueueJob(db, job, payload, { runAt, jobKey: buildKeyPrefix(payload.memberId) + randomUUID() });
}

export async function removeMemberJobs(db: Knex, memberId: string): Promise<void> {
  await db.raw('select graphile_worker.remove_job(key) from graphile_worker.jobs where starts_with(key, ?)', [
    buildKeyPrefix(memberId),
  ]);
}
