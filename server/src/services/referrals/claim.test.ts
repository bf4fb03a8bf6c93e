import { analystApi } from '@buriti/contracts/api/analyst';
import { staffReferralApi } from '@buriti/contracts/staff/referrals';
import { beforeEach, describe, expect, it } from 'vitest';
import { createMember, type TestMember } from '../../../../test/support/factories/accounts';
import { answerReferral, createReferral, getReferral } from '../../../../test/support/factories/referrals';
import { createStaff } from '../../../../test/support/factories/staff';
import { setUpStack } from '../../../../test/support/setUpStack';

const stack = await setUpStack();
const member = await createMember(stack);
const firstAnalyst = await createMember(stack, { role: 'analyst' });
const secondAnalyst = await createMember(stack, { role: 'analyst' });
let params: { id: string };

async function claimNextReferral(analyst: TestMember) {
  return (await analyst.api.call(analystApi.claimNextReferral)).data;
}

async function countBlockedConnections(): Promise<number> {
  const { rows } = await stack.db.raw<{ rows: unknown[] }>(
    `select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rows.length;
}

beforeEach(async () => {
  await stack.db('referrals').delete();
  params = { id: (await createReferral(stack, member)).id };
});

it('shows the member that a claimed referral is in review', async () => {
  await firstAnalyst.api.call(analystApi.claimReferral, { params });
  expect(await getReferral(member, params.id)).toMatchObject({ status: 'in_review' });
});

it('gives a referral to only one of two analysts who claim it at once', async () => {
  const consoleAnalyst = await createStaff(stack, 'analyst');
  const gate = await stack.db.transaction();
  await gate('referrals').where(params).forUpdate();
  const responses = Promise.all([
    firstAnalyst.api.sendRequest(analystApi.claimReferral, { params }),
    consoleAnalyst.api.sendRequest(staffReferralApi.claimReferral, { params }),
  ]);
  await expect.poll(countBlockedConnections, { timeout: 10_000 }).toBe(2);
  await gate.commit();
  expect((await responses).map(({ status }) => status).sort()).toEqual([200, 409]);
});

it('refuses to claim an answered referral', async () => {
  await answerReferral(stack, params.id, { status: 'unclear', note: 'Foto escura.' });
  expect(await firstAnalyst.api.callForError(analystApi.claimReferral, { params })).toMatchObject({
    code: 'invalid_state',
  });
});

describe('a claim', () => {
  beforeEach(async () => {
    await firstAnalyst.api.call(analystApi.claimReferral, { params });
  });

  it('can be released by its holder', async () => {
    const { data } = await firstAnalyst.api.call(analystApi.releaseReferral, { params });
    expect(data).toMatchObject({ status: 'submitted', claimState: 'unclaimed' });
  });

  it.each(['claimReferral', 'releaseReferral'] as const)(
    'blocks %s by another analyst for 30 minutes',
    async (name) => {
      stack.clock.advanceBy({ minutes: 28 });
      const error = await secondAnalyst.api.callForError(analystApi[name], { params });
      expect(error).toMatchObject({ status: 409, code: 'referral_claimed' });
    },
  );

  it('can be taken over after 30 minutes, and its first holder can then not answer', async () => {
    stack.clock.advanceBy({ minutes: 30 });
    await secondAnalyst.api.call(analystApi.claimReferral, { params });
    const body = { status: 'unclear', note: 'Foto escura.' };
    const error = await firstAnalyst.api.callForError(analystApi.answerReferral, { params, body });
    expect(error).toMatchObject({ code: 'referral_claimed' });
  });
});

describe('claiming the next referral', () => {
  it('gives each analyst the oldest one that is free', async () => {
    const newerReferral = await createReferral(stack, member);
    expect(await claimNextReferral(firstAnalyst)).toMatchObject({ id: params.id, claimState: 'own' });
    expect(await claimNextReferral(secondAnalyst)).toMatchObject({ id: newerReferral.id });
  });

  it('returns the same referral when retried', async () => {
    await createReferral(stack, member);
    await claimNextReferral(firstAnalyst);
    expect(await claimNextReferral(firstAnalyst)).toMatchObject(params);
  });

  it('returns null if all are claimed', async () => {
    await claimNextReferral(firstAnalyst);
    expect(await claimNextReferral(secondAnalyst)).toBeNull();
  });

  it('takes over an expired claim', async () => {
    await claimNextReferral(firstAnalyst);
    stack.clock.advanceBy({ minutes: 30 });
    expect(await claimNextReferral(secondAnalyst)).toMatchObject(params);
  });
});
