import { referralApi } from '@buriti/contracts/api/referrals';
import { beforeEach, expect, it } from 'vitest';
import { createDependant, createMember, type TestMember } from '../../../../test/support/factories/accounts';
import { createOffer } from '../../../../test/support/factories/catalogue';
import {
  answerReferral,
  createDraftReferral,
  createReferral,
  getReferral,
} from '../../../../test/support/factories/referrals';
import { generateJpeg } from '../../../../test/support/referralFiles';
import { setUpStack } from '../../../../test/support/setUpStack';
import { listReferrals } from './readReferrals';

const stack = await setUpStack();
let member: TestMember;

beforeEach(async () => {
  member = await createMember(stack);
});

it("lists the member's own submitted referrals only", async () => {
  await createReferral(stack, await createMember(stack));
  await createDraftReferral(member);
  const { id } = await createReferral(stack, member);
  expect((await member.api.call(referralApi.listReferrals)).data).toMatchObject([{ id }]);
});

it('pages newest first', async () => {
  const files = [await generateJpeg(6, 8)];
  const expectedIds: string[] = [];
  for (let index = 0; index < 21; index++)
    expectedIds.unshift((await createReferral(stack, member, { files })).id);
  const firstPage = await member.api.call(referralApi.listReferrals);
  const query = { cursor: firstPage.nextCursor ?? undefined };
  const secondPage = await member.api.call(referralApi.listReferrals, { query });
  expect([...firstPage.data, ...secondPage.data].map(({ id }) => id)).toEqual(expectedIds);
  expect(secondPage.nextCursor).toBeNull();
});

it('lists with one statement', async () => {
  await createReferral(stack, member);
  let statementCount = 0;
  const countStatement = () => statementCount++;
  stack.db.on('query', countStatement);
  await listReferrals(stack.context, member.id, undefined);
  stack.db.off('query', countStatement);
  expect(statementCount).toBe(1);
});

it("responds 404 for another member's referral", async () => {
  const { id } = await createReferral(stack, await createMember(stack));
  expect(await member.api.callForError(referralApi.getReferral, { params: { id } })).toMatchObject({
    status: 404,
  });
});

it('shows a deleted dependant as a former dependant', async () => {
  const dependant = await createDependant(stack, member.id);
  const { id } = await createReferral(stack, member, { dependantId: dependant.id });
  await stack.db('dependants').where({ id: dependant.id }).delete();
  expect(await getReferral(member, id)).toMatchObject({
    patientType: 'dependant',
    dependantId: null,
    patientName: null,
  });
});

it('omits a matched offer that has become hidden', async () => {
  const [hiddenOffer, visibleOffer] = [await createOffer(stack), await createOffer(stack)];
  const { id } = await createReferral(stack, member);
  await answerReferral(stack, id, { status: 'options_ready', offerIds: [hiddenOffer.id, visibleOffer.id] });
  await stack.db('offers').where({ id: hiddenOffer.id }).update({ member_price_cents: 0 });
  expect(await getReferral(member, id)).toMatchObject({
    matchedOfferIds: [visibleOffer.id],
    matchedOffers: [{ id: visibleOffer.id }],
  });
});
