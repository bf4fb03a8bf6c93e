import { randomUUID } from 'node:crypto';
import { offerApi } from '@buriti/contracts/api/offers';
import { staffOfferApi, type OfferListQuery } from '@buriti/contracts/staff/catalogue';
import { expect, test } from 'vitest';
import { createMember } from '../../../../test/support/factories/accounts';
import { createOffer, createProvider } from '../../../../test/support/factories/catalogue';
import { createStaff } from '../../../../test/support/factories/staff';
import { setUpStack } from '../../../../test/support/setUpStack';

const stack = await setUpStack();
const admin = await createStaff(stack, 'admin');
const member = await createMember(stack);

async function buildOfferBody() {
  const provider = await createProvider(stack);
  return {
    code: randomUUID(),
    providerId: provider.id,
    category: 'imaging' as const,
    name: 'Ressonância do joelho',
    privatePriceCents: 90_000,
    memberPriceCents: 36_000,
  };
}

async function listOffers(query: OfferListQuery) {
  return (await admin.api.call(staffOfferApi.listOffers, { query })).data;
}

test('a member can open a new offer at once', async () => {
  const { id } = (await admin.api.call(staffOfferApi.createOffer, { body: await buildOfferBody() })).data;
  const { data } = await member.api.call(offerApi.getOffer, { params: { id } });
  expect(data).toMatchObject({ name: 'Ressonância do joelho', discountPercent: 60 });
});

test('a member finds a renamed offer by its new name', async () => {
  const { id } = await createOffer(stack);
  await admin.api.call(staffOfferApi.updateOffer, {
    params: { id },
    body: { ...(await buildOfferBody()), name: 'Polissonografia' },
  });
  const { data } = await member.api.call(offerApi.searchOffers, { query: { q: 'polissonografia' } });
  expect(data.map((offer) => offer.id)).toEqual([id]);
});

test('a member cannot open a deactivated offer', async () => {
  const { id } = await createOffer(stack);
  await admin.api.call(staffOfferApi.setOfferActive, { params: { id }, body: { active: false } });
  expect((await member.api.callForError(offerApi.getOffer, { params: { id } })).status).toBe(404);
});

test('a code that another offer has is refused', async () => {
  const { code } = await createOffer(stack);
  const error = await admin.api.callForError(staffOfferApi.createOffer, {
    body: { ...(await buildOfferBody()), code },
  });
  expect(error.fields).toEqual({ code: 'taken' });
});

test('an unknown provider is refused', async () => {
  const error = await admin.api.callForError(staffOfferApi.createOffer, {
    body: { ...(await buildOfferBody()), providerId: randomUUID() },
  });
  expect(error.fields).toEqual({ providerId: 'not_found' });
});

test('an update does not move an offer to another provider', async () => {
  const offer = await createOffer(stack);
  const { data } = await admin.api.call(staffOfferApi.updateOffer, {
    params: { id: offer.id },
    body: await buildOfferBody(),
  });
  expect(data.providerId).toBe(offer.provider_id);
});

test('an update records the new prices in the audit log', async () => {
  const { id } = await createOffer(stack);
  await admin.api.call(staffOfferApi.updateOffer, { params: { id }, body: await buildOfferBody() });
  expect(await stack.db('audit_log').where({ target_id: id })).toMatchObject([
    { actor_id: admin.id, details: { privatePriceCents: 90_000, memberPriceCents: 36_000 } },
  ]);
});

test('an update of an unknown offer is 404 and leaves no audit entry', async () => {
  const id = randomUUID();
  const error = await admin.api.callForError(staffOfferApi.updateOffer, {
    params: { id },
    body: await buildOfferBody(),
  });
  expect(error.status).toBe(404);
  expect(await stack.db('audit_log').where({ target_id: id })).toEqual([]);
});

test.each([
  [{ member_price_cents: 20_000 }, 'visible', 'visible'],
  [{ member_price_cents: 0 }, 'hidden', 'zero_price'],
  [{ member_price_cents: 20_001 }, 'hidden', 'above_private_price'],
  [{ active: false, member_price_cents: 0 }, 'inactive', 'inactive'],
] as const)(
  'an offer with %o is listed only as %s, with visibility %s',
  async (columns, expectedStatus, visibility) => {
    const { provider_id: providerId } = await createOffer(stack, columns);
    for (const status of ['visible', 'hidden', 'inactive'] as const) {
      expect(await listOffers({ providerId, status })).toMatchObject(
        status === expectedStatus ? [{ visibility }] : [],
      );
    }
  },
);

test.each(['densitometria ossea', 'do-77', 'de os'])('search finds an offer by "%s"', async (q) => {
  const { id: providerId } = await createProvider(stack);
  const { id } = await createOffer(stack, {
    provider_id: providerId,
    name: 'Densitometria óssea',
    code: `DO-77-${randomUUID()}`,
  });
  await createOffer(stack, { provider_id: providerId });
  expect(await listOffers({ providerId, q })).toMatchObject([{ id }]);
});

test('paging returns each offer once, ordered by code', async () => {
  const { id: providerId } = await createProvider(stack);
  const offers = await Promise.all(
    Array.from({ length: 25 }, () => createOffer(stack, { provider_id: providerId })),
  );
  const firstPage = await admin.api.call(staffOfferApi.listOffers, { query: { providerId } });
  const secondPage = await listOffers({ providerId, cursor: firstPage.nextCursor ?? undefined });
  expect([...firstPage.data, ...secondPage].map((offer) => offer.code)).toEqual(
    offers.map((offer) => offer.code).sort(),
  );
});
