import { auditApi, type AuditQuery } from '@buriti/contracts/staff/audit';
import { beforeEach, expect, test } from 'vitest';
import { createMember } from '../../../../test/support/factories/accounts';
import { createProvider } from '../../../../test/support/factories/catalogue';
import { insertRow } from '../../../../test/support/factories/insertRow';
import { createStaff } from '../../../../test/support/factories/staff';
import { setUpStack } from '../../../../test/support/setUpStack';
import type { AuditEntryRow } from '../../db/tables/staff';

const stack = await setUpStack();
const admin = await createStaff(stack, 'admin');
const support = await createStaff(stack, 'support', { email: 'joana@buriti.example' });
const member = await createMember(stack);

beforeEach(async () => {
  await stack.db('audit_log').delete();
});

function createEntry(overrides: Partial<AuditEntryRow> = {}) {
  return insertRow(stack.db, 'audit_log', {
    actor_type: 'staff',
    actor_id: admin.id,
    action: 'update',
    target_type: 'provider',
    details: {},
    created_at: new Date('2026-03-10T12:00:00-03:00'),
    ...overrides,
  });
}

function listEntries(filters: Partial<AuditQuery> = {}) {
  return admin.api.call(auditApi.listEntries, {
    query: { from: '2026-03-10', to: '2026-03-10', ...filters },
  });
}

test('an entry names its staff actor and its target', async () => {
  const provider = await createProvider(stack);
  await createEntry({ target_id: provider.id });
  expect((await listEntries()).data).toMatchObject([{ actorEmail: admin.email, targetName: provider.name }]);
});

test('a member is named by id alone, as actor and as target', async () => {
  await createEntry({
    actor_type: 'member',
    actor_id: member.id,
    target_type: 'member',
    target_id: member.id,
    member_id: member.id,
  });
  expect((await listEntries()).data).toMatchObject([
    { actorEmail: null, targetName: null, memberId: member.id },
  ]);
});

test('the period covers whole days in São Paulo, newest first', async () => {
  await createEntry({ created_at: new Date('2026-03-09T23:59:59.999-03:00') });
  const first = await createEntry({ created_at: new Date('2026-03-10T00:00:00-03:00') });
  const last = await createEntry({ created_at: new Date('2026-03-10T23:59:59.999-03:00') });
  await createEntry({ created_at: new Date('2026-03-11T00:00:00-03:00') });
  expect((await listEntries()).data).toMatchObject([{ id: last.id }, { id: first.id }]);
});

test.each([
  ['actor', 'JOANA', { actor_id: support.id }],
  ['action', 'read', { action: 'read' }],
  ['targetType', 'offer', { target_type: 'offer' }],
  ['memberId', member.id, { member_id: member.id }],
] as const)('the %s filter keeps only matching entries', async (filterName, value, columns) => {
  await createEntry();
  const { id } = await createEntry(columns);
  expect((await listEntries({ [filterName]: value })).data).toMatchObject([{ id }]);
});

test('paging skips no entry when times are equal', async () => {
  await Promise.all(Array.from({ length: 25 }, () => createEntry()));
  const firstPage = await listEntries();
  const secondPage = await listEntries({ cursor: firstPage.nextCursor ?? undefined });
  expect(new Set([...firstPage.data, ...secondPage.data].map((entry) => entry.id)).size).toBe(25);
});
