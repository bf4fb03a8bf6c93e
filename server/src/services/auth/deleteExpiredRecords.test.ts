import { activationApi } from '@buriti/contracts/api/activation';
import { expect, test } from 'vitest';
import { createMember } from '../../../../test/support/factories/accounts';
import { createStaff } from '../../../../test/support/factories/staff';
import { runJob } from '../../../../test/support/jobs';
import { setUpStack } from '../../../../test/support/setUpStack';
import { reserveResourceId } from '../idempotency';

const stack = await setUpStack();

test('the job deletes expired codes, counters, sessions and idempotency keys, and keeps live ones', async () => {
  const member = await createMember(stack);
  await createStaff(stack, 'admin');
  await stack.api.call(activationApi.requestCode, {
    body: { cpf: member.cpf, workEmail: member.work_email },
  });
  const idempotency = {
    keyHash: Buffer.from('key'),
    requestHash: Buffer.from('request'),
    expiresAt: stack.clock.now(),
  };
  await stack.db.transaction((trx) => reserveResourceId(trx, idempotency));
  stack.clock.advanceBy({ days: 91 });
  const recentMember = await createMember(stack);

  await runJob(stack.context, 'delete_expired_records');

  for (const table of ['one_time_codes', 'rate_counters', 'staff_sessions', 'idempotency_keys']) {
    expect(await stack.db(table), table).toEqual([]);
  }
  expect(await stack.db('member_sessions').pluck('member_id')).toEqual([recentMember.id]);
});
