import { expect, test, vi } from 'vitest';
import { createMember } from '../../../test/support/factories/accounts';
import { setUpStack } from '../../../test/support/setUpStack';
import { enqueueNotice } from '../services/notices';
import { startWorker } from './worker';

const stack = await setUpStack();

test('stopping waits for running jobs and records their completion', async () => {
  const { id: memberId } = await createMember(stack);
  const jobCount = stack.context.settings.JOB_CONCURRENCY;
  await stack.db.transaction(async (trx) => {
    for (let index = 0; index < jobCount; index++) await enqueueNotice(trx, { memberId, kind: 'generic' });
  });
  const pendingSends: (() => void)[] = [];
  const mailer = { sendMail: () => new Promise<void>((resolve) => pendingSends.push(resolve)) };
  const stopWorker = await startWorker({ ...stack.context, mailer });
  await vi.waitUntil(() => pendingSends.length === jobCount, { timeout: 60_000 });

  const stopPromise = stopWorker();
  for (const finishSend of pendingSends) finishSend();
  await stopPromise;

  expect(await stack.db('graphile_worker.jobs').where({ task_identifier: 'send_notice' })).toEqual([]);
});
