import { readdir } from 'node:fs/promises';
import type { AnswerValues } from '@buriti/contracts/api/analyst';
import { referralApi } from '@buriti/contracts/api/referrals';
import { staffReferralApi } from '@buriti/contracts/staff/referrals';
import { generateJpeg } from '../referralFiles';
import type { TestStack } from '../stack';
import type { TestMember } from './accounts';
import { createStaff } from './staff';

interface ReferralOptions {
  dependantId?: string;
  note?: string;
  /** Defaults to one photo. */
  files?: Buffer[];
}

/** The server judges a file by its bytes, so every upload can have the same name. */
export function buildUpload(id: string, content: Buffer, headers?: Record<string, string>) {
  return { params: { id }, file: { name: 'page.jpg', contentType: 'image/jpeg', content }, headers };
}

export async function uploadFile(
  member: TestMember,
  id: string,
  content: Buffer,
  headers?: Record<string, string>,
) {
  return (await member.api.call(referralApi.uploadFile, buildUpload(id, content, headers))).data;
}

export async function getReferral(member: TestMember, id: string) {
  return (await member.api.call(referralApi.getReferral, { params: { id } })).data;
}

export async function createDraftReferral(member: TestMember, { files, ...body }: ReferralOptions = {}) {
  const { data: draft } = await member.api.call(referralApi.createReferral, { body });
  for (const content of files ?? [await generateJpeg()]) await uploadFile(member, draft.id, content);
  return getReferral(member, draft.id);
}

export async function createReferral(stack: TestStack, member: TestMember, options: ReferralOptions = {}) {
  // Keeps consecutive referrals in order when the clock is frozen.
  stack.clock.advanceBy({ seconds: 0.001 });
  const { id } = await createDraftReferral(member, options);
  return (await member.api.call(referralApi.submitReferral, { params: { id } })).data;
}

/** Claims and answers the referral as a new console analyst. */
export async function answerReferral(stack: TestStack, id: string, body: AnswerValues) {
  const { api } = await createStaff(stack, 'analyst');
  await api.call(staffReferralApi.claimReferral, { params: { id } });
  return (await api.call(staffReferralApi.answerReferral, { params: { id }, body })).data;
}

export function listStoredFiles(stack: TestStack): Promise<string[]> {
  return readdir(stack.storageDirectory);
}
