import type { Member } from '@buriti/contracts/api/member';
import type { MemberDetailRow } from '../services/members';

/** Returns null for an account that has no profile yet. */
export function serializeMember(row: MemberDetailRow): Member | null {
  if (row.name === null || row.birth_date === null || row.phone === null || row.city === null) return null;
  return {
    id: row.id,
    authUserId: row.id,
    employerId: row.employer_id,
    employerName: row.employer_name,
    cpf: row.cpf,
    workEmail: row.work_email,
    personalEmail: row.personal_email,
    name: row.name,
    birthDate: row.birth_date,
    phone: row.phone,
    city: row.city,
    role: row.role,
    active: row.active,
    language: row.language,
    remindersEnabled: row.reminders_enabled,
    disclaimerAckAt: row.disclaimer_ack_at?.toISOString() ?? null,
    createdAt: row.created_at.toISOString(),
  };
}
