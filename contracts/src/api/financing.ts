import * as z from 'zod';
import { defineEndpoint, wrapPage } from '../endpoint';
import { idField, pageQuery } from '../fields';
import { categorySchema } from './offers';

export const financingPartnerSchema = z.object({
  id: idField,
  name: z.string(),
  summary: z.string(),
  url: z.string(),
  categories: z.array(categorySchema),
});
export type FinancingPartner = z.infer<typeof financingPartnerSchema>;

export const financingPartnerQuery = pageQuery.extend({ category: categorySchema.optional() });
export type FinancingPartnerQuery = z.infer<typeof financingPartnerQuery>;

export const financingApi = {
  listPartners: defineEndpoint({
    method: 'get',
    path: '/financing-partners',
    summary: 'List the financing partners, by name',
    query: financingPartnerQuery,
    response: wrapPage(financingPartnerSchema),
  }),
};
