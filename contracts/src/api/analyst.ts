import * as z from 'zod';
import { defineEndpoint, wrapItem, wrapPage } from '../endpoint';
import { idField, idParams, pageQuery, timestampField } from '../fields';
import { MAX_MATCHED_OFFERS } from '../rules/referrals';
import { fileParams, noteField, pageParams, referralSchema, referralSummarySchema } from './referrals';

/** Relative to the caller. `expired` is another analyst's claim that can be taken over. */
const claimStateSchema = z.enum(['unclaimed', 'own', 'other', 'expired', 'finished']);
export type ClaimState = z.infer<typeof claimStateSchema>;

export const queueScopeSchema = z.enum(['pending', 'answered']);
export type QueueScope = z.infer<typeof queueScopeSchema>;

/** `patientName` is abbreviated, as in "Lia S.", and `files` holds the latest submission only. */
const queueEntrySchema = referralSummarySchema
  .pick({ id: true, patientName: true, status: true, files: true, submissionCount: true, submittedAt: true })
  .extend({ city: z.string(), claimState: claimStateSchema });
export type QueueEntry = z.infer<typeof queueEntrySchema>;

const queueFiguresSchema = z.object({
  waitingCount: z.int(),
  inReviewCount: z.int(),
  /** Among the referrals that have no answer yet. */
  oldestSubmittedAt: timestampField.nullable(),
  answeredTodayCount: z.int(),
});
export type QueueFigures = z.infer<typeof queueFiguresSchema>;

const reviewSchema = referralSchema.extend({
  city: z.string(),
  patientAge: z.int().nullable(),
  claimState: claimStateSchema,
});
export type Review = z.infer<typeof reviewSchema>;

export const ANSWER_STATUSES = ['options_ready', 'unclear', 'closed'] as const;

export const answerInput = z
  .object({
    status: z.enum(ANSWER_STATUSES),
    /** Ignored unless `status` is `options_ready`. */
    offerIds: z.array(idField).max(MAX_MATCHED_OFFERS).default([]),
    note: noteField,
  })
  .refine(({ status, offerIds }) => status !== 'options_ready' || offerIds.length > 0, {
    path: ['offerIds'],
    error: 'required',
  })
  .refine(({ status, note }) => status === 'options_ready' || note !== null, {
    path: ['note'],
    error: 'required',
  });
export type AnswerInput = z.infer<typeof answerInput>;
export type AnswerValues = z.input<typeof answerInput>;

/** The app and the console make the same calls, each under its own `prefix` and with its own credentials. */
export function defineReviewEndpoints(prefix: '/analyst' | '/staff') {
  return {
    listQueue: defineEndpoint({
      method: 'get',
      path: `${prefix}/referrals`,
      summary: 'List pending referrals oldest first, or answered ones newest first',
      query: pageQuery.extend({ scope: queueScopeSchema.default('pending') }),
      response: wrapPage(queueEntrySchema),
    }),
    getQueueFigures: defineEndpoint({
      method: 'get',
      path: `${prefix}/referral-figures`,
      summary: 'Get the size and longest wait of the referral queue',
      response: wrapItem(queueFiguresSchema),
    }),
    claimNextReferral: defineEndpoint({
      method: 'post',
      path: `${prefix}/referrals/claim-next`,
      summary: 'Claim the oldest referral available to the caller; null if there is none',
      response: wrapItem(reviewSchema.nullable()),
    }),
    getReview: defineEndpoint({
      method: 'get',
      path: `${prefix}/referrals/:id`,
      summary: 'Get a referral for review',
      params: idParams,
      response: wrapItem(reviewSchema),
    }),
    claimReferral: defineEndpoint({
      method: 'post',
      path: `${prefix}/referrals/:id/claim`,
      summary: 'Claim a referral, or take over an expired claim',
      params: idParams,
      response: wrapItem(reviewSchema),
    }),
    releaseReferral: defineEndpoint({
      method: 'post',
      path: `${prefix}/referrals/:id/release`,
      summary: 'Return a claimed referral to the queue',
      params: idParams,
      response: wrapItem(reviewSchema),
    }),
    answerReferral: defineEndpoint({
      method: 'post',
      path: `${prefix}/referrals/:id/answer`,
      summary: 'Set the offers, note and status of a claimed referral',
      params: idParams,
      body: answerInput,
      response: wrapItem(reviewSchema),
    }),
    closeReferral: defineEndpoint({
      method: 'post',
      path: `${prefix}/referrals/:id/close`,
      summary: 'Close an answered referral',
      params: idParams,
      response: wrapItem(reviewSchema),
    }),
    getFile: defineEndpoint({
      method: 'get',
      path: `${prefix}/referrals/:id/files/:fileId`,
      summary: 'Download a submitted file',
      params: fileParams,
      response: 'file',
    }),
    getPage: defineEndpoint({
      method: 'get',
      path: `${prefix}/referrals/:id/files/:fileId/pages/:pageNumber`,
      summary: 'Get one page of a submitted file as an image',
      params: pageParams,
      response: 'file',
    }),
    getThumbnail: defineEndpoint({
      method: 'get',
      path: `${prefix}/referrals/:id/files/:fileId/pages/:pageNumber/thumbnail`,
      summary: 'Get the thumbnail of a submitted page',
      params: pageParams,
      response: 'file',
    }),
  };
}

export const analystApi = defineReviewEndpoints('/analyst');
