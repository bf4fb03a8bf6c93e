import type { StaffAccount } from '@buriti/contracts/staff/team';
import type { StaffUserRow } from '../services/auth/staffSessions';
import { serializeStaffUser } from './staffUser';

export function serializeStaffAccount(row: StaffUserRow): StaffAccount {
  return { ...serializeStaffUser(row), active: row.active, createdAt: row.created_at.toISOString() };
}
