import type { activationApi } from '@buriti/contracts/api/activation';
import { sendActivationCode, signInMember } from '../services/auth/activation';
import { deleteMemberSession } from '../services/auth/memberSessions';
import { getMember } from '../services/members';
import { serializeMember } from '../transformers/member';
import type { MemberController, PublicController } from './controller';

type Api = typeof activationApi;

export const requestCode: PublicController<Api['requestCode']> = async ({ context, body }) => {
  const { expiresAt, isPersonalEmail } = await sendActivationCode(context, body);
  return { data: { sentTo: isPersonalEmail ? 'personal' : 'work', expiresAt: expiresAt.toISOString() } };
};

export const verifyCode: PublicController<Api['verifyCode']> = async ({ context, body }) => {
  const { token, memberId } = await signInMember(context, body);
  return {
    data: { token, accountId: memberId, member: serializeMember(await getMember(context, memberId)) },
  };
};

export const signOut: MemberController<Api['signOut']> = async ({ context, actor }) => {
  await deleteMemberSession(context, actor.id, actor.sessionId);
  return { data: {} };
};
