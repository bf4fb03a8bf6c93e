import type { DatabaseContext } from '../../context';
import type { MemberActor, StaffActor } from '../actors';
import type { Audience } from './publishEvent';

export function getAudiences(actor: MemberActor | StaffActor): Audience[] {
  const audiences: Audience[] = [`${actor.type}:${actor.id}`];
  if (actor.type === 'staff' && actor.providerId) audiences.push(`provider:${actor.providerId}`);
  if (actor.role === 'analyst' || actor.role === 'admin') audiences.push('analysts');
  if (actor.role === 'support' || actor.role === 'admin') audiences.push('support');
  return audiences;
}

export async function isSessionLive(
  { db, clock }: DatabaseContext,
  actor: MemberActor | StaffActor,
): Promise<boolean> {
  const session = await db(actor.type === 'member' ? 'member_sessions' : 'staff_sessions')
    .where({ id: actor.sessionId })
    .where('expires_at', '>', clock.now())
    .first('id');
  return session !== undefined;
}
