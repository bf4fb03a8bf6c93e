import * as z from 'zod';
import { defineEndpoint, emptyResponse, wrapItem, wrapPage } from '../endpoint';
import { codeField, emailField, idField, idParams, pageQuery, timestampField } from '../fields';
import { memberSchema } from './member';

export const personalEmailInput = z.object({ email: emailField });
export const emailVerificationInput = personalEmailInput.extend({ code: codeField });
export type EmailVerificationInput = z.infer<typeof emailVerificationInput>;

const sessionSchema = z.object({
  id: idField,
  deviceName: z.string().nullable(),
  /** Whether this is the session that made the request. */
  current: z.boolean(),
  createdAt: timestampField,
});
export type MemberSession = z.infer<typeof sessionSchema>;

const signInAlertSchema = z.object({
  id: idField,
  deviceName: z.string().nullable(),
  signedInAt: timestampField,
});
export type SignInAlert = z.infer<typeof signInAlertSchema>;

const savingsSchema = z.object({
  bookingCount: z.int(),
  privatePriceCents: z.int(),
  memberPriceCents: z.int(),
  savedCents: z.int(),
});
export type Savings = z.infer<typeof savingsSchema>;

const deletionPreviewSchema = z.object({
  /** Paid bookings that the deletion cancels, and the total that it refunds. */
  refundedBookingCount: z.int(),
  refundCents: z.int(),
  /** Paid bookings past the cancel deadline, which stay usable by their code. */
  keptVouchers: z.array(z.object({ voucherCode: z.string(), startsAt: timestampField })),
  dependantCount: z.int(),
  referralCount: z.int(),
  messageCount: z.int(),
});
export type DeletionPreview = z.infer<typeof deletionPreviewSchema>;

export const accountApi = {
  requestEmailCode: defineEndpoint({
    method: 'post',
    path: '/me/personal-email/check',
    summary: 'E-mail a one-time code to a personal address',
    body: personalEmailInput,
    response: wrapItem(z.object({ expiresAt: timestampField })),
  }),
  verifyEmailCode: defineEndpoint({
    method: 'post',
    path: '/me/personal-email/verify',
    summary: 'Verify the code and make the address the only recipient of codes and notices',
    body: emailVerificationInput,
    response: wrapItem(memberSchema),
  }),
  listSessions: defineEndpoint({
    method: 'get',
    path: '/me/sessions',
    summary: "List the member's sessions, newest first",
    query: pageQuery,
    response: wrapPage(sessionSchema),
  }),
  endSession: defineEndpoint({
    method: 'delete',
    path: '/me/sessions/:id',
    summary: 'Revoke a session',
    params: idParams,
    response: emptyResponse,
  }),
  getSignInAlert: defineEndpoint({
    method: 'get',
    path: '/me/sign-in-alerts/next',
    summary: 'Get the oldest sign-in that this session has not acknowledged, or null',
    response: wrapItem(signInAlertSchema.nullable()),
  }),
  dismissSignInAlert: defineEndpoint({
    method: 'delete',
    path: '/me/sign-in-alerts/:id',
    summary: 'Acknowledge a sign-in alert',
    params: idParams,
    response: emptyResponse,
  }),
  getSavings: defineEndpoint({
    method: 'get',
    path: '/me/savings',
    summary: "Total the family's paid, unrefunded bookings against private prices",
    response: wrapItem(savingsSchema),
  }),
  exportData: defineEndpoint({
    method: 'get',
    path: '/me/export',
    summary: 'Download everything held about the member as JSON, referral files included',
    response: 'file',
  }),
  previewDeletion: defineEndpoint({
    method: 'get',
    path: '/me/deletion-preview',
    summary: 'Get what deleting the account now would do',
    response: wrapItem(deletionPreviewSchema),
  }),
  deleteAccount: defineEndpoint({
    method: 'delete',
    path: '/me',
    summary: 'Delete the account',
    response: emptyResponse,
  }),
};
