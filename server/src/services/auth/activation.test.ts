import { activationApi } from '@buriti/contracts/api/activation';
import { memberApi } from '@buriti/contracts/api/member';
import { describe, expect, test } from 'vitest';
import { ApiClient } from '../../../../test/support/apiClient';
import {
  createEligibility,
  createMember,
  deactivateMember,
  generateEmail,
} from '../../../../test/support/factories/accounts';
import { getLatestCode, listMessagesTo } from '../../../../test/support/mail';
import { setUpStack } from '../../../../test/support/setUpStack';

const stack = await setUpStack();

interface Account {
  cpf: string;
  work_email: string;
}

function buildRequest(account: Account, code = '') {
  return { body: { cpf: account.cpf, workEmail: account.work_email, code } };
}

async function requestCode(account: Account, recipient = account.work_email): Promise<string> {
  await stack.api.call(activationApi.requestCode, buildRequest(account));
  return getLatestCode(stack.inbox, recipient);
}

async function verifyCode(account: Account, code: string) {
  return (await stack.api.call(activationApi.verifyCode, buildRequest(account, code))).data;
}

function getRequestError(account: Account) {
  return stack.api.callForError(activationApi.requestCode, buildRequest(account));
}

function getVerifyError(account: Account, code: string) {
  return stack.api.callForError(activationApi.verifyCode, buildRequest(account, code));
}

function getWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

describe('eligibility', () => {
  test('a first sign-in creates an account without a profile and marks the row activated', async () => {
    const row = await createEligibility(stack);
    const { member } = await verifyCode(row, await requestCode(row));
    expect(member).toBeNull();
    expect((await stack.db('eligibility').where({ id: row.id }).first())?.activated_at).toBeInstanceOf(Date);
  });

  test('a masked CPF and an e-mail in another letter case match', async () => {
    const row = await createEligibility(stack, { cpf: '52998224725' });
    const typed = { cpf: '529.982.247-25', work_email: ` ${row.work_email.toUpperCase()} ` };
    expect(await requestCode(typed, row.work_email)).toMatch(/^\d{6}$/);
  });

  test('an unknown CPF, an inactive row and a wrong e-mail get the same refusal and no mail', async () => {
    const activeRow = await createEligibility(stack);
    const messageCount = stack.inbox.messages.length;
    const unknownCpfError = await getRequestError({ ...activeRow, cpf: '11144477735' });
    expect(unknownCpfError).toMatchObject({ status: 403, code: 'not_eligible' });
    expect(await getRequestError(await createEligibility(stack, { active: false }))).toEqual(unknownCpfError);
    expect(await getRequestError({ ...activeRow, work_email: generateEmail() })).toEqual(unknownCpfError);
    expect(stack.inbox.messages).toHaveLength(messageCount);
  });

  test('a CPF with wrong check digits is refused by field', async () => {
    const error = await getRequestError({ cpf: '52998224726', work_email: generateEmail() });
    expect(error).toMatchObject({ status: 400, fields: { cpf: 'invalid_cpf' } });
  });

  test('a returning member gets the existing profile', async () => {
    const member = await createMember(stack);
    expect((await verifyCode(member, await requestCode(member))).member?.id).toBe(member.id);
  });

  test('the same CPF at another employer opens another account', async () => {
    const member = await createMember(stack);
    const otherRow = await createEligibility(stack, { cpf: member.cpf });
    expect((await verifyCode(otherRow, await requestCode(otherRow))).accountId).not.toBe(member.id);
  });

  test("a code sent for another employer's row does not open the account", async () => {
    const member = await createMember(stack);
    const otherCode = await requestCode(await createEligibility(stack, { cpf: member.cpf }));
    expect(await getVerifyError(member, otherCode)).toMatchObject({ code: 'code_incorrect' });
  });

  test('editing the list does not change the address of an activated account', async () => {
    const member = await createMember(stack);
    const work_email = generateEmail();
    await stack.db('eligibility').where({ cpf: member.cpf }).update({ work_email });
    expect(await getRequestError({ cpf: member.cpf, work_email })).toMatchObject({ code: 'not_eligible' });
    expect((await verifyCode(member, await requestCode(member))).accountId).toBe(member.id);
  });

  test('an inactive member without a personal e-mail cannot sign in', async () => {
    const member = await createMember(stack);
    await deactivateMember(stack, member);
    expect(await getRequestError(member)).toMatchObject({ code: 'not_eligible' });
  });

  test('an inactive member signs in with a code sent only to the personal e-mail', async () => {
    const personalEmail = generateEmail('pessoal.example');
    const member = await createMember(stack, { personal_email: personalEmail });
    await deactivateMember(stack, member);
    expect((await verifyCode(member, await requestCode(member, personalEmail))).member?.active).toBe(false);
    expect(listMessagesTo(stack.inbox, member.work_email)).toEqual([]);
  });
});

