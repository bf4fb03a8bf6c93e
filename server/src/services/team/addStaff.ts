import type { StaffInput } from '@buriti/contracts/staff/team';
import type { DatabaseContext } from '../../context';
import { mapConstraintErrors } from '../../db/mapConstraintErrors';
import { enqueueJob } from '../../jobs/queue';
import type { Actor } from '../actors';
import { recordAudit } from '../audit/recordAudit';
import { getStaffUser, type StaffUserRow } from '../auth/staffSessions';
import { reserveResourceId, type Idempotency } from '../idempotency';
import { SEND_INVITATION_JOB } from './invitations';
import { buildAccessColumns, STAFF_CONSTRAINT_ERRORS } from './staffAccounts';

export function addStaff(
  { db, clock }: DatabaseContext,
  actor: Actor,
  input: StaffInput,
  idempotency: Idempotency | null = null,
): Promise<StaffUserRow> {
  return db.transaction(async (trx) => {
    const { id, isReplay } = await reserveResourceId(trx, idempotency);
    if (!isReplay) {
      await trx('staff')
        .insert({ id, email: input.email, ...buildAccessColumns(input), created_at: clock.now() })
        .catch(mapConstraintErrors(STAFF_CONSTRAINT_ERRORS));
      await recordAudit(trx, clock, {
        actor,
        action: 'create',
        targetType: 'staff',
        targetId: id,
        details: { role: input.role },
      });
      await enqueueJob(trx, SEND_INVITATION_JOB, { staffId: id });
    }
    return getStaffUser({ db: trx, clock }, id);
  });
}
