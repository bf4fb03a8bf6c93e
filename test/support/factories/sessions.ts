import { activationApi } from '@buriti/contracts/api/activation';
import { ApiClient } from '../apiClient';
import { getLatestCode } from '../mail';
import type { TestStack } from '../stack';
import type { TestMember } from './accounts';

/** Signs `member` in on another phone through the public calls, and returns that phone's client. */
export async function signInOnPhone(
  stack: TestStack,
  member: TestMember,
  deviceName = 'Galaxy A15',
): Promise<ApiClient> {
  const credentials = { cpf: member.cpf, workEmail: member.work_email };
  await stack.api.call(activationApi.requestCode, { body: credentials });
  const code = getLatestCode(stack.inbox, member.personal_email ?? member.work_email);
  const { data } = await stack.api.call(activationApi.verifyCode, {
    body: { ...credentials, code, deviceName },
  });
  return new ApiClient(stack.url, { Authorization: `Bearer ${data.token}` });
}
