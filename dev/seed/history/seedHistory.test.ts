import { SEND_NOTICE_JOB } from '@buriti/server/services/notices';
import { describe, expect, it } from 'vitest';
import { runDueJobs } from '../../../test/support/jobs';
import { setUpStack } from '../../../test/support/setUpStack';
import { seedDatabase } from '../seedDatabase';
import { seedHistory } from './seedHistory';

const { context, db, gateway } = await setUpStack();
await seedDatabase(context);
await seedHistory(context, gateway.ledger);

describe('seedHistory', () => {
  it('creates completed, cancelled and upcoming bookings', async () => {
    expect(new Set(await db('bookings').pluck('status'))).toEqual(
      new Set(['completed', 'cancelled', 'confirmed']),
    );
  });

  it('leaves referrals waiting for an analyst', async () => {
    expect(await db('referrals').pluck('status')).toEqual(['submitted', 'submitted']);
  });

  it('leaves a chat waiting for support', async () => {
    expect(await db('support_threads').whereNotNull('waiting_since')).toHaveLength(1);
  });

  it('leaves no notice queued', async () => {
    expect(await db('graphile_worker.jobs').where({ task_identifier: SEND_NOTICE_JOB.name })).toEqual([]);
  });

  it('queues only jobs that succeed', async () => {
    expect(await runDueJobs(context)).toEqual([]);
  });

  it('adds nothing when it runs again', async () => {
    const countBefore = await db('bookings').count();
    await seedHistory(context, gateway.ledger);
    expect(await db('bookings').count()).toEqual(countBefore);
  });
});
