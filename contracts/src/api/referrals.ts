import * as z from 'zod';
import { defineEndpoint, emptyResponse, wrapItem, wrapPage } from '../endpoint';
import { allowBlank, defineTextField, idField, idParams, pageQuery, timestampField } from '../fields';
import { MAX_NOTE_LENGTH, MAX_SUBMISSION_PAGES, REFERRAL_STATUSES } from '../rules/referrals';
import { patientTypeSchema } from './bookings';
import { offerSummarySchema } from './offers';

const referralFileSchema = z.object({
  id: idField,
  contentType: z.enum(['image/jpeg', 'image/png', 'application/pdf']),
  pageCount: z.int(),
  byteCount: z.int(),
  /** Counts from 1. It exceeds the referral's `submissionCount` until the file is submitted. */
  submissionNumber: z.int(),
});
export type ReferralFile = z.infer<typeof referralFileSchema>;

export const referralSummarySchema = z.object({
  id: idField,
  memberId: idField,
  patientType: patientTypeSchema,
  dependantId: idField.nullable(),
  /** Null for a former dependant. */
  patientName: z.string().nullable(),
  note: z.string().nullable(),
  status: z.enum(REFERRAL_STATUSES),
  analystNote: z.string().nullable(),
  /** Omits offers that are now hidden or inactive. */
  matchedOfferIds: z.array(idField),
  files: z.array(referralFileSchema),
  submissionCount: z.int(),
  createdAt: timestampField,
  /** This and the next two timestamps describe the latest submission. */
  submittedAt: timestampField.nullable(),
  claimedAt: timestampField.nullable(),
  answeredAt: timestampField.nullable(),
  closedAt: timestampField.nullable(),
});
export type ReferralSummary = z.infer<typeof referralSummarySchema>;

export const referralSchema = referralSummarySchema.extend({ matchedOffers: z.array(offerSummarySchema) });
export type Referral = z.infer<typeof referralSchema>;

export const noteField = allowBlank(defineTextField(MAX_NOTE_LENGTH));

const referralInput = z.object({ dependantId: idField.nullish(), note: noteField });
export type ReferralInput = z.infer<typeof referralInput>;

const submissionInput = z.object({
  /** The uploaded files to submit; any others are discarded. Defaults to all of them. */
  fileIds: z.array(idField).min(1).max(MAX_SUBMISSION_PAGES).optional(),
  /** Replaces the patient and note, which the member may have edited since the referral was created. */
  details: referralInput.optional(),
});
export type SubmissionInput = z.infer<typeof submissionInput>;

export const fileParams = idParams.extend({ fileId: idField });
export type FileLocator = z.infer<typeof fileParams>;

export const pageParams = fileParams.extend({
  pageNumber: z.coerce.number<string>().int().min(1).max(MAX_SUBMISSION_PAGES),
});

export const referralApi = {
  createReferral: defineEndpoint({
    method: 'post',
    path: '/referrals',
    summary: 'Create a draft referral',
    body: referralInput,
    response: wrapItem(referralSchema),
    creates: true,
  }),
  listReferrals: defineEndpoint({
    method: 'get',
    path: '/referrals',
    summary: 'List submitted referrals, newest first',
    query: pageQuery,
    response: wrapPage(referralSummarySchema),
  }),
  getReferral: defineEndpoint({
    method: 'get',
    path: '/referrals/:id',
    summary: 'Get a referral with its matched offers',
    params: idParams,
    response: wrapItem(referralSchema),
  }),
  uploadFile: defineEndpoint({
    method: 'post',
    path: '/referrals/:id/files',
    summary: 'Add a JPEG, PNG or PDF to a draft or unclear referral',
    params: idParams,
    bodyFormat: 'multipart',
    response: wrapItem(referralFileSchema),
    creates: true,
  }),
  deleteFile: defineEndpoint({
    method: 'delete',
    path: '/referrals/:id/files/:fileId',
    summary: 'Delete a file that has not been submitted',
    params: fileParams,
    response: emptyResponse,
  }),
  getFile: defineEndpoint({
    method: 'get',
    path: '/referrals/:id/files/:fileId',
    summary: 'Download a file',
    params: fileParams,
    response: 'file',
  }),
  getPage: defineEndpoint({
    method: 'get',
    path: '/referrals/:id/files/:fileId/pages/:pageNumber',
    summary: 'Get one page of a file as an image',
    params: pageParams,
    response: 'file',
  }),
  getThumbnail: defineEndpoint({
    method: 'get',
    path: '/referrals/:id/files/:fileId/pages/:pageNumber/thumbnail',
    summary: 'Get the thumbnail of a page',
    params: pageParams,
    response: 'file',
  }),
  submitReferral: defineEndpoint({
    method: 'post',
    path: '/referrals/:id/submit',
    summary: 'Submit the uploaded files to the analysts',
    params: idParams,
    body: submissionInput,
    response: wrapItem(referralSchema),
  }),
  closeReferral: defineEndpoint({
    method: 'post',
    path: '/referrals/:id/close',
    summary: 'Close an answered referral',
    params: idParams,
    response: wrapItem(referralSchema),
  }),
};
