import { financingApi, type FinancingPartnerQuery } from '@buriti/contracts/api/financing';
import { staffPartnerApi, type PartnerInput } from '@buriti/contracts/staff/catalogue';
import { beforeEach, expect, test } from 'vitest';
import { createMember } from '../../../../test/support/factories/accounts';
import { createStaff } from '../../../../test/support/factories/staff';
import { setUpStack } from '../../../../test/support/setUpStack';

const stack = await setUpStack();
const admin = await createStaff(stack, 'admin');
const member = await createMember(stack);
const body: PartnerInput = {
  name: 'Crédito Ipê',
  summary: 'Cirurgias em até 48 vezes.',
  url: 'https://ipe.example/buriti',
  categories: ['surgery'],
};

beforeEach(async () => {
  await stack.db('financing_partners').delete();
});

async function createPartner(overrides: Partial<PartnerInput> = {}) {
  return (await admin.api.call(staffPartnerApi.createPartner, { body: { ...body, ...overrides } })).data;
}

async function listNamesAsMember(query: FinancingPartnerQuery = {}): Promise<string[]> {
  const { data } = await member.api.call(financingApi.listPartners, { query });
  return data.map((partner) => partner.name);
}

test('members see the partners ordered by name', async () => {
  await createPartner();
  await createPartner({ name: 'Banco Araucária' });
  expect(await listNamesAsMember()).toEqual(['Banco Araucária', 'Crédito Ipê']);
});

test('the category filter keeps the partners of that category', async () => {
  await createPartner();
  await createPartner({ name: 'Banco Araucária', categories: ['imaging', 'wellness'] });
  expect(await listNamesAsMember({ category: 'wellness' })).toEqual(['Banco Araucária']);
});

test.each(['http://ipe.example', 'javascript:alert(1)', 'ipe.example', 'https://'])(
  'the URL %s is refused',
  async (url) => {
    const error = await admin.api.callForError(staffPartnerApi.createPartner, { body: { ...body, url } });
    expect(error.fields).toEqual({ url: 'invalid_url' });
  },
);

test('a URL is stored normalized', async () => {
  expect((await createPartner({ url: ' HTTPS://Ipe.Example ' })).url).toBe('https://ipe.example/');
});

test('members no longer see a deleted partner', async () => {
  const { id } = await createPartner();
  await admin.api.call(staffPartnerApi.deletePartner, { params: { id } });
  expect(await listNamesAsMember()).toEqual([]);
});

test('each change is audited', async () => {
  const { id } = await createPartner();
  await admin.api.call(staffPartnerApi.updatePartner, { params: { id }, body });
  await admin.api.call(staffPartnerApi.deletePartner, { params: { id } });
  expect(await stack.db('audit_log').where({ target_id: id }).orderBy('id').pluck('action')).toEqual([
    'create',
    'update',
    'delete',
  ]);
});
