import { accountApi } from '@buriti/contracts/api/account';
import { bookingApi } from '@buriti/contracts/api/bookings';
import { dependantApi } from '@buriti/contracts/api/dependants';
import { memberApi } from '@buriti/contracts/api/member';
import { referralApi } from '@buriti/contracts/api/referrals';
import { supportApi } from '@buriti/contracts/api/support';
import { addHours } from 'date-fns';
import { describe, expect, test, vi } from 'vitest';
import {
  createDependant,
  createMember,
  deactivateMember,
  type TestMember,
} from '../../../../test/support/factories/accounts';
import { createPaidBooking } from '../../../../test/support/factories/bookings';
import { createOffer } from '../../../../test/support/factories/catalogue';
import {
  buildUpload,
  createDraftReferral,
  createReferral,
  listStoredFiles,
} from '../../../../test/support/factories/referrals';
import { signInOnPhone } from '../../../../test/support/factories/sessions';
import { sendMemberMessage } from '../../../../test/support/factories/support';
import { runDueJobs, runJob } from '../../../../test/support/jobs';
import { generateJpeg } from '../../../../test/support/referralFiles';
import { setUpStack } from '../../../../test/support/setUpStack';

const stack = await setUpStack();

test('the deletion refunds and keeps the bookings that its preview names', async () => {
  const member = await createMember(stack);
  const refundedBooking = await createPaidBooking(stack, member);
  const keptBooking = await createPaidBooking(stack, member, { startsAt: addHours(stack.clock.now(), 12) });
  expect((await member.api.call(accountApi.previewDeletion)).data).toMatchObject({
    refundedBookingCount: 1,
    refundCents: refundedBooking.totalCents,
    keptVouchers: [{ voucherCode: keptBooking.voucherCode, startsAt: keptBooking.startsAt }],
  });

  await member.api.call(accountApi.deleteAccount);
  expect(await stack.db('refunds').where({ payment_id: refundedBooking.payment?.id })).toMatchObject([
    { amount_cents: refundedBooking.totalCents },
  ]);
  expect(await stack.db('bookings').where({ id: keptBooking.id }).first()).toMatchObject({
    status: 'confirmed',
    patient_name: member.name,
  });
});

test('the preview counts the records that will be deleted', async () => {
  const member = await createMember(stack);
  await createDependant(stack, member.id);
  await createReferral(stack, member);
  await sendMemberMessage(member);
  const { data: preview } = await member.api.call(accountApi.previewDeletion);
  expect(preview).toMatchObject({ dependantCount: 1, referralCount: 1, messageCount: 1 });
});

test("the employer's row no longer counts as activated", async () => {
  const member = await createMember(stack);
  await member.api.call(accountApi.deleteAccount);
  expect(await stack.db('eligibility').where({ cpf: member.cpf })).toMatchObject([
    { active: true, activated_at: null },
  ]);
});

test('the next sign-in starts a new account', async () => {
  const member = await createMember(stack);
  await member.api.call(accountApi.deleteAccount);
  const phone = await signInOnPhone(stack, member);
  expect((await phone.call(memberApi.getMember)).data).toBeNull();
});

test('an inactive member can delete the account', async () => {
  const member = await createMember(stack);
  await deactivateMember(stack, member);
  await member.api.call(accountApi.deleteAccount);
  expect((await member.api.callForError(memberApi.getMember)).code).toBe('signed_out');
});

describe('while a deletion is uncommitted', () => {
  function listBlockedBackends(): Promise<number[]> {
    return stack
      .db<{ pid: number }>('pg_stat_activity')
      .whereRaw("datname = current_database() and wait_event_type = 'Lock'")
      .pluck('pid');
  }

  async function waitForBlockedBackends(expectedCount: number): Promise<void> {
    await vi.waitUntil(async () => (await listBlockedBackends()).length >= expectedCount, {
      timeout: 10_000,
    });
  }

  /** The gate locks the eligibility row, which the deletion updates after it has deleted everything. */
  async function startGatedDeletion(member: TestMember) {
    const gate = await stack.db.transaction();
    await gate('eligibility').where({ cpf: member.cpf }).forNoKeyUpdate();
    const response = member.api.sendRequest(accountApi.deleteAccount);
    await waitForBlockedBackends(1);
    return { gate, response };
  }

  /** Returns the status of a request that passed its access check before the deletion committed. */
  async function raceDeletion(member: TestMember, ...request: Parameters<TestMember['api']['sendRequest']>) {
    const deletion = await startGatedDeletion(member);
    const response = member.api.sendRequest(...request);
    await waitForBlockedBackends(2);
    await deletion.gate.commit();
    expect((await deletion.response).status).toBe(200);
    return (await response).status;
  }

  test('a lost database connection rolls all of it back', async () => {
    const member = await createMember(stack);
    const { id } = await createPaidBooking(stack, member);
    const deletion = await startGatedDeletion(member);
    await stack.db.raw('select pg_terminate_backend(?)', await listBlockedBackends());
    expect((await deletion.response).status).toBe(503);
    await deletion.gate.commit();
    const { data: booking } = await member.api.call(bookingApi.getBooking, { params: { id } });
    expect(booking).toMatchObject({ status: 'confirmed', refunds: [] });
  });

  test('a booking is refused', async () => {
    const { id: offerId } = await createOffer(stack, { walk_in: true });
    expect(
      await raceDeletion(await createMember(stack), bookingApi.createBooking, { body: { offerId } }),
    ).toBe(401);
  });

  test.each([
    ['a message', supportApi.sendMessage, { body: 'Olá' }],
    [
      'a dependant',
      dependantApi.createDependant,
      { name: 'Lia', birthDate: '2018-09-03', relationship: 'Filha' },
    ],
    ['a referral', referralApi.createReferral, {}],
    ['a second deletion', accountApi.deleteAccount, undefined],
  ])('%s is refused', async (_description, endpoint, body) => {
    expect(await raceDeletion(await createMember(stack), endpoint, { body })).toBe(401);
  });

  test('an upload is refused and leaves no file', async () => {
    const member = await createMember(stack);
    const draft = await createDraftReferral(member, { files: [] });
    const filesBeforeUpload = await listStoredFiles(stack);
    expect(
      await raceDeletion(member, referralApi.uploadFile, buildUpload(draft.id, await generateJpeg())),
    ).toBe(404);
    stack.clock.advanceBy({ hours: 1 });
    await runDueJobs(stack.context);
    await runJob(stack.context, 'delete_stored_files');
    expect(await listStoredFiles(stack)).toEqual(filesBeforeUpload);
  });
});
