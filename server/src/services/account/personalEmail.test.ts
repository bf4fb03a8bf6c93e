import { accountApi } from '@buriti/contracts/api/account';
import { memberApi } from '@buriti/contracts/api/member';
import { expect, test } from 'vitest';
import {
  createMember,
  deactivateMember,
  generateEmail,
  type TestMember,
} from '../../../../test/support/factories/accounts';
import { signInOnPhone } from '../../../../test/support/factories/sessions';
import { runDueJobs } from '../../../../test/support/jobs';
import { getLatestCode, listMessagesTo } from '../../../../test/support/mail';
import { setUpStack } from '../../../../test/support/setUpStack';

const stack = await setUpStack();

async function requestCode(member: TestMember) {
  const email = generateEmail('pessoal.example');
  await member.api.call(accountApi.requestEmailCode, { body: { email } });
  return { email, code: getLatestCode(stack.inbox, email) };
}

async function verifyNewEmail(member: TestMember): Promise<TestMember> {
  const { data } = await member.api.call(accountApi.verifyEmailCode, { body: await requestCode(member) });
  return { ...member, personal_email: data.personalEmail };
}

test('the address is not stored before it is verified', async () => {
  const member = await createMember(stack);
  await requestCode(member);
  expect((await member.api.call(memberApi.getMember)).data?.personalEmail).toBeNull();
});

test('once it is verified, sign-in codes no longer reach the work mailbox', async () => {
  const member = await verifyNewEmail(await createMember(stack));
  await signInOnPhone(stack, member);
  await runDueJobs(stack.context);
  expect(listMessagesTo(stack.inbox, member.work_email)).toEqual([]);
});

test('the work address is refused', async () => {
  const member = await createMember(stack);
  const body = { email: member.work_email.toUpperCase() };
  const { fields } = await member.api.callForError(accountApi.requestEmailCode, { body });
  expect(fields).toEqual({ email: 'same_as_work_email' });
});

test('a code does not verify another address', async () => {
  const member = await createMember(stack);
  const body = { ...(await requestCode(member)), email: generateEmail('outro.example') };
  expect((await member.api.callForError(accountApi.verifyEmailCode, { body })).code).toBe('code_incorrect');
});

test('the previous address is told of a change, and is then no longer stored', async () => {
  const previousEmail = generateEmail('pessoal.example');
  const member = await verifyNewEmail(await createMember(stack, { personal_email: previousEmail }));
  await runDueJobs(stack.context);
  expect(listMessagesTo(stack.inbox, previousEmail)).toMatchObject([
    { subject: 'Seu e-mail de acesso mudou' },
  ]);
  expect(await stack.db('email_change_notices').where({ member_id: member.id })).toEqual([]);
});

test('an inactive member can set one and then sign in anew', async () => {
  const member = await createMember(stack);
  await deactivateMember(stack, member);
  const newPhone = await signInOnPhone(stack, await verifyNewEmail(member));
  expect((await newPhone.call(memberApi.getMember)).data).toMatchObject({ id: member.id, active: false });
});
