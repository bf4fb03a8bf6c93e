import { analystApi, type QueueScope } from '@buriti/contracts/api/analyst';
import { beforeEach, expect, it } from 'vitest';
import { createDependant, createMember } from '../../../../test/support/factories/accounts';
import {
  answerReferral,
  createDraftReferral,
  createReferral,
  uploadFile,
} from '../../../../test/support/factories/referrals';
import { generateJpeg } from '../../../../test/support/referralFiles';
import { setUpStack } from '../../../../test/support/setUpStack';

const UNCLEAR_ANSWER = { status: 'unclear', note: 'A foto está escura.' } as const;

const stack = await setUpStack();
const member = await createMember(stack, { name: 'Célia Maria Moura', city: 'Recife, PE' });
const analyst = await createMember(stack, { role: 'analyst' });

async function listQueue(scope?: QueueScope) {
  return (await analyst.api.call(analystApi.listQueue, { query: { scope } })).data;
}

async function getReview(id: string) {
  return (await analyst.api.call(analystApi.getReview, { params: { id } })).data;
}

beforeEach(async () => {
  await stack.db('referrals').delete();
});

it('lists pending referrals oldest first, with abbreviated names', async () => {
  const referrals = [await createReferral(stack, member), await createReferral(stack, member)];
  expect(await listQueue()).toMatchObject(
    referrals.map(({ id }) => ({ id, patientName: 'Célia M.', city: 'Recife, PE' })),
  );
});

it('moves an answered referral to the answered list', async () => {
  const { id } = await createReferral(stack, member);
  await answerReferral(stack, id, UNCLEAR_ANSWER);
  expect([await listQueue(), await listQueue('answered')]).toMatchObject([[], [{ id }]]);
});

it('hides a draft', async () => {
  const { id } = await createDraftReferral(member);
  expect(await listQueue()).toEqual([]);
  for (const endpoint of [analystApi.getReview, analystApi.claimReferral, analystApi.closeReferral]) {
    expect(await analyst.api.callForError(endpoint, { params: { id } })).toMatchObject({ status: 404 });
  }
});

it('hides new pages until they are submitted', async () => {
  const { id, files } = await createReferral(stack, member);
  await answerReferral(stack, id, UNCLEAR_ANSWER);
  await uploadFile(member, id, await generateJpeg());
  expect((await getReview(id)).files).toEqual(files);
});

it("gives the patient's age and the member's city", async () => {
  stack.clock.freezeAt(new Date('2025-03-10T15:00:00Z'));
  const dependant = await createDependant(stack, member.id, { birth_date: '2018-09-03' });
  const { id } = await createReferral(stack, member, { dependantId: dependant.id });
  expect(await getReview(id)).toMatchObject({ patientName: 'Lia Souza', patientAge: 6, city: 'Recife, PE' });
});

it('counts the queue, and the answers since midnight in São Paulo', async () => {
  for (const answerTime of ['2025-03-09T23:59:00-03:00', '2025-03-10T00:01:00-03:00']) {
    stack.clock.freezeAt(new Date(answerTime));
    await answerReferral(stack, (await createReferral(stack, member)).id, UNCLEAR_ANSWER);
  }
  const oldestReferral = await createReferral(stack, member);
  await createReferral(stack, member);
  await createReferral(stack, member);
  await analyst.api.call(analystApi.claimNextReferral);
  expect((await analyst.api.call(analystApi.getQueueFigures)).data).toEqual({
    waitingCount: 2,
    inReviewCount: 1,
    oldestSubmittedAt: oldestReferral.submittedAt,
    answeredTodayCount: 1,
  });
});
