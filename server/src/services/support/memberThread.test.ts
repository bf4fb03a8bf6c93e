import { supportApi } from '@buriti/contracts/api/support';
import { describe, expect, test } from 'vitest';
import { createMember, deactivateMember, type TestMember } from '../../../../test/support/factories/accounts';
import { createStaff } from '../../../../test/support/factories/staff';
import { sendMemberMessage, sendStaffReply } from '../../../../test/support/factories/support';
import { runDueJobs } from '../../../../test/support/jobs';
import { listMessagesTo } from '../../../../test/support/mail';
import { setUpStack } from '../../../../test/support/setUpStack';

const stack = await setUpStack();
const agent = await createStaff(stack, 'support');

async function markRead(member: TestMember, { sequence }: { sequence: number }): Promise<number> {
  return (await member.api.call(supportApi.markRead, { body: { sequence } })).data.unreadCount;
}

describe('messages', () => {
  test('concurrent messages get consecutive sequence numbers, and paging returns each once', async () => {
    const member = await createMember(stack);
    await Promise.all(
      Array.from({ length: 20 }, () => [sendMemberMessage(member), sendStaffReply(agent, member)]).flat(),
    );
    const firstPage = await member.api.call(supportApi.listMessages);
    await sendStaffReply(agent, member);
    const secondPage = await member.api.call(supportApi.listMessages, {
      query: { cursor: firstPage.nextCursor ?? '' },
    });
    const sequences = [...firstPage.data, ...secondPage.data].map(({ sequence }) => sequence);
    expect(sequences).toEqual(Array.from({ length: 40 }, (_value, index) => 40 - index));
  });

  test('a repeated Idempotency-Key stores one message', async () => {
    const member = await createMember(stack);
    const request = { body: { body: 'Olá' }, headers: { 'Idempotency-Key': 'first-message' } };
    await Promise.all([1, 2, 3].map(() => member.api.call(supportApi.sendMessage, request)));
    expect((await member.api.call(supportApi.listMessages)).data).toHaveLength(1);
  });

  test("a member does not see another member's thread", async () => {
    await sendMemberMessage(await createMember(stack));
    const otherMember = await createMember(stack);
    expect((await otherMember.api.call(supportApi.listMessages)).data).toEqual([]);
  });

  test('an inactive member can write', async () => {
    const member = await createMember(stack);
    await deactivateMember(stack, member);
    expect(await sendMemberMessage(member, 'Saí da empresa')).toMatchObject({
      body: 'Saí da empresa',
      fromStaff: false,
    });
  });

  test.each([
    ['required', ' \n '],
    ['too_long', 'a'.repeat(4001)],
  ])('an invalid body is refused as %s', async (expectedCode, body) => {
    const member = await createMember(stack);
    const { fields } = await member.api.callForError(supportApi.sendMessage, { body: { body } });
    expect(fields).toEqual({ body: expectedCode });
  });
});

describe('unread count', () => {
  test('counts only staff replies after the read position', async () => {
    const member = await createMember(stack);
    const firstReply = await sendStaffReply(agent, member);
    await sendMemberMessage(member);
    await sendStaffReply(agent, member);
    expect(await markRead(member, firstReply)).toBe(1);
  });

  test('a late request does not move the read position back', async () => {
    const member = await createMember(stack);
    const firstReply = await sendStaffReply(agent, member);
    await markRead(member, await sendStaffReply(agent, member));
    expect(await markRead(member, firstReply)).toBe(0);
  });

  test('a sequence past the end does not hide later replies', async () => {
    const member = await createMember(stack);
    await sendStaffReply(agent, member);
    await markRead(member, { sequence: 99 });
    await sendStaffReply(agent, member);
    expect((await member.api.call(supportApi.getUnreadCount)).data.unreadCount).toBe(1);
  });
});

describe('notice mail', () => {
  async function countNoticesAfterDelay(member: TestMember): Promise<number> {
    stack.clock.advanceBy({ minutes: 2 });
    await runDueJobs(stack.context);
    return listMessagesTo(stack.inbox, member.work_email).length;
  }

  test('a run of unread replies sends one', async () => {
    const member = await createMember(stack);
    await sendStaffReply(agent, member);
    await sendStaffReply(agent, member);
    await countNoticesAfterDelay(member);
    await sendStaffReply(agent, member);
    expect(await countNoticesAfterDelay(member)).toBe(1);
  });

  test('a reply after the member has read the thread sends another', async () => {
    const member = await createMember(stack);
    const firstReply = await sendStaffReply(agent, member);
    await countNoticesAfterDelay(member);
    await markRead(member, firstReply);
    await sendStaffReply(agent, member);
    expect(await countNoticesAfterDelay(member)).toBe(2);
  });

  test('a reply that is read at once sends none', async () => {
    const member = await createMember(stack);
    await markRead(member, await sendStaffReply(agent, member));
    expect(await countNoticesAfterDelay(member)).toBe(0);
  });
});
