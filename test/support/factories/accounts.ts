import { randomUUID } from 'node:crypto';
import { generateCpf } from '@brazilian-utils/brazilian-utils/generate-cpf';
import type { DatabaseContext } from '@buriti/server/context';
import type { DependantRow, EligibilityRow, EmployerRow, MemberRow } from '@buriti/server/db/tables/accounts';
import { createMemberSession } from '@buriti/server/services/auth/memberSessions';
import { ApiClient } from '../apiClient';
import { insertRow } from './insertRow';

export function generateEmail(domain = 'empresa.example'): string {
  return `user-${randomUUID().slice(0, 8)}@${domain}`;
}

export function createEmployer({ db }: DatabaseContext, overrides: Partial<EmployerRow> = {}) {
  return insertRow(db, 'employers', { name: `Empresa ${randomUUID().slice(0, 8)}`, ...overrides });
}

export async function createEligibility(stack: DatabaseContext, overrides: Partial<EligibilityRow> = {}) {
  return insertRow(stack.db, 'eligibility', {
    ...overrides,
    employer_id: overrides.employer_id ?? (await createEmployer(stack)).id,
    cpf: overrides.cpf ?? generateCpf(),
    work_email: overrides.work_email ?? generateEmail(),
  });
}

export type TestMember = MemberRow & { token: string; api: ApiClient };

/** Creates an activated, signed-in member with a profile. `member.api` calls the server as that member. */
export async function createMember(
  stack: DatabaseContext & { url: string },
  overrides: Partial<MemberRow> = {},
): Promise<TestMember> {
  const now = stack.clock.now();
  const { employer_id, cpf, work_email } = await createEligibility(stack, {
    employer_id: overrides.employer_id,
    cpf: overrides.cpf,
    work_email: overrides.work_email,
    activated_at: now,
  });
  const member = await insertRow(stack.db, 'members', {
    name: 'Marina Souza',
    birth_date: '1990-04-12',
    phone: '11987654321',
    city: 'São Paulo, SP',
    disclaimer_ack_at: now,
    created_at: now,
    ...overrides,
    employer_id,
    cpf,
    work_email,
  });
  const token = await createMemberSession(stack.db, { memberId: member.id, deviceName: null, now });
  return { ...member, token, api: new ApiClient(stack.url, { Authorization: `Bearer ${token}` }) };
}

export async function deactivateMember(
  { db }: DatabaseContext,
  { cpf, employer_id }: MemberRow,
): Promise<void> {
  await db('eligibility').where({ cpf, employer_id }).update({ active: false });
}

export function createDependant(
  { db, clock }: DatabaseContext,
  memberId: string,
  overrides: Partial<DependantRow> = {},
) {
  return insertRow(db, 'dependants', {
    member_id: memberId,
    name: 'Lia Souza',
    birth_date: '2018-09-03',
    relationship: 'Filha',
    created_at: clock.now(),
    ...overrides,
  });
}
