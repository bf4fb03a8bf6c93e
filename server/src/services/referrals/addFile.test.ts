import { referralApi } from '@buriti/contracts/api/referrals';
import { MAX_FILE_BYTES } from '@buriti/contracts/rules/referrals';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createMember, type TestMember } from '../../../../test/support/factories/accounts';
import {
  buildUpload,
  createDraftReferral,
  getReferral,
  uploadFile,
} from '../../../../test/support/factories/referrals';
import { generateJpeg, generatePdf, generatePng } from '../../../../test/support/referralFiles';
import { setUpStack } from '../../../../test/support/setUpStack';

const KEY_HEADERS = { 'Idempotency-Key': 'page-1' };
/** A photo is stored with its thumbnail. */
const WRITES_PER_PHOTO = 2;

const stack = await setUpStack();
const photo = await generateJpeg(60, 80);
let member: TestMember;
let id: string;

function uploadForError(content: Buffer, headers?: Record<string, string>) {
  return member.api.callForError(referralApi.uploadFile, buildUpload(id, content, headers));
}

function postBody(body: FormData | string, headers: Record<string, string> = {}) {
  const url = `${stack.url}/referrals/${id}/files`;
  return fetch(url, { method: 'POST', headers: { ...member.api.headers, ...headers }, body });
}

/** Holds each upload after its unlocked checks until `uploadCount` uploads have passed them. */
function gateUploads(uploadCount: number): void {
  const waiters: (() => void)[] = [];
  vi.spyOn(stack.context.storage, 'writeFile').mockImplementation(
    () =>
      new Promise((resolve) => {
        waiters.push(resolve);
        if (waiters.length === uploadCount * WRITES_PER_PHOTO) waiters.forEach((release) => release());
      }),
  );
}

beforeEach(async () => {
  member = await createMember(stack);
  ({ id } = await createDraftReferral(member, { files: [] }));
});

afterEach(() => vi.restoreAllMocks());

it('judges the type by the bytes, not by the name or declared type', async () => {
  expect(await uploadFile(member, id, await generatePng())).toMatchObject({ contentType: 'image/png' });
});

it('accepts no file once the referral is submitted', async () => {
  await uploadFile(member, id, photo);
  await member.api.call(referralApi.submitReferral, { params: { id } });
  expect(await uploadForError(photo)).toMatchObject({ status: 409, code: 'invalid_state' });
});

describe('the size limit', () => {
  it('accepts exactly 10 MB', async () => {
    expect(await uploadFile(member, id, Buffer.concat([photo], MAX_FILE_BYTES))).toMatchObject({
      pageCount: 1,
    });
  });

  it.each([MAX_FILE_BYTES + 1, 3 * MAX_FILE_BYTES])('refuses %i bytes', async (byteCount) => {
    const error = await uploadForError(Buffer.concat([photo], byteCount));
    expect(error).toMatchObject({ status: 413, code: 'file_too_large' });
  });

  it('releases the memory budget of each refused upload', async () => {
    for (let attempt = 0; attempt < 7; attempt++) {
      expect(await uploadForError(Buffer.alloc(MAX_FILE_BYTES, 'a'))).toMatchObject({
        code: 'file_type_unsupported',
      });
    }
  });
});

describe('the allowance of five pages', () => {
  it('counts photos and PDF pages together', async () => {
    await uploadFile(member, id, await generatePdf(4));
    await uploadFile(member, id, photo);
    expect(await uploadForError(photo)).toMatchObject({ status: 400, code: 'too_many_pages' });
  });

  it('refuses a PDF longer than what remains', async () => {
    await uploadFile(member, id, photo);
    expect(await uploadForError(await generatePdf(5))).toMatchObject({ code: 'too_many_pages' });
  });

  it('holds under concurrent uploads', async () => {
    gateUploads(8);
    const responses = await Promise.all(
      Array.from({ length: 8 }, () => member.api.sendRequest(referralApi.uploadFile, buildUpload(id, photo))),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 201, 201, 201, 201, 400, 400, 400]);
    expect((await getReferral(member, id)).files).toHaveLength(5);
  });

  it('is freed by deleting a file', async () => {
    const pdf = await uploadFile(member, id, await generatePdf(5));
    await member.api.call(referralApi.deleteFile, { params: { id, fileId: pdf.id } });
    const file = await uploadFile(member, id, photo);
    expect((await getReferral(member, id)).files).toEqual([file]);
  });
});

describe('an Idempotency-Key', () => {
  it('stores a repeated upload once', async () => {
    const file = await uploadFile(member, id, photo, KEY_HEADERS);
    expect(await uploadFile(member, id, photo, KEY_HEADERS)).toEqual(file);
    expect((await getReferral(member, id)).files).toEqual([file]);
  });

  it('stores concurrent duplicates once', async () => {
    gateUploads(2);
    const files = await Promise.all([1, 2].map(() => uploadFile(member, id, photo, KEY_HEADERS)));
    expect(files[1]).toEqual(files[0]);
    expect((await getReferral(member, id)).files).toHaveLength(1);
  });

  it('replays the fifth page in place of refusing it', async () => {
    for (let index = 0; index < 4; index++) await uploadFile(member, id, photo);
    const file = await uploadFile(member, id, photo, KEY_HEADERS);
    expect(await uploadFile(member, id, photo, KEY_HEADERS)).toEqual(file);
  });

  it('stores the file again if it was deleted', async () => {
    const file = await uploadFile(member, id, photo, KEY_HEADERS);
    await member.api.call(referralApi.deleteFile, { params: { id, fileId: file.id } });
    await uploadFile(member, id, photo, KEY_HEADERS);
    expect((await getReferral(member, id)).files).toEqual([file]);
  });

  it('is refused with other bytes', async () => {
    await uploadFile(member, id, photo, KEY_HEADERS);
    const error = await uploadForError(await generatePng(), KEY_HEADERS);
    expect(error).toMatchObject({ status: 409, code: 'idempotency_conflict' });
  });
});

describe('a malformed request', () => {
  it('names the missing file part', async () => {
    const error = await member.api.callForError(referralApi.uploadFile, { params: { id } });
    expect(error).toMatchObject({ status: 400, fields: { file: 'required' } });
  });

  it('gets 415 for a JSON body', async () => {
    expect((await postBody('{}', { 'Content-Type': 'application/json' })).status).toBe(415);
  });

  it.each([[['photo']], [['file', 'file']]])('gets 400 for parts named %j', async (partNames) => {
    const form = new FormData();
    for (const partName of partNames) form.append(partName, new Blob([Buffer.from(photo)]), 'page.jpg');
    expect((await postBody(form)).status).toBe(400);
  });

  it.each(['multipart/form-data', 'multipart/form-data; boundary=x'])(
    'gets 400 for a truncated %s body',
    async (type) => {
      const body = '--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc';
      expect((await postBody(body, { 'Content-Type': type })).status).toBe(400);
    },
  );
});
