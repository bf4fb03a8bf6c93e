import * as z from 'zod';
import { defineEndpoint, emptyResponse, wrapItem } from '../endpoint';
import { codeField, emailField, idField, languageField } from '../fields';

export const STAFF_ROLES = ['admin', 'employer', 'provider', 'analyst', 'support', 'finance'] as const;
export const staffRoleSchema = z.enum(STAFF_ROLES);
export type StaffRole = z.infer<typeof staffRoleSchema>;

/** Marks a request that no user action caused, so that it does not extend the idle timeout. */
export const BACKGROUND_REQUEST_HEADER = 'X-Background-Request';

export const staffUserSchema = z.object({
  id: idField,
  email: z.string(),
  role: staffRoleSchema,
  employerId: idField.nullable(),
  providerId: idField.nullable(),
  /** Name of the employer or provider that the user is restricted to. */
  organizationName: z.string().nullable(),
});
export type StaffUser = z.infer<typeof staffUserSchema>;

export const staffSessionApi = {
  requestCode: defineEndpoint({
    method: 'post',
    path: '/staff/sign-in/check',
    summary: 'E-mail a one-time code. The response is the same for an unknown address',
    body: z.object({ email: emailField, language: languageField.default('pt-BR') }),
    response: emptyResponse,
  }),
  verifyCode: defineEndpoint({
    method: 'post',
    path: '/staff/sign-in/verify',
    summary: 'Exchange the one-time code for a session cookie',
    body: z.object({ email: emailField, code: codeField }),
    response: wrapItem(staffUserSchema),
  }),
  getCurrentUser: defineEndpoint({
    method: 'get',
    path: '/staff/me',
    summary: 'Get the signed-in staff user',
    response: wrapItem(staffUserSchema),
  }),
  signOut: defineEndpoint({
    method: 'post',
    path: '/staff/sign-out',
    summary: 'Revoke the session cookie',
    response: emptyResponse,
  }),
  streamEvents: defineEndpoint({
    method: 'get',
    path: '/staff/events',
    summary: "Stream changes to the records of the user's role",
    response: 'eventStream',
  }),
};
