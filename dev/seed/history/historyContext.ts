import type { Context } from '@buriti/server/context';

/** A copy of `context` whose clock is fixed at `instant`, so that the services record past events. */
export function freezeClock(context: Context, instant: Date): Context {
  return { ...context, clock: { now: () => instant } };
}

export async function getMemberId({ db }: Context, { email }: { email: string }): Promise<string> {
  const member = await db('members').where({ work_email: email }).first();
  if (!member) throw new Error(`The seed has no member with work_email ${email}`);
  return member.id;
}
