import { timingSafeEqual } from 'node:crypto';
import { CODE_TTL_MINUTES, type CredentialsInput } from '@buriti/contracts/api/activation';
import { idField, type Language } from '@buriti/contracts/fields';
import { addMinutes, isAfter } from 'date-fns';
import * as z from 'zod';
import type { Context } from '../../context';
import { AppError } from '../../errors';
import { buildCodeTarget, requireCandidate } from '../auth/activation';
import { consumeCode, sendCode, type CodeTarget } from '../auth/oneTimeCodes';
import { computeHmac } from '../secrets';
import { deleteAccount } from './deleteAccount';

/** Proves between the preview and the confirmation that the code was verified. It allows nothing else. */
export const deletionGrantSchema = z.object({
  memberId: idField,
  expiresAt: z.iso.datetime(),
  signature: z.hash('sha256'),
});
export type DeletionGrant = z.infer<typeof deletionGrantSchema>;

function signGrant({ settings }: Context, memberId: string, expiresAt: string): Buffer {
  return computeHmac(settings.APP_SECRET, ['deletion_grant', memberId, expiresAt]);
}

/** Applies the sign-in rules, so that the page lets in nobody whom the app would refuse. */
async function requireAccount(context: Context, credentials: CredentialsInput) {
  const candidate = await requireCandidate(context, credentials);
  const member = await context
    .db('members')
    .where({ cpf: credentials.cpf, employer_id: candidate.employer_id })
    .first('id');
  if (!member) throw new AppError('not_eligible');
  const codeTarget: CodeTarget = { ...buildCodeTarget(credentials, candidate), purpose: 'account_deletion' };
  return { memberId: member.id, codeTarget };
}

export async function sendDeletionCode(context: Context, credentials: CredentialsInput, language: Language) {
  const { codeTarget } = await requireAccount(context, credentials);
  await sendCode(context, codeTarget, language);
}

export async function createDeletionGrant(
  context: Context,
  credentials: CredentialsInput,
  code: string,
): Promise<DeletionGrant> {
  const { memberId, codeTarget } = await requireAccount(context, credentials);
  await consumeCode(context, codeTarget, code);
  const expiresAt = addMinutes(context.clock.now(), CODE_TTL_MINUTES).toISOString();
  return { memberId, expiresAt, signature: signGrant(context, memberId, expiresAt).toString('hex') };
}

export async function deleteGrantedAccount(
  context: Context,
  { memberId, expiresAt, signature }: DeletionGrant,
) {
  const isAuthentic = timingSafeEqual(Buffer.from(signature, 'hex'), signGrant(context, memberId, expiresAt));
  if (!isAuthentic || isAfter(context.clock.now(), expiresAt)) throw new AppError('code_expired');
  try {
    await deleteAccount(context, memberId);
  } catch (error) {
    // A second submission of the form finds the account already deleted, which is success.
    const isAlreadyDeleted = error instanceof AppError && error.code === 'signed_out';
    if (!isAlreadyDeleted) throw error;
  }
}
