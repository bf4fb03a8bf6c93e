import { memberApi } from '@buriti/contracts/api/member';
import { staffMemberApi, type SignInEmailsInput } from '@buriti/contracts/staff/members';
import { describe, expect, test } from 'vitest';
import {
  createMember,
  deactivateMember,
  generateEmail,
  type TestMember,
} from '../../../../test/support/factories/accounts';
import { signInOnPhone } from '../../../../test/support/factories/sessions';
import { createStaff } from '../../../../test/support/factories/staff';
import { runDueJobs } from '../../../../test/support/jobs';
import { listMessagesTo } from '../../../../test/support/mail';
import { setUpStack } from '../../../../test/support/setUpStack';

const stack = await setUpStack();
const agent = await createStaff(stack, 'support');

async function setEmails(member: TestMember, changes: Partial<SignInEmailsInput>): Promise<TestMember> {
  const body = { workEmail: member.work_email, personalEmail: member.personal_email, ...changes };
  const { data } = await agent.api.call(staffMemberApi.setSignInEmails, {
    params: { memberId: member.id },
    body,
  });
  return { ...member, work_email: data.workEmail, personal_email: data.personalEmail };
}

async function getSignedInMemberId(member: TestMember): Promise<string | undefined> {
  const phone = await signInOnPhone(stack, member);
  return (await phone.call(memberApi.getMember)).data?.id;
}

describe('restoring sign-in', () => {
  test('the member signs in with the new work address', async () => {
    const member = await createMember(stack);
    const workEmail = generateEmail();
    await setEmails(member, { workEmail });
    expect(await getSignedInMemberId({ ...member, work_email: workEmail })).toBe(member.id);
  });

  test("the employer's row keeps its address", async () => {
    const member = await createMember(stack);
    await setEmails(member, { workEmail: generateEmail() });
    expect(await stack.db('eligibility').where({ cpf: member.cpf }).pluck('work_email')).toEqual([
      member.work_email,
    ]);
  });

  test('a personal address lets an inactive member sign in', async () => {
    const member = await createMember(stack);
    await deactivateMember(stack, member);
    const restoredMember = await setEmails(member, { personalEmail: generateEmail('pessoal.example') });
    expect(await getSignedInMemberId(restoredMember)).toBe(member.id);
  });

  test('the replaced personal address is notified', async () => {
    const previousEmail = generateEmail('pessoal.example');
    await setEmails(await createMember(stack, { personal_email: previousEmail }), { personalEmail: null });
    await runDueJobs(stack.context);
    expect(listMessagesTo(stack.inbox, previousEmail)).toHaveLength(1);
  });

  test('endSessions signs every phone out', async () => {
    const member = await createMember(stack);
    await setEmails(member, { endSessions: true });
    expect((await member.api.callForError(memberApi.getMember)).code).toBe('signed_out');
  });

  test('the audit entry says what changed and holds no address', async () => {
    const member = await createMember(stack);
    await setEmails(member, { workEmail: generateEmail() });
    expect(await stack.db('audit_log').where({ member_id: member.id }).select('action', 'details')).toEqual([
      {
        action: 'change_email',
        details: { workEmailChanged: true, personalEmailChanged: false, endSessions: false },
      },
    ]);
  });
});

describe('the analyst role', () => {
  test('applies to an open session as soon as an admin grants it', async () => {
    const [admin, member] = [await createStaff(stack, 'admin'), await createMember(stack)];
    await admin.api.call(staffMemberApi.setRole, {
      params: { memberId: member.id },
      body: { role: 'analyst' },
    });
    expect((await member.api.call(memberApi.getMember)).data?.role).toBe('analyst');
  });

  test('cannot be granted by support', async () => {
    const member = await createMember(stack);
    const request = { params: { memberId: member.id }, body: { role: 'analyst' } };
    expect((await agent.api.callForError(staffMemberApi.setRole, request)).status).toBe(403);
  });
});
