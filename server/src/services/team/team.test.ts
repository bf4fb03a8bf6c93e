import { randomUUID } from 'node:crypto';
import { organizationApi } from '@buriti/contracts/staff/organizations';
import { staffSessionApi } from '@buriti/contracts/staff/session';
import { teamApi } from '@buriti/contracts/staff/team';
import { beforeEach, expect, test } from 'vitest';
import { createEmployer, generateEmail } from '../../../../test/support/factories/accounts';
import { createProvider } from '../../../../test/support/factories/catalogue';
import { createStaff, type TestStaff } from '../../../../test/support/factories/staff';
import { runDueJobs } from '../../../../test/support/jobs';
import { getLatestCode, listMessagesTo } from '../../../../test/support/mail';
import { setUpStack } from '../../../../test/support/setUpStack';

const stack = await setUpStack();
let admin: TestStaff;

beforeEach(async () => {
  await stack.db('staff').delete();
  admin = await createStaff(stack, 'admin');
});

function deactivateStaff(actor: TestStaff, { id }: TestStaff): Promise<Response> {
  return actor.api.sendRequest(teamApi.setActive, { params: { id }, body: { active: false } });
}

async function countBlockedQueries(): Promise<number> {
  const { rows } = await stack.db.raw<{ rows: unknown[] }>(
    "select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  return rows.length;
}

test("an added person is e-mailed the console's address", async () => {
  const email = generateEmail();
  await admin.api.call(teamApi.addStaff, { body: { email, role: 'finance' } });
  await runDueJobs(stack.context);

  const texts = listMessagesTo(stack.inbox, email).map(({ text }) => text);
  expect(texts).toEqual([expect.stringContaining(`${stack.url}/console/`)]);
});

test('an added person can sign in, restricted to their organization', async () => {
  const email = generateEmail();
  const employer = await createEmployer(stack);
  await admin.api.call(teamApi.addStaff, { body: { email, role: 'employer', employerId: employer.id } });

  await stack.api.call(staffSessionApi.requestCode, { body: { email } });
  const { data } = await stack.api.call(staffSessionApi.verifyCode, {
    body: { email, code: getLatestCode(stack.inbox, email) },
  });
  expect(data).toMatchObject({ role: 'employer', employerId: employer.id });
});

test.each([
  [{ role: 'employer' }, { employerId: 'required' }],
  [{ role: 'provider' }, { providerId: 'required' }],
  [{ role: 'provider', providerId: '00000000-0000-4000-8000-000000000000' }, { providerId: 'not_found' }],
])('adding %o is refused with %o', async (access, expectedFields) => {
  const error = await admin.api.callForError(teamApi.addStaff, {
    body: { email: generateEmail(), ...access },
  });
  expect(error.fields).toEqual(expectedFields);
});

test('an address that is already staff is refused in any letter case', async () => {
  const error = await admin.api.callForError(teamApi.addStaff, {
    body: { email: admin.email.toUpperCase(), role: 'support' },
  });
  expect(error.fields).toEqual({ email: 'taken' });
});

test('a role change clears the organization of the previous role', async () => {
  const { id, provider_id } = await createStaff(stack, 'provider');
  const { data } = await admin.api.call(teamApi.changeRole, {
    params: { id },
    body: { role: 'finance', providerId: provider_id },
  });
  expect(data).toMatchObject({ role: 'finance', providerId: null });
});

test('a role change revokes open sessions', async () => {
  const analyst = await createStaff(stack, 'analyst');
  await admin.api.call(teamApi.changeRole, { params: { id: analyst.id }, body: { role: 'finance' } });
  expect((await analyst.api.callForError(staffSessionApi.getCurrentUser)).code).toBe('signed_out');
});

test('saving an unchanged role keeps open sessions', async () => {
  await admin.api.call(teamApi.changeRole, { params: { id: admin.id }, body: { role: 'admin' } });
  expect((await admin.api.call(staffSessionApi.getCurrentUser)).data.id).toBe(admin.id);
});

test('deactivation ends an open event stream', async () => {
  const support = await createStaff(stack, 'support');
  const stream = await support.api.sendRequest(staffSessionApi.streamEvents);
  await deactivateStaff(admin, support);
  expect(await stream.text()).toContain('sessions');
});

test('reactivation does not restore a revoked session', async () => {
  const support = await createStaff(stack, 'support');
  await deactivateStaff(admin, support);
  await admin.api.call(teamApi.setActive, { params: { id: support.id }, body: { active: true } });
  expect((await support.api.callForError(staffSessionApi.getCurrentUser)).code).toBe('signed_out');
});

test.each([
  ['deactivated', teamApi.setActive, { active: false }],
  ['given another role', teamApi.changeRole, { role: 'support' }],
])('the last active admin cannot be %s', async (_description, endpoint, body) => {
  await createStaff(stack, 'admin', { active: false });
  expect((await admin.api.callForError(endpoint, { params: { id: admin.id }, body })).code).toBe(
    'last_admin',
  );
  expect((await admin.api.call(staffSessionApi.getCurrentUser)).data.role).toBe('admin');
});

test('one admin remains when two deactivate each other concurrently', async () => {
  const otherAdmin = await createStaff(stack, 'admin');
  // The audit entry is the last write, so this gate keeps both transactions uncommitted.
  const gate = await stack.db.transaction();
  await gate.raw('lock table audit_log');
  const requests = [deactivateStaff(admin, otherAdmin), deactivateStaff(otherAdmin, admin)];
  await expect.poll(countBlockedQueries, { timeout: 10_000 }).toBe(2);
  await gate.commit();

  const statuses = (await Promise.all(requests)).map((response) => response.status);
  expect(statuses.sort()).toEqual([200, 409]);
  expect(await stack.db('staff').where({ active: true })).toHaveLength(1);
});

test('a change to an unknown account is 404', async () => {
  const error = await admin.api.callForError(teamApi.setActive, {
    params: { id: randomUUID() },
    body: { active: false },
  });
  expect(error.status).toBe(404);
});

test('the list is searchable by organization', async () => {
  const { id } = await createStaff(stack, 'provider');
  expect((await admin.api.call(teamApi.listStaff, { query: { q: 'aroeira' } })).data).toMatchObject([{ id }]);
});

test('provider options show the location, which tells branches apart', async () => {
  const { id } = await createProvider(stack, { name: 'Hospital Ipê' });
  const { data } = await admin.api.call(organizationApi.listProviderOptions, {
    query: { q: 'hospital ipe' },
  });
  expect(data).toEqual([{ id, name: 'Hospital Ipê', detail: 'Pinheiros · São Paulo, SP' }]);
});
