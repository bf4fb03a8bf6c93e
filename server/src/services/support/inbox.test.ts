import { staffSupportApi, type InboxQuery } from '@buriti/contracts/staff/support';
import { beforeEach, expect, test } from 'vitest';
import { createMember } from '../../../../test/support/factories/accounts';
import { createStaff } from '../../../../test/support/factories/staff';
import { sendMemberMessage, sendStaffReply } from '../../../../test/support/factories/support';
import { setUpStack } from '../../../../test/support/setUpStack';

const stack = await setUpStack();
const agent = await createStaff(stack, 'support');

beforeEach(async () => {
  await stack.db('support_threads').delete();
  stack.clock.freezeAt(stack.clock.now());
});

async function createWaitingMember(name: string) {
  const member = await createMember(stack, { name });
  await sendMemberMessage(member);
  stack.clock.advanceBy({ minutes: 1 });
  return member;
}

async function listNames(status: InboxQuery['status']): Promise<string[]> {
  const { data: threads } = await agent.api.call(staffSupportApi.listThreads, { query: { status } });
  return threads.map(({ memberName }) => memberName);
}

test('the longest wait is first, and a second message does not restart it', async () => {
  const ana = await createWaitingMember('Ana');
  await createWaitingMember('Bruno');
  await sendMemberMessage(ana);
  expect(await listNames('waiting')).toEqual(['Ana', 'Bruno']);
});

test('a reply moves the thread to the answered list', async () => {
  await sendStaffReply(agent, await createWaitingMember('Ana'));
  expect(await listNames('waiting')).toEqual([]);
  expect(await listNames('answered')).toEqual(['Ana']);
});

test('the figures count each wait once, however many replies follow it', async () => {
  const ana = await createWaitingMember('Ana');
  const brunoWaitingSince = stack.clock.now().toISOString();
  await createWaitingMember('Bruno');
  await sendStaffReply(agent, ana);
  await sendStaffReply(agent, ana);
  expect((await agent.api.call(staffSupportApi.getFigures)).data).toEqual({
    waitingCount: 1,
    oldestWaitingSince: brunoWaitingSince,
    answeredCount: 1,
    medianWaitSeconds: 120,
  });
});

test('resolving ends the wait without a reply', async () => {
  const { id: memberId } = await createWaitingMember('Ana');
  await agent.api.call(staffSupportApi.resolveThread, { params: { memberId }, body: { lastSequence: 1 } });
  expect(await listNames('waiting')).toEqual([]);
});

test('a thread with a message that the agent has not seen cannot be resolved', async () => {
  const ana = await createWaitingMember('Ana');
  await sendMemberMessage(ana);
  const request = { params: { memberId: ana.id }, body: { lastSequence: 1 } };
  expect((await agent.api.callForError(staffSupportApi.resolveThread, request)).code).toBe('invalid_state');
});

test('reading, resolving and replying are audited', async () => {
  const ana = await createWaitingMember('Ana');
  const params = { memberId: ana.id };
  await agent.api.call(staffSupportApi.listMessages, { params });
  await agent.api.call(staffSupportApi.resolveThread, { params, body: { lastSequence: 1 } });
  await sendStaffReply(agent, ana);
  const actions = await stack
    .db('audit_log')
    .where({ actor_id: agent.id, member_id: ana.id })
    .orderBy('id')
    .pluck('action');
  expect(actions).toEqual(['read', 'complete', 'reply']);
});
