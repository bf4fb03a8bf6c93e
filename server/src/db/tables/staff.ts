import type { AuditAction, AuditTarget } from '@buriti/contracts/staff/auditTerms';
import type { StaffRole } from '@buriti/contracts/staff/session';

export interface StaffRow {
  id: string;
  email: string;
  role: StaffRole;
  employer_id: string | null;
  provider_id: string | null;
  active: boolean;
  created_at: Date;
}

interface StaffSessionRow {
  id: string;
  token_hash: Buffer;
  staff_id: string;
  created_at: Date;
  expires_at: Date;
}

export interface AuditEntryRow {
  id: number;
  actor_type: 'staff' | 'member' | 'command_line';
  actor_id: string | null;
  action: AuditAction;
  target_type: AuditTarget;
  target_id: string | null;
  member_id: string | null;
  details: Record<string, string | number | boolean | null>;
  created_at: Date;
}

declare module 'knex/types/tables' {
  interface Tables {
    staff: StaffRow;
    staff_sessions: StaffSessionRow;
    audit_log: AuditEntryRow;
  }
}
