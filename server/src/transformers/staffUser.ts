import type { StaffUser } from '@buriti/contracts/staff/session';
import type { StaffUserRow } from '../services/auth/staffSessions';

export function serializeStaffUser(row: StaffUserRow): StaffUser {
  return {
    id: row.id,
    email: row.email,
    role: row.role,
    employerId: row.employer_id,
    providerId: row.provider_id,
    organizationName: row.organization_name,
  };
}
