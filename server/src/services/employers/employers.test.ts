import { employerApi } from '@buriti/contracts/staff/employers';
import { beforeEach, describe, expect, it } from 'vitest';
import { createEligibility, createEmployer, createMember } from '../../../../test/support/factories/accounts';
import { createStaff, type TestStaff } from '../../../../test/support/factories/staff';
import { setUpStack } from '../../../../test/support/setUpStack';

const stack = await setUpStack();
const admin = await createStaff(stack, 'admin');
const ANA = { cpf: '529.982.247-25', workEmail: 'Ana_Lima@empresa.example' };
let staff: TestStaff;
let params: { employerId: string };

beforeEach(async () => {
  params = { employerId: (await createEmployer(stack)).id };
  staff = await createStaff(stack, 'employer', { employer_id: params.employerId });
});

describe('employers', () => {
  it('are found without accents', async () => {
    await admin.api.call(employerApi.createEmployer, { body: { name: 'Viação Jequitibá' } });
    const { data } = await admin.api.call(employerApi.listEmployers, { query: { q: 'JEQUITIBA' } });
    expect(data).toMatchObject([{ name: 'Viação Jequitibá', listedCount: 0 }]);
  });

  it('cannot be renamed to a name in use', async () => {
    await createEmployer(stack, { name: 'Acme' });
    const error = await admin.api.callForError(employerApi.renameEmployer, {
      params,
      body: { name: 'ACME' },
    });
    expect(error).toMatchObject({ status: 409, fields: { name: 'taken' } });
  });

  it('count listed, active and activated people', async () => {
    await createMember(stack, { employer_id: params.employerId });
    await createEligibility(stack, { employer_id: params.employerId });
    await createEligibility(stack, {
      employer_id: params.employerId,
      active: false,
      activated_at: stack.clock.now(),
    });
    const { data } = await staff.api.call(employerApi.getEmployer, { params });
    expect(data).toMatchObject({ listedCount: 3, activeCount: 2, activatedCount: 1 });
  });
});

describe("an employer's list", () => {
  it('shows nothing but what the employer supplied', async () => {
    await createMember(stack, { employer_id: params.employerId, personal_email: 'ana@pessoal.example' });
    const { data } = await staff.api.call(employerApi.searchEligibility, { params, body: {} });
    expect(data.map(Object.keys)).toEqual([['id', 'cpf', 'workEmail', 'active']]);
  });

  it.each(['529.982', '52998224725', 'ANA_'])('is searched by %s', async (text) => {
    await createEligibility(stack, {
      employer_id: params.employerId,
      cpf: '01234567890',
      work_email: 'anabela@empresa.example',
    });
    await staff.api.call(employerApi.addEligibility, { params, body: ANA });
    const { data } = await staff.api.call(employerApi.searchEligibility, { params, body: { text } });
    expect(data).toMatchObject([{ cpf: '52998224725', workEmail: 'ana_lima@empresa.example' }]);
  });

  it('holds a CPF once', async () => {
    await staff.api.call(employerApi.addEligibility, { params, body: ANA });
    const error = await staff.api.callForError(employerApi.addEligibility, { params, body: ANA });
    expect(error).toMatchObject({ status: 409, fields: { cpf: 'taken' } });
  });

  it('returns the same row for a repeated Idempotency-Key', async () => {
    const request = { params, body: ANA, headers: { 'Idempotency-Key': 'add-ana-once' } };
    const firstResponse = await staff.api.call(employerApi.addEligibility, request);
    expect(await staff.api.call(employerApi.addEligibility, request)).toEqual(firstResponse);
  });

  it('audits a deactivation', async () => {
    const { id } = await createEligibility(stack, { employer_id: params.employerId });
    await staff.api.call(employerApi.updateEligibility, {
      params: { ...params, id },
      body: { active: false },
    });
    expect(await stack.db('audit_log').where({ actor_id: staff.id })).toMatchObject([
      { action: 'update', target_id: id, details: { active: false } },
    ]);
  });

  it('does not change the sign-in address of an activated account', async () => {
    const member = await createMember(stack, { employer_id: params.employerId });
    const [id = ''] = await stack.db('eligibility').where({ employer_id: params.employerId }).pluck('id');
    await staff.api.call(employerApi.updateEligibility, {
      params: { ...params, id },
      body: { workEmail: 'chefe@empresa.example' },
    });
    expect(await stack.db('members').where({ id: member.id }).pluck('work_email')).toEqual([
      member.work_email,
    ]);
  });

  it("does not reach another employer's row through its own path", async () => {
    const { id } = await createEligibility(stack);
    const error = await staff.api.callForError(employerApi.updateEligibility, {
      params: { ...params, id },
      body: { active: false },
    });
    expect(error.status).toBe(404);
  });
});
