import type { AuditEntry } from '@buriti/contracts/staff/audit';
import type { AuditListRow } from '../services/audit/listAuditEntries';

export function serializeAuditEntry(row: AuditListRow): AuditEntry {
  return {
    id: row.id,
    actorType: row.actor_type,
    actorId: row.actor_id,
    actorEmail: row.actor_email,
    action: row.action,
    targetType: row.target_type,
    targetId: row.target_id,
    targetName: row.target_name,
    memberId: row.member_id,
    details: row.details,
    createdAt: row.created_at.toISOString(),
  };
}
