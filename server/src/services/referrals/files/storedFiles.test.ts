import { rename, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { referralApi } from '@buriti/contracts/api/referrals';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createMember, type TestMember } from '../../../../../test/support/factories/accounts';
import {
  answerReferral,
  buildUpload,
  createDraftReferral,
  createReferral,
  getReferral,
  listStoredFiles,
  uploadFile,
} from '../../../../../test/support/factories/referrals';
import { runDueJobs, runJob } from '../../../../../test/support/jobs';
import { generateJpeg, generatePdf } from '../../../../../test/support/referralFiles';
import { setUpStack } from '../../../../../test/support/setUpStack';
import { deleteMemberReferrals } from '../accountData';
import { processFile } from './processFile';
import { cancelDeletion, deleteStoredFiles, storeFile } from './storedFiles';

const stack = await setUpStack();
const photo = await generateJpeg();
let member: TestMember;

async function runWithoutStorage<Result>(operation: () => Promise<Result>): Promise<Result> {
  const detachedDirectory = `${stack.storageDirectory}-detached`;
  await rename(stack.storageDirectory, detachedDirectory);
  try {
    return await operation();
  } finally {
    await rename(detachedDirectory, stack.storageDirectory);
  }
}

/** Leaves what a process leaves if it is killed between writing a file and committing its row. */
async function storeUncommittedFile(): Promise<string> {
  return storeFile(stack.context, await processFile(member.id, photo, 5));
}

async function runCleanupJobs(): Promise<void> {
  await runJob(stack.context, 'delete_abandoned_uploads');
  expect(await runDueJobs(stack.context)).toEqual([]);
}

beforeEach(async () => {
  member = await createMember(stack);
});

afterEach(async () => {
  vi.restoreAllMocks();
  await stack.db('referrals').delete();
  stack.clock.advanceBy({ minutes: 3 });
  await deleteStoredFiles(stack.context);
});

it('stores files readable by the server user only', async () => {
  await createReferral(stack, member);
  const fileNames = await listStoredFiles(stack);
  const stats = await Promise.all(fileNames.map((name) => stat(path.join(stack.storageDirectory, name))));
  expect(stats.map(({ mode }) => mode & 0o777)).toEqual([0o600, 0o600]);
});

it("deletes every stored object with the member's referrals", async () => {
  await createReferral(stack, member, { files: [photo, await generatePdf(2)] });
  expect(await listStoredFiles(stack)).toHaveLength(7);
  await stack.db.transaction((trx) => deleteMemberReferrals(trx, member.id));
  await runDueJobs(stack.context);
  expect(await listStoredFiles(stack)).toEqual([]);
});

describe('a storage outage', () => {
  it('fails an upload with 503 and adds no file', async () => {
    const { id } = await createDraftReferral(member, { files: [] });
    const error = await runWithoutStorage(() =>
      member.api.callForError(referralApi.uploadFile, buildUpload(id, photo)),
    );
    expect(error).toMatchObject({ status: 503, code: 'storage_unavailable' });
    expect((await getReferral(member, id)).files).toEqual([]);
  });

  it('fails a download with 503', async () => {
    const { id, files } = await createReferral(stack, member);
    const params = { id, fileId: files[0]?.id };
    const error = await runWithoutStorage(() => member.api.callForError(referralApi.getFile, { params }));
    expect(error).toMatchObject({ status: 503, code: 'storage_unavailable' });
  });

  it('postpones a deletion until the storage returns', async () => {
    await createReferral(stack, member);
    await stack.db.transaction((trx) => deleteMemberReferrals(trx, member.id));
    expect(await runWithoutStorage(() => runDueJobs(stack.context))).toHaveLength(1);
    await runDueJobs(stack.context);
    expect(await listStoredFiles(stack)).toEqual([]);
  });
});

describe('an upload that never commits', () => {
  it('is kept while it could still commit', async () => {
    await storeUncommittedFile();
    await deleteStoredFiles(stack.context);
    expect(await listStoredFiles(stack)).toHaveLength(2);
  });

  it('is deleted after two minutes, with its partial writes', async () => {
    const storageId = await storeUncommittedFile();
    await writeFile(path.join(stack.storageDirectory, `${storageId}.page-1.partial`), 'half');
    stack.clock.advanceBy({ minutes: 2 });
    await deleteStoredFiles(stack.context);
    expect(await listStoredFiles(stack)).toEqual([]);
  });

  it('cannot commit once its deletion has started', async () => {
    const storageId = await storeUncommittedFile();
    stack.clock.advanceBy({ minutes: 2 });
    vi.spyOn(stack.context.storage, 'deleteFiles').mockRejectedValueOnce(new Error('interrupted'));
    await expect(deleteStoredFiles(stack.context)).rejects.toThrow('interrupted');
    const commit = stack.db.transaction((trx) => cancelDeletion(trx, storageId));
    await expect(commit).rejects.toMatchObject({ code: 'storage_unavailable' });
  });
});

describe('abandoned uploads', () => {
  it('deletes a draft and its files after 24 hours', async () => {
    await createDraftReferral(member);
    await createDraftReferral(member, { files: [] });
    stack.clock.advanceBy({ hours: 25 });
    await runCleanupJobs();
    expect([await stack.db('referrals'), await listStoredFiles(stack)]).toEqual([[], []]);
  });

  it('counts the 24 hours from the latest upload', async () => {
    const { id } = await createDraftReferral(member);
    stack.clock.advanceBy({ hours: 20 });
    await uploadFile(member, id, photo);
    stack.clock.advanceBy({ hours: 20 });
    await runCleanupJobs();
    expect((await getReferral(member, id)).files).toHaveLength(2);
  });

  it('deletes only the unsubmitted files of an unclear referral', async () => {
    const { id, files } = await createReferral(stack, member);
    await answerReferral(stack, id, { status: 'unclear', note: 'Foto escura.' });
    await uploadFile(member, id, photo);
    stack.clock.advanceBy({ hours: 25 });
    await runCleanupJobs();
    expect(await getReferral(member, id)).toMatchObject({ status: 'unclear', files });
    expect(await listStoredFiles(stack)).toHaveLength(2);
  });
});
