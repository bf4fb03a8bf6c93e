import * as z from 'zod';
import { defineEndpoint, wrapPage } from '../endpoint';
import { defineTextField, idField, pageQuery } from '../fields';

const organizationOptionSchema = z.object({ id: idField, name: z.string(), detail: z.string().nullable() });
export type OrganizationOption = z.infer<typeof organizationOptionSchema>;

const organizationQuery = pageQuery.extend({ q: defineTextField(200).optional(), id: idField.optional() });
export type OrganizationQuery = z.infer<typeof organizationQuery>;

export const organizationApi = {
  listProviderOptions: defineEndpoint({
    method: 'get',
    path: '/staff/provider-options',
    summary: 'Find providers by name or id, for a picker',
    query: organizationQuery,
    response: wrapPage(organizationOptionSchema),
  }),
  listEmployerOptions: defineEndpoint({
    method: 'get',
    path: '/staff/employer-options',
    summary: 'Find employers by name or id, for a picker',
    query: organizationQuery,
    response: wrapPage(organizationOptionSchema),
  }),
};
