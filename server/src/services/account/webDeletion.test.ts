import { activationApi } from '@buriti/contracts/api/activation';
import { deletionPageApi as api } from '@buriti/contracts/api/deletionPage';
import type { Endpoint } from '@buriti/contracts/endpoint';
import { describe, expect, test } from 'vitest';
import {
  createMember,
  deactivateMember,
  generateEmail,
  type TestMember,
} from '../../../../test/support/factories/accounts';
import { getLatestCode, listMessagesTo } from '../../../../test/support/mail';
import { setUpStack } from '../../../../test/support/setUpStack';
import { createDeletionGrant } from './webDeletion';

const stack = await setUpStack();

async function submitForm({ path }: Endpoint, fields: Record<string, string>) {
  const response = await fetch(stack.url + path, { method: 'POST', body: new URLSearchParams(fields) });
  return { status: response.status, html: await response.text() };
}

function getCredentials({ cpf, work_email }: TestMember) {
  return { cpf, workEmail: work_email };
}

async function obtainGrant(member: TestMember) {
  await submitForm(api.requestCode, getCredentials(member));
  return createDeletionGrant(
    stack.context,
    getCredentials(member),
    getLatestCode(stack.inbox, member.work_email),
  );
}

async function isAccountDeleted({ id }: TestMember): Promise<boolean> {
  return (await stack.db('members').where({ id }).first()) === undefined;
}

describe('the form', () => {
  test("follows the browser's language", async () => {
    const response = await stack.api.sendRequest(api.showForm, { headers: { 'Accept-Language': 'en-GB' } });
    expect(await response.text()).toContain('<h1>Delete your account</h1>');
  });

  test('shows refused input again as text', async () => {
    const { status, html } = await submitForm(api.requestCode, {
      cpf: '"><b>1</b>',
      workEmail: 'a@b.example',
    });
    expect(status).toBe(400);
    expect(html).toContain('value="&quot;&gt;&lt;b&gt;1&lt;/b&gt;"');
  });
});

describe('the code', () => {
  test('goes only to the personal e-mail when there is one', async () => {
    const personalEmail = generateEmail('pessoal.example');
    const member = await createMember(stack, { personal_email: personalEmail });
    await submitForm(api.requestCode, getCredentials(member));
    expect(listMessagesTo(stack.inbox, personalEmail)).toHaveLength(1);
    expect(listMessagesTo(stack.inbox, member.work_email)).toEqual([]);
  });

  test('is not sent to the work mailbox of an inactive member', async () => {
    const member = await createMember(stack);
    await deactivateMember(stack, member);
    expect((await submitForm(api.requestCode, getCredentials(member))).status).toBe(403);
  });

  test('for sign-in is not accepted', async () => {
    const member = await createMember(stack);
    await stack.api.call(activationApi.requestCode, { body: getCredentials(member) });
    const code = getLatestCode(stack.inbox, member.work_email);
    expect((await submitForm(api.verifyCode, { ...getCredentials(member), code })).status).toBe(400);
  });
});

describe('the confirmation', () => {
  test('deletes the account, and can be submitted twice', async () => {
    const member = await createMember(stack);
    const grant = await obtainGrant(member);
    await submitForm(api.confirmDeletion, grant);
    expect(await isAccountDeleted(member)).toBe(true);
    expect((await submitForm(api.confirmDeletion, grant)).status).toBe(200);
  });

  test('expires after 10 minutes', async () => {
    const member = await createMember(stack);
    const grant = await obtainGrant(member);
    stack.clock.advanceBy({ minutes: 10, seconds: 1 });
    await submitForm(api.confirmDeletion, grant);
    expect(await isAccountDeleted(member)).toBe(false);
  });

  test('does not apply to another account', async () => {
    const [member, otherMember] = [await createMember(stack), await createMember(stack)];
    await submitForm(api.confirmDeletion, { ...(await obtainGrant(member)), memberId: otherMember.id });
    expect(await isAccountDeleted(otherMember)).toBe(false);
  });
});
