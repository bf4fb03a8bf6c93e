import * as z from 'zod';
import { bookingApi, bookingSchema } from '../api/bookings';
import { memberRoleSchema, memberSchema } from '../api/member';
import { defineEndpoint, wrapItem, wrapPage } from '../endpoint';
import { allowBlank, defineTextField, emailField, idField, pageQuery, timestampField } from '../fields';
import { normalizeText } from '../rules/text';

/** Without three consecutive letters or digits, a search cannot use the trigram index. */
export function isSearchable(text: string): boolean {
  return /[a-z0-9]{3}/.test(normalizeText(text));
}

const memberSummarySchema = memberSchema
  .pick({ id: true, employerName: true, role: true, active: true, createdAt: true })
  .extend({
    /** Null until the member creates the profile. */
    name: z.string().nullable(),
    maskedCpf: z.string(),
  });
export type MemberSummary = z.infer<typeof memberSummarySchema>;

const memberRecordSchema = memberSummarySchema.omit({ maskedCpf: true }).extend({
  cpf: z.string(),
  workEmail: z.string(),
  personalEmail: z.string().nullable(),
  birthDate: z.iso.date().nullable(),
  phone: z.string().nullable(),
  city: z.string().nullable(),
  /** Set while the member waits for support. */
  waitingSince: timestampField.nullable(),
});
export type MemberRecord = z.infer<typeof memberRecordSchema>;

const memberSearchInput = pageQuery.extend({
  text: allowBlank(defineTextField(254).refine(isSearchable, 'too_short')),
  role: memberRoleSchema.optional(),
});
export type MemberSearchInput = z.infer<typeof memberSearchInput>;

export const signInEmailsInput = z
  .object({
    workEmail: emailField,
    personalEmail: allowBlank(emailField),
    endSessions: z.boolean().default(false),
  })
  .refine(({ workEmail, personalEmail }) => workEmail !== personalEmail, {
    path: ['personalEmail'],
    error: 'same_as_work_email',
  });
export type SignInEmailsInput = z.infer<typeof signInEmailsInput>;

export const cancellationInput = z.object({ reason: defineTextField(500).min(1) });

const memberParams = z.object({ memberId: idField });

export const staffMemberApi = {
  searchMembers: defineEndpoint({
    method: 'post',
    path: '/staff/members/search',
    summary: 'Search members by CPF, name or e-mail. A POST keeps the search text out of URLs',
    body: memberSearchInput,
    response: wrapPage(memberSummarySchema),
  }),
  getMember: defineEndpoint({
    method: 'get',
    path: '/staff/members/:memberId',
    summary: "Get a member's record",
    params: memberParams,
    response: wrapItem(memberRecordSchema),
  }),
  setSignInEmails: defineEndpoint({
    method: 'put',
    path: '/staff/members/:memberId/emails',
    summary: "Replace a member's work and personal sign-in addresses",
    params: memberParams,
    body: signInEmailsInput,
    response: wrapItem(memberRecordSchema),
  }),
  setRole: defineEndpoint({
    method: 'put',
    path: '/staff/members/:memberId/role',
    summary: "Grant or revoke a member's analyst role",
    params: memberParams,
    body: z.object({ role: memberRoleSchema }),
    response: wrapItem(memberRecordSchema),
  }),
  listBookings: defineEndpoint({
    method: 'get',
    path: '/staff/members/:memberId/bookings',
    summary: "List a member's bookings",
    params: memberParams,
    query: bookingApi.listBookings.query,
    response: wrapPage(bookingSchema),
  }),
  cancelBooking: defineEndpoint({
    method: 'post',
    path: '/staff/members/:memberId/bookings/:bookingId/cancel',
    summary: 'Cancel and refund a booking, also past the deadline. A completed visit is only refunded',
    params: memberParams.extend({ bookingId: idField }),
    body: cancellationInput,
    response: wrapItem(bookingSchema),
  }),
};
