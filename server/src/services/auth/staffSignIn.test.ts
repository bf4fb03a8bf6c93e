import { BACKGROUND_REQUEST_HEADER, staffSessionApi as api } from '@buriti/contracts/staff/session';
import { expect, test } from 'vitest';
import { createStaff } from '../../../../test/support/factories/staff';
import { getLatestCode, listMessagesTo } from '../../../../test/support/mail';
import { setUpStack } from '../../../../test/support/setUpStack';

const stack = await setUpStack();

test('the e-mailed code sets an httpOnly, SameSite cookie', async () => {
  const { email } = await createStaff(stack, 'finance');
  await stack.api.call(api.requestCode, { body: { email } });
  const response = await stack.api.sendRequest(api.verifyCode, {
    body: { email, code: getLatestCode(stack.inbox, email) },
  });
  expect(response.headers.get('Set-Cookie')).toMatch(
    /^buriti_staff=.+; Path=\/staff; HttpOnly; SameSite=Strict$/,
  );
});

test('an unknown address gets a success response and no mail', async () => {
  await stack.api.call(api.requestCode, { body: { email: 'unknown@buriti.example' } });
  expect(listMessagesTo(stack.inbox, 'unknown@buriti.example')).toEqual([]);
});

test('an unknown address fails verification like a wrong code', async () => {
  const error = await stack.api.callForError(api.verifyCode, {
    body: { email: 'unknown@buriti.example', code: '123456' },
  });
  expect(error.code).toBe('code_incorrect');
});

test('activity restarts the idle timeout', async () => {
  const staff = await createStaff(stack, 'support');
  stack.clock.advanceBy({ minutes: 20 });
  await staff.api.call(api.getCurrentUser);
  stack.clock.advanceBy({ minutes: 20 });
  expect((await staff.api.call(api.getCurrentUser)).data.id).toBe(staff.id);
});

test('a background request does not restart the idle timeout', async () => {
  const staff = await createStaff(stack, 'support');
  stack.clock.advanceBy({ minutes: 20 });
  await staff.api.call(api.getCurrentUser, { headers: { [BACKGROUND_REQUEST_HEADER]: '1' } });
  stack.clock.advanceBy({ minutes: 20 });
  expect(await staff.api.callForError(api.getCurrentUser)).toMatchObject({ status: 401 });
});

test('sign-out revokes the cookie on the server', async () => {
  const staff = await createStaff(stack, 'admin');
  await staff.api.call(api.signOut);
  expect(await staff.api.callForError(api.getCurrentUser)).toMatchObject({ status: 401 });
});

test('a write from another origin of the same site is forbidden', async () => {
  const staff = await createStaff(stack, 'admin');
  const error = await staff.api.callForError(api.signOut, { headers: { 'Sec-Fetch-Site': 'same-site' } });
  expect(error.status).toBe(403);
});
