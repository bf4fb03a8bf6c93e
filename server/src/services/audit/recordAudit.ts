import type { AuditAction, AuditDetailName, AuditTarget } from '@buriti/contracts/staff/auditTerms';
import type { Knex } from 'knex';
import type { Clock } from '../../config/clock';
import type { AuditEntryRow } from '../../db/tables/staff';
import type { Actor } from '../actors';

export type AuditDetails = Partial<Record<AuditDetailName, AuditEntryRow['details'][string]>>;

interface AuditEntry {
  actor: Actor;
  action: AuditAction;
  targetType: AuditTarget;
  targetId?: string;
  /** The member whose data was read or changed. */
  memberId?: string | null;
  /** Counts, amounts and enum values only. The log outlives accounts, so never personal data or free text. */
  details?: AuditDetails;
}

/** For a change, pass its transaction as `db`, so that the entry and the change commit together. */
export async function recordAudit(db: Knex, clock: Clock, entry: AuditEntry): Promise<void> {
  await db('audit_log').insert({
    actor_type: entry.actor.type,
    actor_id: entry.actor.id,
    action: entry.action,
    target_type: entry.targetType,
    target_id: entry.targetId ?? null,
    member_id: entry.memberId ?? null,
    details: entry.details ?? {},
    created_at: clock.now(),
  });
}
