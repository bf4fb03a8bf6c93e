import * as z from 'zod';
import { financingPartnerQuery, financingPartnerSchema } from '../api/financing';
import { CATEGORIES, categorySchema, MAX_SEARCH_LENGTH, providerSchema } from '../api/offers';
import { defineEndpoint, emptyResponse, wrapItem, wrapPage } from '../endpoint';
import {
  allowBlank,
  cityField,
  defineTextField,
  idField,
  idParams,
  nameField,
  pageQuery,
  phoneField,
} from '../fields';
import { MAX_PRICE_CENTS } from '../rules/money';
import { BRAZIL_TIME_ZONES } from '../rules/timeZones';

/** The operator's own code of a provider, offer or surgery type. */
export const catalogueCodeField = defineTextField(100).min(1);
const priceField = z.int().min(0).max(MAX_PRICE_CENTS);
const searchQuery = pageQuery.extend({ q: defineTextField(MAX_SEARCH_LENGTH).optional() });
export type CatalogueSearchQuery = z.infer<typeof searchQuery>;

export const providerInput = z.object({
  code: allowBlank(catalogueCodeField),
  name: defineTextField(200).min(1),
  address: defineTextField(300).min(1),
  neighbourhood: nameField,
  city: cityField,
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  phone: allowBlank(phoneField),
  /** Null selects the time zone of the state of `city`. */
  timeZone: allowBlank(z.string().pipe(z.enum(BRAZIL_TIME_ZONES))),
  registration: allowBlank(defineTextField(200)),
});
export type ProviderInput = z.infer<typeof providerInput>;

const staffProviderSchema = providerSchema.extend({ code: z.string().nullable() });
export type StaffProvider = z.infer<typeof staffProviderSchema>;

export const offerInput = z.object({
  code: catalogueCodeField,
  providerId: idField,
  category: categorySchema,
  name: defineTextField(400).min(1),
  specialty: allowBlank(nameField),
  description: defineTextField(4000).default(''),
  prepNotes: defineTextField(4000).default(''),
  privatePriceCents: priceField,
  memberPriceCents: priceField,
  financeable: z.boolean().default(false),
  surgeryTypeCode: allowBlank(catalogueCodeField),
  tussCode: allowBlank(defineTextField(20)),
  walkIn: z.boolean().default(false),
});
export type OfferInput = z.infer<typeof offerInput>;

/** Whether members see an offer, or else why they do not. */
const offerVisibilitySchema = z.enum(['visible', 'inactive', 'zero_price', 'above_private_price']);
export type OfferVisibility = z.infer<typeof offerVisibilitySchema>;

const staffOfferSchema = z.object({
  id: idField,
  code: z.string(),
  providerId: idField,
  providerName: z.string(),
  city: z.string(),
  category: categorySchema,
  name: z.string(),
  specialty: z.string().nullable(),
  description: z.string(),
  prepNotes: z.string(),
  privatePriceCents: z.int(),
  memberPriceCents: z.int(),
  financeable: z.boolean(),
  surgeryTypeCode: z.string().nullable(),
  tussCode: z.string().nullable(),
  walkIn: z.boolean(),
  visibility: offerVisibilitySchema,
});
export type StaffOffer = z.infer<typeof staffOfferSchema>;

/** `hidden` selects the active offers whose prices hide them. */
export const offerStatusSchema = z.enum(['visible', 'hidden', 'inactive']);
const offerListQuery = searchQuery.extend({
  category: categorySchema.optional(),
  providerId: idField.optional(),
  status: offerStatusSchema.optional(),
});
export type OfferListQuery = z.infer<typeof offerListQuery>;

export const premiumField = priceField.min(1);
export const surgeryTypeInput = z.object({
  code: catalogueCodeField,
  name: defineTextField(400).min(1),
  premiumCents: premiumField.nullable(),
});
const surgeryTypeSchema = z.object({ code: z.string(), name: z.string(), premiumCents: z.int().nullable() });
export type SurgeryType = z.infer<typeof surgeryTypeSchema>;
const surgeryTypeParams = z.object({ code: catalogueCodeField });

export const premiumFilterSchema = z.enum(['set', 'missing']);
const surgeryTypeQuery = searchQuery.extend({ premium: premiumFilterSchema.optional() });
export type SurgeryTypeQuery = z.infer<typeof surgeryTypeQuery>;

