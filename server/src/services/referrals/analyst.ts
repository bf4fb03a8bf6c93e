import type { AuditAction } from '@buriti/contracts/staff/auditTerms';
import type { Knex } from 'knex';
import type { Clock } from '../../config/clock';
import type { ReferralRow } from '../../db/tables/referrals';
import type { MemberActor, StaffActor } from '../actors';
import { recordAudit, type AuditDetails } from '../audit/recordAudit';

/** A member with the analyst role, in the app, or a staff user, in the console. */
export type Analyst = MemberActor | StaffActor;

interface ReferralAuditEntry {
  analyst: Analyst;
  action: AuditAction;
  referral: Pick<ReferralRow, 'id' | 'member_id'>;
  details?: AuditDetails;
}

export function auditReferral(db: Knex, clock: Clock, entry: ReferralAuditEntry): Promise<void> {
  const { analyst, action, referral, details } = entry;
  return recordAudit(db, clock, {
    actor: analyst,
    action,
    targetType: 'referral',
    targetId: referral.id,
    memberId: referral.member_id,
    details,
  });
}
