import { addMinutes, subHours } from 'date-fns';
import type { Knex } from 'knex';
import type { Context, DatabaseContext } from '../../context';
import { defineStatement } from '../../db/statement';
import type { StaffRow } from '../../db/tables/staff';
import { requireFound } from '../../errors';
import type { StaffActor } from '../actors';
import { generateToken, hashToken } from '../secrets';

const MAX_SESSION_HOURS = 16;
const RENEWAL_INTERVAL_MS = 30_000;

export type StaffUserRow = StaffRow & { organization_name: string | null };

const selectSession = defineStatement<
  { tokenHash: Buffer; now: Date; createdAfter: Date },
  Pick<StaffRow, 'id' | 'role' | 'employer_id' | 'provider_id'> & { session_id: string; expires_at: Date }
>(
  'select_staff_session',
  `select staff.id, staff.role, staff.employer_id, staff.provider_id, sessions.id as session_id, sessions.expires_at
   from staff_sessions sessions join staff on staff.id = sessions.staff_id
   where sessions.token_hash = :tokenHash and sessions.expires_at > :now
     and sessions.created_at > :createdAfter and staff.active`,
);

export async function createStaffSession({ db, clock, settings }: Context, staffId: string): Promise<string> {
  const token = generateToken();
  const now = clock.now();
  await db('staff_sessions').insert({
    token_hash: hashToken(token),
    staff_id: staffId,
    created_at: now,
    expires_at: addMinutes(now, settings.STAFF_IDLE_MINUTES),
  });
  return token;
}

/** `isUserActivity` restarts the idle timeout of the session. */
export async function findStaffActor(
  { db, clock, settings }: Context,
  token: string,
  isUserActivity: boolean,
): Promise<StaffActor | null> {
  const now = clock.now();
  const [row] = await selectSession(db, {
    tokenHash: hashToken(token),
    now,
    createdAfter: subHours(now, MAX_SESSION_HOURS),
  });
  if (!row) return null;

  const expiresAt = addMinutes(now, settings.STAFF_IDLE_MINUTES);
  if (isUserActivity && expiresAt.getTime() - row.expires_at.getTime() > RENEWAL_INTERVAL_MS) {
    await db('staff_sessions').where({ id: row.session_id }).update({ expires_at: expiresAt });
  }
  return {
    type: 'staff',
    id: row.id,
    sessionId: row.session_id,
    role: row.role,
    employerId: row.employer_id,
    providerId: row.provider_id,
  };
}

export async function deleteStaffSession({ db }: DatabaseContext, sessionId: string): Promise<void> {
  await db('staff_sessions').where({ id: sessionId }).delete();
}

/** Selects StaffUserRow columns. */
export function selectStaffUsers(db: Knex): Knex.QueryBuilder {
  return db('staff')
    .leftJoin('employers', 'employers.id', 'staff.employer_id')
    .leftJoin('providers', 'providers.id', 'staff.provider_id')
    .select('staff.*', db.raw('coalesce(employers.name, providers.name) as organization_name'));
}

export async function getStaffUser({ db }: DatabaseContext, staffId: string): Promise<StaffUserRow> {
  return requireFound(
    await selectStaffUsers(db).where('staff.id', staffId).first<StaffUserRow | undefined>(),
  );
}
