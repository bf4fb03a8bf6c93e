import { IDEMPOTENCY_KEY_HEADER } from '@buriti/contracts/headers';
import { providerApi } from '@buriti/contracts/staff/catalogue';
import { expect, test } from 'vitest';
import { createProvider } from '../../../../test/support/factories/catalogue';
import { createStaff } from '../../../../test/support/factories/staff';
import { setUpStack } from '../../../../test/support/setUpStack';

const stack = await setUpStack();
const admin = await createStaff(stack, 'admin');
const body = {
  name: 'Clínica Samaúma',
  address: 'Avenida das Águas, 40',
  neighbourhood: 'Centro',
  city: 'Manaus, AM',
  lat: -3.13,
  lng: -60.02,
};

async function searchNames(q: string): Promise<string[]> {
  const { data } = await admin.api.call(providerApi.listProviders, { query: { q } });
  return data.map((provider) => provider.name);
}

test('a new provider takes the time zone of its state', async () => {
  const { data } = await admin.api.call(providerApi.createProvider, { body });
  expect(data.timeZone).toBe('America/Manaus');
});

test('an explicit time zone overrides the default', async () => {
  const { data } = await admin.api.call(providerApi.createProvider, {
    body: { ...body, city: 'Eirunepé, AM', timeZone: 'America/Eirunepe' },
  });
  expect(data.timeZone).toBe('America/Eirunepe');
});

test('invalid input is refused with an error for each field', async () => {
  const error = await admin.api.callForError(providerApi.createProvider, {
    body: { ...body, name: ' ', city: 'Atlântida, ZZ', lat: 91, phone: '123', timeZone: 'Europe/Lisbon' },
  });
  expect(error.fields).toEqual({
    name: 'required',
    city: 'invalid_city',
    lat: 'too_big',
    phone: 'invalid_phone',
    timeZone: 'invalid',
  });
});

test('a code that another provider has is refused', async () => {
  await createProvider(stack, { code: 'P-1' });
  const error = await admin.api.callForError(providerApi.createProvider, { body: { ...body, code: 'P-1' } });
  expect(error.fields).toEqual({ code: 'taken' });
});

test('a repeated Idempotency-Key creates one provider', async () => {
  const request = {
    body: { ...body, name: 'Clínica Única' },
    headers: { [IDEMPOTENCY_KEY_HEADER]: 'key-1' },
  };
  await admin.api.call(providerApi.createProvider, request);
  await admin.api.call(providerApi.createProvider, request);
  expect(await searchNames('Única')).toEqual(['Clínica Única']);
});

test('an update keeps the joining instructions that the provider wrote', async () => {
  const { id } = await createProvider(stack, { joining_instructions: 'Abra o link 5 minutos antes.' });
  await admin.api.call(providerApi.updateProvider, { params: { id }, body });
  expect(await stack.db('providers').where({ id }).first()).toMatchObject({
    name: body.name,
    joining_instructions: 'Abra o link 5 minutos antes.',
  });
});

test('creating and updating are audited', async () => {
  const { id } = (await admin.api.call(providerApi.createProvider, { body })).data;
  await admin.api.call(providerApi.updateProvider, { params: { id }, body });
  const actions = await stack
    .db('audit_log')
    .where({ target_id: id, actor_id: admin.id })
    .orderBy('id')
    .pluck('action');
  expect(actions).toEqual(['create', 'update']);
});

test('search ignores letter case, accents and word order', async () => {
  await createProvider(stack, { name: 'Laboratório Jequitibá', city: 'Goiânia, GO' });
  expect(await searchNames('GOIANIA jequitiba')).toEqual(['Laboratório Jequitibá']);
});

test.each(['%', '_', '\\', '％', '＼'])('search treats %s as text', async (q) => {
  await createProvider(stack);
  expect(await searchNames(q)).toEqual([]);
});
