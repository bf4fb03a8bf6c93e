import { randomUUID } from 'node:crypto';
import type { AnswerValues } from '@buriti/contracts/api/analyst';
import { staffReferralApi } from '@buriti/contracts/staff/referrals';
import { beforeEach, expect, it, vi } from 'vitest';
import { createMember, type TestMember } from '../../../../test/support/factories/accounts';
import { createOffer } from '../../../../test/support/factories/catalogue';
import { createReferral, getReferral } from '../../../../test/support/factories/referrals';
import { createStaff, type TestStaff } from '../../../../test/support/factories/staff';
import { runDueJobs } from '../../../../test/support/jobs';
import { listMessagesTo } from '../../../../test/support/mail';
import { setUpStack } from '../../../../test/support/setUpStack';

const stack = await setUpStack();
const offerIds = [(await createOffer(stack)).id, (await createOffer(stack)).id].sort().reverse();
const optionsAnswer = { status: 'options_ready', offerIds, note: 'Duas opções perto de você.' } as const;
let member: TestMember;
let analyst: TestStaff;
let params: { id: string };

function sendAnswer(body: AnswerValues) {
  return analyst.api.call(staffReferralApi.answerReferral, { params, body });
}

function sendAnswerForError(body: AnswerValues) {
  return analyst.api.callForError(staffReferralApi.answerReferral, { params, body });
}

beforeEach(async () => {
  member = await createMember(stack);
  analyst = await createStaff(stack, 'analyst');
  params = { id: (await createReferral(stack, member)).id };
  await analyst.api.call(staffReferralApi.claimReferral, { params });
});

it("gives the member the note, and each offer once in the analyst's order", async () => {
  await sendAnswer({ ...optionsAnswer, offerIds: [...offerIds, ...offerIds] });
  expect(await getReferral(member, params.id)).toMatchObject({
    status: 'options_ready',
    analystNote: optionsAnswer.note,
    matchedOfferIds: offerIds,
    matchedOffers: offerIds.map((id) => ({ id, discountPercent: 70 })),
  });
});

it.each([
  ['options_ready', 'offerIds'],
  ['unclear', 'note'],
  ['closed', 'note'],
] as const)('refuses %s without %s', async (status, fieldName) => {
  const error = await sendAnswerForError({ status, note: ' ' });
  expect(error).toMatchObject({ status: 400, fields: { [fieldName]: 'required' } });
});

it('refuses an inactive or unknown offer', async () => {
  for (const offerId of [(await createOffer(stack, { active: false })).id, randomUUID()]) {
    const error = await sendAnswerForError({ ...optionsAnswer, offerIds: [offerId] });
    expect(error).toMatchObject({ code: 'offer_unavailable' });
  }
});

it('needs a claim', async () => {
  await analyst.api.call(staffReferralApi.releaseReferral, { params });
  expect(await sendAnswerForError(optionsAnswer)).toMatchObject({ status: 409, code: 'invalid_state' });
});

it('refuses a second, different answer', async () => {
  await sendAnswer(optionsAnswer);
  expect(await sendAnswerForError({ status: 'unclear', note: 'Ilegível.' })).toMatchObject({
    code: 'invalid_state',
  });
});

it('sends one notice when the same answer is repeated', async () => {
  await sendAnswer(optionsAnswer);
  await sendAnswer(optionsAnswer);
  await runDueJobs(stack.context);
  expect(listMessagesTo(stack.inbox, member.work_email)).toHaveLength(1);
});

it('publishes live events to the member and the analysts', async () => {
  const topics = new Set<string>();
  const unsubscribe = stack.context.eventHub.subscribe([`member:${member.id}`, 'analysts'], {
    onEvent: (topic) => topics.add(topic),
    onShutdown: vi.fn(),
  });
  await sendAnswer(optionsAnswer);
  await expect.poll(() => [...topics].sort(), { timeout: 10_000 }).toEqual(['analystQueue', 'referrals']);
  unsubscribe();
});

it('lets any analyst close an answered referral, which keeps its offers', async () => {
  await sendAnswer(optionsAnswer);
  await (await createStaff(stack, 'analyst')).api.call(staffReferralApi.closeReferral, { params });
  expect(await getReferral(member, params.id)).toMatchObject({ status: 'closed', matchedOfferIds: offerIds });
});

it('audits each read and change, with no referral content', async () => {
  await analyst.api.call(staffReferralApi.getReview, { params });
  await sendAnswer(optionsAnswer);
  await analyst.api.call(staffReferralApi.closeReferral, { params });
  const entries = await stack
    .db('audit_log')
    .where({ actor_id: analyst.id, target_id: params.id, member_id: member.id })
    .orderBy('id');
  expect(entries.map(({ action, details }) => [action, details])).toEqual([
    ['claim', {}],
    ['read', {}],
    ['reply', { status: 'options_ready', offerCount: 2 }],
    ['update', { status: 'closed' }],
  ]);
});
