import { formatCpf } from '@brazilian-utils/brazilian-utils/format-cpf';
import type { MemberRecord, MemberSummary } from '@buriti/contracts/staff/members';
import type { MemberRecordRow } from '../services/memberRecords/readMember';
import type { MemberDetailRow } from '../services/members';

function serializeCommonFields(row: MemberDetailRow) {
  return {
    id: row.id,
    name: row.name,
    employerName: row.employer_name,
    role: row.role,
    active: row.active,
    createdAt: row.created_at.toISOString(),
  };
}

export function serializeMemberSummary(row: MemberDetailRow): MemberSummary {
  return { ...serializeCommonFields(row), maskedCpf: formatCpf(row.cpf, { obfuscate: true }) };
}

export function serializeMemberRecord(row: MemberRecordRow): MemberRecord {
  return {
    ...serializeCommonFields(row),
    cpf: row.cpf,
    workEmail: row.work_email,
    personalEmail: row.personal_email,
    birthDate: row.birth_date,
    phone: row.phone,
    city: row.city,
    waitingSince: row.waiting_since?.toISOString() ?? null,
  };
}
