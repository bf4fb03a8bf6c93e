import type { referralApi } from '@buriti/contracts/api/referrals';
import type { Context } from '../context';
import { mapPage } from '../db/pagination';
import { InvalidInputError } from '../errors';
import { addFile } from '../services/referrals/addFile';
import { closeOwnReferral } from '../services/referrals/closeReferral';
import * as creation from '../services/referrals/createReferral';
import * as fileDeletion from '../services/referrals/deleteFile';
import { loadMatchedOffers } from '../services/referrals/matchedOffers';
import { readMemberFile } from '../services/referrals/readFile';
import * as referrals from '../services/referrals/readReferrals';
import type { ReferralRecord } from '../services/referrals/records';
import * as submission from '../services/referrals/submitReferral';
import { serializeReferral, serializeReferralSummary } from '../transformers/referral';
import type { MemberController } from './controller';

type Api = typeof referralApi;

async function buildResponse(context: Context, record: ReferralRecord) {
  return { data: serializeReferral(await loadMatchedOffers(context, record)) };
}

export const createReferral: MemberController<Api['createReferral']> = async ({
  context,
  actor,
  body,
  idempotency,
}) => buildResponse(context, await creation.createReferral(context, actor.id, body, idempotency));

export const listReferrals: MemberController<Api['listReferrals']> = async ({ context, actor, query }) =>
  mapPage(await referrals.listReferrals(context, actor.id, query.cursor), serializeReferralSummary);

export const getReferral: MemberController<Api['getReferral']> = async ({ context, actor, params }) =>
  buildResponse(context, await referrals.getReferral(context, actor.id, params.id));

export const submitReferral: MemberController<Api['submitReferral']> = async ({
  context,
  actor,
  params,
  body,
}) => buildResponse(context, await submission.submitReferral(context, actor.id, params.id, body));

export const closeReferral: MemberController<Api['closeReferral']> = async ({ context, actor, params }) =>
  buildResponse(context, await closeOwnReferral(context, actor.id, params.id));

export const uploadFile: MemberController<Api['uploadFile']> = async ({
  context,
  actor,
  params,
  request,
  idempotency,
}) => {
  if (!request.file) throw new InvalidInputError({ file: 'required' });
  const upload = { memberId: actor.id, referralId: params.id, content: request.file.buffer, idempotency };
  return { data: await addFile(context, upload) };
};

export const deleteFile: MemberController<Api['deleteFile']> = async ({ context, actor, params }) => {
  await fileDeletion.deleteFile(context, actor.id, params);
  return { data: {} };
};

export const getFile: MemberController<Api['getFile']> = ({ context, actor, params }) =>
  readMemberFile(context, actor.id, params);

export const getPage: MemberController<Api['getPage']> = ({ context, actor, params }) =>
  readMemberFile(context, actor.id, { ...params, variant: 'page' });

export const getThumbnail: MemberController<Api['getThumbnail']> = ({ context, actor, params }) =>
  readMemberFile(context, actor.id, { ...params, variant: 'thumbnail' });
