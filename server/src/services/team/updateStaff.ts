import type { StaffAccessInput } from '@buriti/contracts/staff/team';
import type { Knex } from 'knex';
import type { DatabaseContext } from '../../context';
import { mapConstraintErrors } from '../../db/mapConstraintErrors';
import type { StaffRow } from '../../db/tables/staff';
import { AppError } from '../../errors';
import type { Actor } from '../actors';
import { recordAudit } from '../audit/recordAudit';
import { getStaffUser } from '../auth/staffSessions';
import { publishEvent } from '../events/publishEvent';
import { buildAccessColumns, STAFF_CONSTRAINT_ERRORS } from './staffAccounts';

/** Applies `changes` and revokes the account's sessions. Returns false if the account already had those values. */
async function applyAccessChange(
  trx: Knex.Transaction,
  id: string,
  changes: Partial<StaffRow>,
): Promise<boolean> {
  // Serializes access changes. Otherwise two admins could each remove the other while both saw one remaining.
  await trx.raw("select pg_advisory_xact_lock(hashtext('staff_access'))");
  if (
    await trx('staff')
      .where({ id, ...changes })
      .first('id')
  )
    return false;

  await trx('staff').where({ id }).update(changes).catch(mapConstraintErrors(STAFF_CONSTRAINT_ERRORS));
  const remainingAdmin = await trx('staff').where({ role: 'admin', active: true }).first('id');
  if (!remainingAdmin) throw new AppError('last_admin');

  await trx('staff_sessions').where({ staff_id: id }).delete();
  await publishEvent(trx, `staff:${id}`, 'sessions');
  return true;
}

export function changeStaffRole(
  { db, clock }: DatabaseContext,
  actor: Actor,
  id: string,
  input: StaffAccessInput,
) {
  return db.transaction(async (trx) => {
    if (await applyAccessChange(trx, id, buildAccessColumns(input))) {
      const details = { role: input.role };
      await recordAudit(trx, clock, {
        actor,
        action: 'change_role',
        targetType: 'staff',
        targetId: id,
        details,
      });
    }
    return getStaffUser({ db: trx, clock }, id);
  });
}

export function setStaffActive({ db, clock }: DatabaseContext, actor: Actor, id: string, active: boolean) {
  return db.transaction(async (trx) => {
    if (await applyAccessChange(trx, id, { active })) {
      await recordAudit(trx, clock, {
        actor,
        action: 'update',
        targetType: 'staff',
        targetId: id,
        details: { active },
      });
    }
    return getStaffUser({ db: trx, clock }, id);
  });
}
