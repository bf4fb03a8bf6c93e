import * as z from 'zod';
import { defineEndpoint, wrapItem, wrapPage } from '../endpoint';
import { defineTextField, emailField, idField, idParams, pageQuery, timestampField } from '../fields';
import { staffRoleSchema, staffUserSchema } from './session';

/** A role, with the organization that restricts it. An id that the role does not use is ignored. */
const staffAccessInput = z
  .object({ role: staffRoleSchema, employerId: idField.nullish(), providerId: idField.nullish() })
  .refine((input) => input.role !== 'employer' || input.employerId, {
    path: ['employerId'],
    error: 'required',
  })
  .refine((input) => input.role !== 'provider' || input.providerId, {
    path: ['providerId'],
    error: 'required',
  });
export type StaffAccessInput = z.infer<typeof staffAccessInput>;

export const staffInput = staffAccessInput.safeExtend({ email: emailField });
export type StaffInput = z.infer<typeof staffInput>;

const staffAccountSchema = staffUserSchema.extend({ active: z.boolean(), createdAt: timestampField });
export type StaffAccount = z.infer<typeof staffAccountSchema>;

const staffListQuery = pageQuery.extend({
  q: defineTextField(254).optional(),
  role: staffRoleSchema.optional(),
});
export type StaffListQuery = z.infer<typeof staffListQuery>;

export const teamApi = {
  listStaff: defineEndpoint({
    method: 'get',
    path: '/staff/team',
    summary: 'List staff accounts by e-mail. `q` matches the e-mail and the organization',
    query: staffListQuery,
    response: wrapPage(staffAccountSchema),
  }),
  addStaff: defineEndpoint({
    method: 'post',
    path: '/staff/team',
    summary: 'Create a staff account',
    body: staffInput,
    response: wrapItem(staffAccountSchema),
    creates: true,
  }),
  changeRole: defineEndpoint({
    method: 'put',
    path: '/staff/team/:id/role',
    summary: 'Change the role of a staff account, and revoke its sessions',
    params: idParams,
    body: staffAccessInput,
    response: wrapItem(staffAccountSchema),
  }),
  setActive: defineEndpoint({
    method: 'put',
    path: '/staff/team/:id/active',
    summary: 'Deactivate a staff account, which revokes its sessions, or reactivate it',
    params: idParams,
    body: z.object({ active: z.boolean() }),
    response: wrapItem(staffAccountSchema),
  }),
};
