import * as z from 'zod';
import { defineEndpoint, wrapItem, wrapPage } from '../endpoint';
import { cpfField, defineTextField, emailField, idField, nameField, pageQuery } from '../fields';

const employerSchema = z.object({
  id: idField,
  name: z.string(),
  /** Rows on the list, active or not. */
  listedCount: z.int(),
  activeCount: z.int(),
  /** Active rows whose person has activated an account. */
  activatedCount: z.int(),
});
export type Employer = z.infer<typeof employerSchema>;

/** Holds only what the employer supplied. Activation is reported in totals, never for one person. */
const eligibilitySchema = z.object({
  id: idField,
  cpf: z.string(),
  workEmail: z.string(),
  active: z.boolean(),
});
export type Eligibility = z.infer<typeof eligibilitySchema>;

export const ELIGIBILITY_STATUSES = ['active', 'inactive'] as const;

export const employerParams = z.object({ employerId: idField });
const searchQuery = pageQuery.extend({ q: defineTextField(254).optional() });
export type EmployerQuery = z.infer<typeof searchQuery>;
const eligibilitySearchInput = pageQuery.extend({
  text: defineTextField(254).optional(),
  status: z.enum(ELIGIBILITY_STATUSES).optional(),
});
export type EligibilitySearchInput = z.infer<typeof eligibilitySearchInput>;

export const employerInput = z.object({ name: nameField });
export const eligibilityInput = z.object({
  cpf: cpfField,
  workEmail: emailField,
  active: z.boolean().default(true),
});
export type EligibilityInput = z.infer<typeof eligibilityInput>;
const eligibilityChanges = z.object({ workEmail: emailField.optional(), active: z.boolean().optional() });
export type EligibilityChanges = z.infer<typeof eligibilityChanges>;

export const employerApi = {
  listEmployers: defineEndpoint({
    method: 'get',
    path: '/staff/employers',
    summary: 'List employers by name, with their totals',
    query: searchQuery,
    response: wrapPage(employerSchema),
  }),
  createEmployer: defineEndpoint({
    method: 'post',
    path: '/staff/employers',
    summary: 'Create an employer',
    body: employerInput,
    response: wrapItem(employerSchema),
    creates: true,
  }),
  getEmployer: defineEndpoint({
    method: 'get',
    path: '/staff/employers/:employerId',
    summary: 'Get an employer with its totals',
    params: employerParams,
    response: wrapItem(employerSchema),
  }),
  renameEmployer: defineEndpoint({
    method: 'put',
    path: '/staff/employers/:employerId',
    summary: 'Rename an employer',
    params: employerParams,
    body: employerInput,
    response: wrapItem(employerSchema),
  }),
  searchEligibility: defineEndpoint({
    method: 'post',
    path: '/staff/employers/:employerId/eligibility/search',
    summary: "Search an employer's list by CPF or work e-mail. A POST keeps the search text out of URLs",
    params: employerParams,
    body: eligibilitySearchInput,
    response: wrapPage(eligibilitySchema),
  }),
  addEligibility: defineEndpoint({
    method: 'post',
    path: '/staff/employers/:employerId/eligibility',
    summary: "Add a person to an employer's list",
    params: employerParams,
    body: eligibilityInput,
    response: wrapItem(eligibilitySchema),
    creates: true,
  }),
  updateEligibility: defineEndpoint({
    method: 'put',
    path: '/staff/employers/:employerId/eligibility/:id',
    summary: 'Change the work e-mail of a row, or deactivate or reactivate it',
    params: employerParams.extend({ id: idField }),
    body: eligibilityChanges,
    response: wrapItem(eligibilitySchema),
  }),
};
