import type { analystApi } from '@buriti/contracts/api/analyst';
import type { Context } from '../context';
import { mapPage } from '../db/pagination';
import type { Analyst } from '../services/referrals/analyst';
import * as answers from '../services/referrals/answer';
import * as claims from '../services/referrals/claim';
import { closeReferralAsAnalyst } from '../services/referrals/closeReferral';
import { loadMatchedOffers } from '../services/referrals/matchedOffers';
import * as queue from '../services/referrals/queue';
import { readFileAsAnalyst } from '../services/referrals/readFile';
import type { ReferralRecord } from '../services/referrals/records';
import { serializeQueueEntry, serializeReview } from '../transformers/referral';
import type { Controller } from './controller';

/** Serves both the app's /analyst/ calls and the console's /staff/ calls. */
type AnalystController<Name extends keyof typeof analystApi> = Controller<(typeof analystApi)[Name], Analyst>;

async function buildResponse(context: Context, analyst: Analyst, record: ReferralRecord) {
  const now = context.clock.now();
  const claimState = claims.getClaimState(record, analyst, now);
  return { data: serializeReview(await loadMatchedOffers(context, record), claimState, now) };
}

export const listQueue: AnalystController<'listQueue'> = async ({ context, actor, query }) =>
  mapPage(await queue.listQueue(context, query), (record) =>
    serializeQueueEntry(record, claims.getClaimState(record, actor, context.clock.now())),
  );

export const getQueueFigures: AnalystController<'getQueueFigures'> = async ({ context }) => ({
  data: await queue.getQueueFigures(context),
});

export const getReview: AnalystController<'getReview'> = async ({ context, actor, params }) =>
  buildResponse(context, actor, await queue.getReview(context, actor, params.id));

export const claimReferral: AnalystController<'claimReferral'> = async ({ context, actor, params }) =>
  buildResponse(context, actor, await claims.claimReferral(context, actor, params.id));

export const claimNextReferral: AnalystController<'claimNextReferral'> = async ({ context, actor }) => {
  const record = await claims.claimNextReferral(context, actor);
  return record ? buildResponse(context, actor, record) : { data: null };
};

export const releaseReferral: AnalystController<'releaseReferral'> = async ({ context, actor, params }) =>
  buildResponse(context, actor, await claims.releaseReferral(context, actor, params.id));

export const answerReferral: AnalystController<'answerReferral'> = async ({ context, actor, params, body }) =>
  buildResponse(context, actor, await answers.answerReferral(context, actor, params.id, body));

export const closeReferral: AnalystController<'closeReferral'> = async ({ context, actor, params }) =>
  buildResponse(context, actor, await closeReferralAsAnalyst(context, actor, params.id));

export const getFile: AnalystController<'getFile'> = ({ context, actor, params }) =>
  readFileAsAnalyst(context, actor, params);

export const getPage: AnalystController<'getPage'> = ({ context, actor, params }) =>
  readFileAsAnalyst(context, actor, { ...params, variant: 'page' });

export const getThumbnail: AnalystController<'getThumbnail'> = ({ context, actor, params }) =>
  readFileAsAnalyst(context, actor, { ...params, variant: 'thumbnail' });
