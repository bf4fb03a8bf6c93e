import type { MemberRole } from '@buriti/contracts/api/member';
import DataLoader from 'dataloader';
import { addDays } from 'date-fns';
import type { Knex } from 'knex';
import type { DatabaseContext } from '../../context';
import { defineStatement } from '../../db/statement';
import { createSignInAlerts } from '../account/signInAlerts';
import type { MemberActor } from '../actors';
import { publishEvent } from '../events/publishEvent';
import { generateToken, hashToken } from '../secrets';

const SESSION_TTL_DAYS = 90;

interface SessionRow {
  /** 1-based index of the token in the batch. */
  token_number: number;
  session_id: string;
  expires_at: Date;
  member_id: string;
  role: MemberRole;
  has_profile: boolean;
  active: boolean;
}

// The subselects hide the parameters from the planner, which would otherwise plan every call anew.
const selectSessions = defineStatement<{ tokenHashes: string[]; now: Date }, SessionRow>(
  'select_member_sessions',
  `select token_number, sessions.id as session_id, sessions.expires_at, members.id as member_id,
     members.role, members.name is not null as has_profile, eligibility.active
   from unnest((select cast(:tokenHashes as text[]))) with ordinality as tokens (hex_hash, token_number)
   join member_sessions sessions on sessions.token_hash = decode(hex_hash, 'hex')
   join members on members.id = sessions.member_id
   join eligibility using (cpf, employer_id)
   where sessions.expires_at > (select cast(:now as timestamptz))`,
);

export async function createMemberSession(
  db: Knex,
  { memberId, deviceName, now }: { memberId: string; deviceName: string | null; now: Date },
): Promise<string> {
  // Runs before the insert, so that only the other phones are alerted.
  await createSignInAlerts(db, { memberId, deviceName, now });
  const token = generateToken();
  await db('member_sessions').insert({
    token_hash: hashToken(token),
    member_id: memberId,
    device_name: deviceName,
    created_at: now,
    expires_at: addDays(now, SESSION_TTL_DAYS),
  });
  await publishEvent(db, `member:${memberId}`, 'sessions');
  return token;
}

/** Returns whether `memberId` had a session with `sessionId`. */
export async function deleteMemberSession(
  { db }: DatabaseContext,
  memberId: string,
  sessionId: string,
): Promise<boolean> {
  return db.transaction(async (trx) => {
    const deletedCount = await trx('member_sessions').where({ id: sessionId, member_id: memberId }).delete();
    await publishEvent(trx, `member:${memberId}`, 'sessions');
    return deletedCount > 0;
  });
}

/** Extends each session at most once a day, so that nearly every request is read-only. */
async function renewSessions(db: Knex, rows: SessionRow[], now: Date): Promise<void> {
  const renewalThreshold = addDays(now, SESSION_TTL_DAYS - 1);
  for (const row of rows.filter(({ expires_at }) => expires_at < renewalThreshold)) {
    await db('member_sessions')
      .where({ id: row.session_id })
      .update({ expires_at: addDays(now, SESSION_TTL_DAYS) });
  }
}

async function findMemberActors({ db, clock }: DatabaseContext, tokens: readonly string[]) {
  const now = clock.now();
  const rows = await selectSessions(db, {
    tokenHashes: tokens.map((token) => hashToken(token).toString('hex')),
    now,
  });
  await renewSessions(db, rows, now);
  const actors = tokens.map((): MemberActor | null => null);
  for (const row of rows) {
    actors[row.token_number - 1] = {
      type: 'member',
      id: row.member_id,
      sessionId: row.session_id,
      role: row.role,
      hasProfile: row.has_profile,
      isActive: row.active,
    };
  }
  return actors;
}

/**
 * Resolves bearer tokens. Requests that arrive in the same event loop iteration share one query. Nothing
 * is cached, so a sign-out applies to the next request on every process.
 */
export function createMemberActorLoader(context: DatabaseContext): DataLoader<string, MemberActor | null> {
  return new DataLoader((tokens) => findMemberActors(context, tokens), {
    cache: false,
    batchScheduleFn: (dispatchBatch) => setImmediate(dispatchBatch),
  });
}
