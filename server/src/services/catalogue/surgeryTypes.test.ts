import { randomUUID } from 'node:crypto';
import { offerApi } from '@buriti/contracts/api/offers';
import { surgeryTypeApi } from '@buriti/contracts/staff/catalogue';
import { expect, test } from 'vitest';
import { createMember } from '../../../../test/support/factories/accounts';
import { createOffer } from '../../../../test/support/factories/catalogue';
import { createStaff } from '../../../../test/support/factories/staff';
import { setUpStack } from '../../../../test/support/setUpStack';

const stack = await setUpStack();
const admin = await createStaff(stack, 'admin');
const member = await createMember(stack);
const name = 'Herniorrafia';

async function createCoveredOffer(premiumCents: number | null) {
  const code = `H/${randomUUID()}`;
  await admin.api.call(surgeryTypeApi.createSurgeryType, { body: { code, name, premiumCents } });
  const { id } = await createOffer(stack, { category: 'surgery', surgery_type_code: code });
  return {
    code,
    fetchOffer: async () => (await member.api.call(offerApi.getOffer, { params: { id } })).data,
  };
}

test('setting a premium puts insurance on sale', async () => {
  const { code, fetchOffer } = await createCoveredOffer(null);
  await admin.api.call(surgeryTypeApi.updateSurgeryType, {
    params: { code },
    body: { name, premiumCents: 18_900 },
  });
  expect(await fetchOffer()).toMatchObject({ insuranceEligible: true, insurancePremiumCents: 18_900 });
});

test('removing a type takes its insurance off sale and keeps the offer', async () => {
  const { code, fetchOffer } = await createCoveredOffer(18_900);
  await admin.api.call(surgeryTypeApi.deleteSurgeryType, { params: { code } });
  expect(await fetchOffer()).toMatchObject({ insuranceEligible: false, insurancePremiumCents: null });
});

test('a premium of zero is refused', async () => {
  const error = await admin.api.callForError(surgeryTypeApi.createSurgeryType, {
    body: { code: 'ZERO', name, premiumCents: 0 },
  });
  expect(error.fields).toEqual({ premiumCents: 'too_small' });
});

test('a code that is on the list is refused', async () => {
  const { code } = await createCoveredOffer(null);
  const error = await admin.api.callForError(surgeryTypeApi.createSurgeryType, {
    body: { code, name, premiumCents: null },
  });
  expect(error.fields).toEqual({ code: 'taken' });
});

test.each([
  ['missing', 1],
  ['set', 0],
] as const)('the filter premium=%s lists %i types that have no premium', async (premium, expectedCount) => {
  const { code } = await createCoveredOffer(null);
  const { data } = await admin.api.call(surgeryTypeApi.listSurgeryTypes, { query: { q: code, premium } });
  expect(data).toHaveLength(expectedCount);
});

test('each change is audited', async () => {
  const { code } = await createCoveredOffer(null);
  await admin.api.call(surgeryTypeApi.updateSurgeryType, {
    params: { code },
    body: { name, premiumCents: 100 },
  });
  await admin.api.call(surgeryTypeApi.deleteSurgeryType, { params: { code } });
  expect(await stack.db('audit_log').where({ target_id: code }).orderBy('id').pluck('action')).toEqual([
    'create',
    'update',
    'delete',
  ]);
});
