import * as z from 'zod';
import { defineEndpoint, wrapItem, wrapPage } from '../endpoint';
import { cityField, defineTextField, idField, idParams, pageQuery, timestampField } from '../fields';

export const CATEGORIES = [
  'consultation',
  'lab',
  'imaging',
  'procedure',
  'surgery',
  'telemedicine',
  'wellness',
] as const;
export const categorySchema = z.enum(CATEGORIES);
export type Category = z.infer<typeof categorySchema>;

export const MAX_SEARCH_LENGTH = 200;

const providerSummarySchema = z.object({
  id: idField,
  name: z.string(),
  address: z.string(),
  neighbourhood: z.string(),
  city: z.string(),
  lat: z.number(),
  lng: z.number(),
});

export const providerSchema = providerSummarySchema.extend({
  phone: z.string().nullable(),
  timeZone: z.string(),
  /** Professional registration line, such as the CRM of the responsible physician. */
  registration: z.string().nullable(),
});
export type Provider = z.infer<typeof providerSchema>;

export const offerSummarySchema = z.object({
  id: idField,
  providerId: idField,
  category: categorySchema,
  name: z.string(),
  specialty: z.string().nullable(),
  privatePriceCents: z.int(),
  memberPriceCents: z.int(),
  discountPercent: z.int(),
  prepNotes: z.string(),
  financeable: z.boolean(),
  surgeryTypeCode: z.string().nullable(),
  insuranceEligible: z.boolean(),
  insurancePremiumCents: z.int().nullable(),
  /** Booked without a slot. */
  walkIn: z.boolean(),
  active: z.boolean(),
  nextSlotAt: timestampField.nullable(),
  provider: providerSummarySchema,
});
export type OfferSummary = z.infer<typeof offerSummarySchema>;

const offerSchema = offerSummarySchema.extend({ description: z.string(), provider: providerSchema });
export type Offer = z.infer<typeof offerSchema>;

const slotSchema = z.object({ id: idField, startsAt: timestampField, seatsLeft: z.int() });
export type Slot = z.infer<typeof slotSchema>;

export const offerSearchQuery = pageQuery
  .extend({
    q: defineTextField(MAX_SEARCH_LENGTH).optional(),
    category: categorySchema.optional(),
    city: cityField.optional(),
    sort: z.enum(['price', 'distance']).default('price'),
    lat: z.coerce.number<number>().min(-90).max(90).optional(),
    lng: z.coerce.number<number>().min(-180).max(180).optional(),
  })
  .refine((query) => query.sort === 'price' || query.lat !== undefined, { path: ['lat'], error: 'required' })
  .refine((query) => query.sort === 'price' || query.lng !== undefined, { path: ['lng'], error: 'required' });
export type OfferSearchQuery = z.infer<typeof offerSearchQuery>;

const suggestionSchema = z.object({ text: z.string(), category: categorySchema });
export type Suggestion = z.infer<typeof suggestionSchema>;

export const offerApi = {
  searchOffers: defineEndpoint({
    method: 'get',
    path: '/offers',
    summary: 'Search offers, 20 a page',
    query: offerSearchQuery,
    response: wrapPage(offerSummarySchema),
  }),
  listSuggestions: defineEndpoint({
    method: 'get',
    path: '/search-suggestions',
    summary: 'Suggest service names for partly typed text',
    query: z.object({ q: defineTextField(MAX_SEARCH_LENGTH).min(1), city: cityField.optional() }),
    response: wrapPage(suggestionSchema),
  }),
  getOffer: defineEndpoint({
    method: 'get',
    path: '/offers/:id',
    summary: 'Get an offer',
    params: idParams,
    response: wrapItem(offerSchema),
  }),
  listSlots: defineEndpoint({
    method: 'get',
    path: '/offers/:id/slots',
    summary: 'List the future slots of an offer, full ones included',
    params: idParams,
    query: pageQuery,
    response: wrapPage(slotSchema),
  }),
};
