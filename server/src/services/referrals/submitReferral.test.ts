import { randomUUID } from 'node:crypto';
import { referralApi, type SubmissionInput } from '@buriti/contracts/api/referrals';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createDependant,
  createMember,
  deactivateMember,
  type TestMember,
} from '../../../../test/support/factories/accounts';
import {
  answerReferral,
  createDraftReferral,
  createReferral,
  getReferral,
  uploadFile,
} from '../../../../test/support/factories/referrals';
import { generateJpeg } from '../../../../test/support/referralFiles';
import { setUpStack } from '../../../../test/support/setUpStack';

const UNCLEAR_ANSWER = { status: 'unclear', note: 'A foto está escura.' } as const;

const stack = await setUpStack();
const photo = await generateJpeg(60, 80);
let member: TestMember;

async function submitReferral(id: string, body?: SubmissionInput) {
  return (await member.api.call(referralApi.submitReferral, { params: { id }, body })).data;
}

function submitForError(id: string, body?: SubmissionInput) {
  return member.api.callForError(referralApi.submitReferral, { params: { id }, body });
}

beforeEach(async () => {
  member = await createMember(stack);
});

describe('creating', () => {
  it('returns the same draft for a repeated Idempotency-Key', async () => {
    const request = { body: { note: 'Urgente' }, headers: { 'Idempotency-Key': 'draft-1' } };
    const responses = await Promise.all(
      [1, 2].map(() => member.api.call(referralApi.createReferral, request)),
    );
    expect(responses[1]).toEqual(responses[0]);
    expect(await stack.db('referrals').where({ member_id: member.id })).toHaveLength(1);
  });

  it("refuses another member's dependant", async () => {
    const dependant = await createDependant(stack, (await createMember(stack)).id);
    const error = await member.api.callForError(referralApi.createReferral, {
      body: { dependantId: dependant.id },
    });
    expect(error).toMatchObject({ status: 404, fields: { dependantId: 'not_found' } });
  });
});

describe('submitting', () => {
  it('sets the status to submitted, with the patient, note and files', async () => {
    const dependant = await createDependant(stack, member.id);
    const draft = await createDraftReferral(member, {
      dependantId: dependant.id,
      note: 'Manhã',
      files: [photo, photo],
    });
    expect(await submitReferral(draft.id)).toMatchObject({
      status: 'submitted',
      patientType: 'dependant',
      patientName: 'Lia Souza',
      note: 'Manhã',
      files: draft.files,
    });
  });

  it('needs a file', async () => {
    const { id } = await createDraftReferral(member, { files: [] });
    expect(await submitForError(id)).toMatchObject({ status: 400, code: 'referral_empty' });
  });

  it('changes nothing when repeated', async () => {
    const referral = await createReferral(stack, member);
    stack.clock.advanceBy({ minutes: 1 });
    expect(await submitReferral(referral.id)).toEqual(referral);
  });

  it('discards the files that fileIds omits', async () => {
    const { id } = await createDraftReferral(member);
    const keptFile = await uploadFile(member, id, photo);
    expect((await submitReferral(id, { fileIds: [keptFile.id] })).files).toEqual([keptFile]);
  });

  it('refuses an unknown file id and keeps the draft whole', async () => {
    const draft = await createDraftReferral(member);
    expect(await submitForError(draft.id, { fileIds: [randomUUID()] })).toMatchObject({
      fields: { fileIds: 'not_found' },
    });
    expect(await getReferral(member, draft.id)).toEqual(draft);
  });

  it('applies edited details', async () => {
    const dependant = await createDependant(stack, member.id);
    const { id } = await createDraftReferral(member, { note: 'Manhã' });
    const details = { dependantId: dependant.id, note: 'Tarde' };
    expect(await submitReferral(id, { details })).toMatchObject(details);
  });

  it('is refused for an inactive member', async () => {
    const { id } = await createDraftReferral(member);
    await deactivateMember(stack, member);
    expect(await submitForError(id)).toMatchObject({ status: 403, code: 'membership_inactive' });
  });
});

describe('an unclear referral', () => {
  it('returns to submitted with a fresh allowance of five pages', async () => {
    const { id } = await createReferral(stack, member, { files: Array<Buffer>(5).fill(photo) });
    await answerReferral(stack, id, UNCLEAR_ANSWER);
    for (let index = 0; index < 5; index++) await uploadFile(member, id, photo);
    const referral = await submitReferral(id);
    expect(referral).toMatchObject({ status: 'submitted', submissionCount: 2, answeredAt: null });
    expect(referral.files).toHaveLength(10);
  });

  it('needs a new page', async () => {
    const { id } = await createReferral(stack, member);
    await answerReferral(stack, id, UNCLEAR_ANSWER);
    expect(await submitForError(id)).toMatchObject({ code: 'referral_empty' });
  });

  it('stays unclear after a late retry of the first submission', async () => {
    const { id, files } = await createReferral(stack, member);
    await answerReferral(stack, id, UNCLEAR_ANSWER);
    expect(await submitReferral(id, { fileIds: files.map((file) => file.id) })).toMatchObject({
      status: 'unclear',
    });
  });
});

describe('closing', () => {
  it('closes an answered referral and discards its unsubmitted files', async () => {
    const { id, files } = await createReferral(stack, member);
    await answerReferral(stack, id, UNCLEAR_ANSWER);
    await uploadFile(member, id, photo);
    const { data } = await member.api.call(referralApi.closeReferral, { params: { id } });
    expect(data).toMatchObject({ status: 'closed', files });
  });

  it('is refused before the answer', async () => {
    const { id } = await createReferral(stack, member);
    const error = await member.api.callForError(referralApi.closeReferral, { params: { id } });
    expect(error).toMatchObject({ status: 409, code: 'invalid_state' });
  });
});
