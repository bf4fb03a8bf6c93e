import { supportApi, type SupportMessage } from '@buriti/contracts/api/support';
import { staffSupportApi } from '@buriti/contracts/staff/support';
import type { TestMember } from './accounts';
import type { TestStaff } from './staff';

export async function sendMemberMessage(
  member: TestMember,
  body = 'Preciso de ajuda',
): Promise<SupportMessage> {
  return (await member.api.call(supportApi.sendMessage, { body: { body } })).data;
}

export async function sendStaffReply(
  agent: Pick<TestStaff, 'api'>,
  member: TestMember,
  body = 'Claro, vamos resolver.',
): Promise<SupportMessage> {
  return (
    await agent.api.call(staffSupportApi.sendReply, { params: { memberId: member.id }, body: { body } })
  ).data;
}