describe('one-time codes', () => {
  test('of concurrent requests with the right code, one succeeds', async () => {
    const row = await createEligibility(stack);
    const request = buildRequest(row, await requestCode(row));
    const responses = await Promise.all(
      [1, 2, 3, 4].map(() => stack.api.sendRequest(activationApi.verifyCode, request)),
    );
    expect(responses.filter((response) => response.ok)).toHaveLength(1);
  });

  test('a code expires after 10 minutes', async () => {
    const row = await createEligibility(stack);
    const code = await requestCode(row);
    stack.clock.advanceBy({ minutes: 10 });
    expect(await getVerifyError(row, code)).toMatchObject({ code: 'code_expired' });
  });

  test('the fifth attempt may succeed', async () => {
    const row = await createEligibility(stack);
    const code = await requestCode(row);
    for (let attempt = 0; attempt < 4; attempt++) await getVerifyError(row, getWrongCode(code));
    expect((await verifyCode(row, code)).token).not.toBe('');
  });

  test('concurrent guesses get five attempts in all', async () => {
    const row = await createEligibility(stack);
    const code = await requestCode(row);
    const errors = await Promise.all(
      Array.from({ length: 20 }, () => getVerifyError(row, getWrongCode(code))),
    );
    expect(errors.filter((error) => error.code === 'code_incorrect')).toHaveLength(5);
    expect(await getVerifyError(row, code)).toMatchObject({ code: 'code_expired' });
  });

  test('a new code replaces the previous one', async () => {
    const row = await createEligibility(stack);
    const firstCode = await requestCode(row);
    await requestCode(row);
    expect(await getVerifyError(row, firstCode)).toMatchObject({ code: 'code_incorrect' });
  });

  test('a CPF gets 10 codes an hour', async () => {
    const row = await createEligibility(stack);
    await Promise.all(Array.from({ length: 10 }, () => requestCode(row)));
    expect(await getRequestError(row)).toMatchObject({ status: 429 });
    stack.clock.advanceBy({ hours: 1 });
    expect(await requestCode(row)).toMatch(/^\d{6}$/);
  });

  test('resending does not reset the limit of 15 wrong guesses an hour', async () => {
    const row = await createEligibility(stack);
    for (let codeIndex = 0; codeIndex < 3; codeIndex++) {
      const wrongCode = getWrongCode(await requestCode(row));
      await Promise.all(Array.from({ length: 5 }, () => getVerifyError(row, wrongCode)));
    }
    expect(await getVerifyError(row, await requestCode(row))).toMatchObject({ status: 429 });
  });
});

describe('sessions', () => {
  test('sign-out revokes only the token that was used', async () => {
    const member = await createMember(stack);
    const { token } = await verifyCode(member, await requestCode(member));
    await member.api.call(activationApi.signOut);
    expect(await member.api.callForError(memberApi.getMember)).toMatchObject({ status: 401 });
    const otherPhone = new ApiClient(stack.url, { Authorization: `Bearer ${token}` });
    expect((await otherPhone.call(memberApi.getMember)).data?.id).toBe(member.id);
  });

  test('concurrent requests each resolve to their own member', async () => {
    const members = await Promise.all(Array.from({ length: 8 }, () => createMember(stack)));
    const responses = await Promise.all(members.map((member) => member.api.call(memberApi.getMember)));
    expect(responses.map(({ data }) => data?.id)).toEqual(members.map(({ id }) => id));
  });

  test('a session expires after 90 days without use', async () => {
    const member = await createMember(stack);
    stack.clock.advanceBy({ days: 91 });
    expect(await member.api.callForError(memberApi.getMember)).toMatchObject({ code: 'signed_out' });
  });

  test('using a session extends it', async () => {
    const member = await createMember(stack);
    stack.clock.advanceBy({ days: 60 });
    await member.api.call(memberApi.getMember);
    stack.clock.advanceBy({ days: 60 });
    expect((await member.api.call(memberApi.getMember)).data?.id).toBe(member.id);
  });
});
