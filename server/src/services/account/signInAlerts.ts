import type { Knex } from 'knex';
import type { DatabaseContext } from '../../context';
import type { SignInAlertRow } from '../../db/tables/accountAlerts';
import { AppError } from '../../errors';

/**
 * Alerts every existing session of the member, so call it before inserting the new one. An alert is a row
 * of its own, so that it still reaches a closed app after the new session has signed out.
 */
export async function createSignInAlerts(
  db: Knex,
  signIn: { memberId: string; deviceName: string | null; now: Date },
): Promise<void> {
  // The lock skips a session that is being revoked, which would otherwise violate the foreign key.
  await db.raw(
    `insert into sign_in_alerts (session_id, device_name, signed_in_at)
     select id, :deviceName, :now from member_sessions where member_id = :memberId for key share`,
    signIn,
  );
}

export function findNextSignInAlert(
  { db }: DatabaseContext,
  sessionId: string,
): Promise<SignInAlertRow | undefined> {
  return db('sign_in_alerts').where({ session_id: sessionId }).orderBy('signed_in_at').first();
}

export async function dismissSignInAlert({ db }: DatabaseContext, sessionId: string, alertId: string) {
  const deletedCount = await db('sign_in_alerts').where({ id: alertId, session_id: sessionId }).delete();
  if (deletedCount === 0) throw new AppError('not_found');
}
