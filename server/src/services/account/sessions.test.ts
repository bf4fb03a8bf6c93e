import { accountApi } from '@buriti/contracts/api/account';
import { activationApi } from '@buriti/contracts/api/activation';
import { memberApi } from '@buriti/contracts/api/member';
import { describe, expect, test } from 'vitest';
import type { ApiClient } from '../../../../test/support/apiClient';
import { createMember } from '../../../../test/support/factories/accounts';
import { signInOnPhone } from '../../../../test/support/factories/sessions';
import { setUpStack } from '../../../../test/support/setUpStack';
import { requireFound } from '../../errors';

const stack = await setUpStack();

async function getCurrentSession(phone: ApiClient) {
  const { data: sessions } = await phone.call(accountApi.listSessions);
  return requireFound(sessions.find(({ current }) => current));
}

async function getAlert(phone: ApiClient) {
  return (await phone.call(accountApi.getSignInAlert)).data;
}

describe('sessions', () => {
  test("the list is newest first and marks the caller's session", async () => {
    const member = await createMember(stack);
    await signInOnPhone(stack, member, 'Galaxy A15');
    expect((await member.api.call(accountApi.listSessions)).data).toMatchObject([
      { deviceName: 'Galaxy A15', current: false },
      { current: true },
    ]);
  });

  test('an ended session is refused on its next request', async () => {
    const member = await createMember(stack);
    const otherPhone = await signInOnPhone(stack, member);
    const { id } = await getCurrentSession(otherPhone);
    await member.api.call(accountApi.endSession, { params: { id } });
    expect((await otherPhone.callForError(memberApi.getMember)).code).toBe('signed_out');
  });

  test("another member's session cannot be ended", async () => {
    const [owner, otherMember] = [await createMember(stack), await createMember(stack)];
    const { id } = await getCurrentSession(owner.api);
    expect((await otherMember.api.callForError(accountApi.endSession, { params: { id } })).status).toBe(404);
  });
});

describe('sign-in alerts', () => {
  test('a sign-in alerts the other phones and not the new one', async () => {
    const member = await createMember(stack);
    const newPhone = await signInOnPhone(stack, member, 'Galaxy A15');
    expect(await getAlert(member.api)).toMatchObject({ deviceName: 'Galaxy A15' });
    expect(await getAlert(newPhone)).toBeNull();
  });

  test('the alert stays after the new phone signs out', async () => {
    const member = await createMember(stack);
    const newPhone = await signInOnPhone(stack, member);
    await newPhone.call(activationApi.signOut);
    expect(await getAlert(member.api)).not.toBeNull();
  });

  test('only the alerted phone can dismiss its alert', async () => {
    const member = await createMember(stack);
    const newPhone = await signInOnPhone(stack, member);
    const params = { id: requireFound(await getAlert(member.api)).id };
    expect((await newPhone.callForError(accountApi.dismissSignInAlert, { params })).status).toBe(404);
    await member.api.call(accountApi.dismissSignInAlert, { params });
    expect(await getAlert(member.api)).toBeNull();
  });
});
