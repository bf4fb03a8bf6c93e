import type { StaffRole } from '@buriti/contracts/staff/session';
import type { StaffRow } from '@buriti/server/db/tables/staff';
import { STAFF_COOKIE_NAME } from '@buriti/server/middleware/staffCookie';
import { createStaffSession } from '@buriti/server/services/auth/staffSessions';
import { ApiClient } from '../apiClient';
import type { TestStack } from '../stack';
import { createEmployer, generateEmail } from './accounts';
import { createProvider } from './catalogue';
import { insertRow } from './insertRow';

export type TestStaff = StaffRow & { token: string; api: ApiClient };

/** Creates a signed-in staff user. An employer or provider user gets a new organization unless one is given. */
export async function createStaff(
  stack: TestStack,
  role: StaffRole,
  overrides: Partial<StaffRow> = {},
): Promise<TestStaff> {
  const values = {
    email: generateEmail('buriti.example'),
    role,
    created_at: stack.clock.now(),
    ...overrides,
  };
  if (role === 'employer') values.employer_id ??= (await createEmployer(stack)).id;
  if (role === 'provider') values.provider_id ??= (await createProvider(stack)).id;
  const staff = await insertRow(stack.db, 'staff', values);
  const token = await createStaffSession(stack.context, staff.id);
  return { ...staff, token, api: new ApiClient(stack.url, { Cookie: `${STAFF_COOKIE_NAME}=${token}` }) };
}