export const partnerInput = z.object({
  name: nameField,
  summary: defineTextField(500).min(1),
  url: defineTextField(2000)
    .min(1)
    .pipe(z.url({ protocol: /^https$/, hostname: z.regexes.domain, normalize: true, error: 'invalid_url' })),
  categories: z.array(categorySchema).min(1, 'required').max(CATEGORIES.length),
});
export type PartnerInput = z.infer<typeof partnerInput>;

export const providerApi = {
  listProviders: defineEndpoint({
    method: 'get',
    path: '/staff/providers',
    summary: 'List providers by name. `q` matches the name, code and city',
    query: searchQuery,
    response: wrapPage(staffProviderSchema),
  }),
  createProvider: defineEndpoint({
    method: 'post',
    path: '/staff/providers',
    summary: 'Create a provider',
    body: providerInput,
    response: wrapItem(staffProviderSchema),
    creates: true,
  }),
  updateProvider: defineEndpoint({
    method: 'put',
    path: '/staff/providers/:id',
    summary: 'Update a provider',
    params: idParams,
    body: providerInput,
    response: wrapItem(staffProviderSchema),
  }),
};

export const staffOfferApi = {
  listOffers: defineEndpoint({
    method: 'get',
    path: '/staff/catalogue/offers',
    summary: 'List offers by code, hidden and inactive ones included. `q` matches the name and code',
    query: offerListQuery,
    response: wrapPage(staffOfferSchema),
  }),
  createOffer: defineEndpoint({
    method: 'post',
    path: '/staff/catalogue/offers',
    summary: 'Create an offer',
    body: offerInput,
    response: wrapItem(staffOfferSchema),
    creates: true,
  }),
  updateOffer: defineEndpoint({
    method: 'put',
    path: '/staff/catalogue/offers/:id',
    summary: 'Update an offer. Its provider cannot change',
    params: idParams,
    body: offerInput.omit({ providerId: true }),
    response: wrapItem(staffOfferSchema),
  }),
  setOfferActive: defineEndpoint({
    method: 'put',
    path: '/staff/catalogue/offers/:id/active',
    summary: 'Deactivate or reactivate an offer. Its paid bookings stay valid',
    params: idParams,
    body: z.object({ active: z.boolean() }),
    response: wrapItem(staffOfferSchema),
  }),
};

export const surgeryTypeApi = {
  listSurgeryTypes: defineEndpoint({
    method: 'get',
    path: '/staff/surgery-types',
    summary: 'List the covered surgery types by name',
    query: surgeryTypeQuery,
    response: wrapPage(surgeryTypeSchema),
  }),
  createSurgeryType: defineEndpoint({
    method: 'post',
    path: '/staff/surgery-types',
    summary: 'Add a surgery type to the covered list',
    body: surgeryTypeInput,
    response: wrapItem(surgeryTypeSchema),
    creates: true,
  }),
  updateSurgeryType: defineEndpoint({
    method: 'put',
    path: '/staff/surgery-types/:code',
    summary: 'Update the name and premium of a surgery type',
    params: surgeryTypeParams,
    body: surgeryTypeInput.omit({ code: true }),
    response: wrapItem(surgeryTypeSchema),
  }),
  deleteSurgeryType: defineEndpoint({
    method: 'delete',
    path: '/staff/surgery-types/:code',
    summary: 'Remove a surgery type from the covered list. Issued policies stay active',
    params: surgeryTypeParams,
    response: emptyResponse,
  }),
};

export const staffPartnerApi = {
  listPartners: defineEndpoint({
    method: 'get',
    path: '/staff/financing-partners',
    summary: 'List the financing partners by name',
    query: financingPartnerQuery,
    response: wrapPage(financingPartnerSchema),
  }),
  createPartner: defineEndpoint({
    method: 'post',
    path: '/staff/financing-partners',
    summary: 'Create a financing partner',
    body: partnerInput,
    response: wrapItem(financingPartnerSchema),
    creates: true,
  }),
  updatePartner: defineEndpoint({
    method: 'put',
    path: '/staff/financing-partners/:id',
    summary: 'Update a financing partner',
    params: idParams,
    body: partnerInput,
    response: wrapItem(financingPartnerSchema),
  }),
  deletePartner: defineEndpoint({
    method: 'delete',
    path: '/staff/financing-partners/:id',
    summary: 'Delete a financing partner',
    params: idParams,
    response: emptyResponse,
  }),
};
