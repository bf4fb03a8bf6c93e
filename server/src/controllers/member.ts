import type { memberApi } from '@buriti/contracts/api/member';
import { requireFound } from '../errors';
import * as members from '../services/members';
import { serializeMember } from '../transformers/member';
import type { MemberController } from './controller';

type Api = typeof memberApi;

export const getMember: MemberController<Api['getMember']> = async ({ context, actor }) => ({
  data: serializeMember(await members.getMember(context, actor.id)),
});

export const saveProfile: MemberController<Api['saveProfile']> = async ({ context, actor, body }) => ({
  data: requireFound(serializeMember(await members.saveProfile(context, actor.id, body))),
});

export const savePreferences: MemberController<Api['savePreferences']> = async ({
  context,
  actor,
  body,
}) => ({
  data: requireFound(serializeMember(await members.savePreferences(context, actor.id, body))),
});

export const acknowledgeDisclaimer: MemberController<Api['acknowledgeDisclaimer']> = async ({
  context,
  actor,
}) => ({
  data: requireFound(serializeMember(await members.acknowledgeDisclaimer(context, actor.id))),
});
