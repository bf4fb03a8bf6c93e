import type { StaffAccessInput, StaffListQuery } from '@buriti/contracts/staff/team';
import type { DatabaseContext } from '../../context';
import { filterByWords } from '../../db/filterByWords';
import { fetchPage } from '../../db/pagination';
import { selectStaffUsers, type StaffUserRow } from '../auth/staffSessions';

export function buildAccessColumns({ role, employerId, providerId }: StaffAccessInput) {
  return {
    role,
    employer_id: role === 'employer' ? employerId : null,
    provider_id: role === 'provider' ? providerId : null,
  };
}

export function listStaff({ db }: DatabaseContext, { q, role, cursor }: StaffListQuery) {
  const query = selectStaffUsers(db);
  filterByWords(query, "concat_ws(' ', staff.email, employers.name, providers.name)", q);
  if (role) query.where('staff.role', role);
  return fetchPage<StaffUserRow>(query, {
    cursor,
    sortKeys: [{ column: 'staff.email', property: 'email', type: 'text' }],
    direction: 'asc',
  });
}

export const STAFF_CONSTRAINT_ERRORS = {
  staff_email_key: { email: 'taken' },
  staff_employer_id_fkey: { employerId: 'not_found' },
  staff_provider_id_fkey: { providerId: 'not_found' },
} as const;
