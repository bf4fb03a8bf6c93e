import * as z from 'zod';
import { defineEndpoint, wrapItem, wrapPage } from '../endpoint';
import { idField, idParams, pageQuery, timestampField } from '../fields';
import { categorySchema, providerSchema } from './offers';
import { paymentSchema, refundSchema } from './payments';

export const MAX_LIVE_HOLDS = 10;

export const bookingStatusSchema = z.enum([
  'pending_payment',
  'confirmed',
  'completed',
  'cancelled',
  'payment_failed',
]);
export type BookingStatus = z.infer<typeof bookingStatusSchema>;

export const patientTypeSchema = z.enum(['self', 'dependant']);
export type PatientType = z.infer<typeof patientTypeSchema>;

export const policySchema = z.object({
  id: idField,
  bookingId: idField,
  coverageCents: z.int(),
  surgeryTypeCode: z.string(),
  status: z.enum(['active', 'void']),
  issuedAt: timestampField,
});
export type Policy = z.infer<typeof policySchema>;

export const bookingSchema = z.object({
  id: idField,
  memberId: idField,
  patientType: patientTypeSchema,
  dependantId: idField.nullable(),
  /** Null for a former dependant, once the booking is no longer upcoming. */
  patientName: z.string().nullable(),
  offerId: idField,
  serviceName: z.string(),
  category: categorySchema,
  prepNotes: z.string(),
  provider: providerSchema,
  slotId: idField.nullable(),
  startsAt: timestampField.nullable(),
  /** Last moment to cancel or reschedule, with the provider's offset. Null for a walk-in booking. */
  cancelDeadline: timestampField.nullable(),
  status: bookingStatusSchema,
  failureReason: z.enum(['declined', 'hold_expired']).nullable(),
  noShow: z.boolean(),
  privatePriceCents: z.int(),
  priceCents: z.int(),
  insurance: z.boolean(),
  insurancePremiumCents: z.int(),
  totalCents: z.int(),
  holdExpiresAt: timestampField.nullable(),
  /** Formatted as XXXX-XXXX. Null unless the booking is confirmed or completed. */
  voucherCode: z.string().nullable(),
  /** Set on a paid telemedicine booking. */
  joiningInstructions: z.string().nullable(),
  /** The payment that the booking keeps or, while unpaid, the latest attempt. */
  payment: paymentSchema.nullable(),
  refunds: z.array(refundSchema),
  policy: policySchema.nullable(),
  createdAt: timestampField,
  completedAt: timestampField.nullable(),
  cancelledAt: timestampField.nullable(),
  cancelledBy: z.enum(['member', 'support', 'provider']).nullable(),
});
export type Booking = z.infer<typeof bookingSchema>;

const bookingInput = z.object({
  offerId: idField,
  slotId: idField.nullish(),
  dependantId: idField.nullish(),
  insurance: z.boolean().default(false),
});
export type BookingInput = z.infer<typeof bookingInput>;

const bookingScopeSchema = z.enum(['all', 'upcoming', 'past']);
export type BookingScope = z.infer<typeof bookingScopeSchema>;

export const bookingApi = {
  createBooking: defineEndpoint({
    method: 'post',
    path: '/bookings',
    summary: 'Create a booking and hold its seat',
    body: bookingInput,
    response: wrapItem(bookingSchema),
    creates: true,
  }),
  listBookings: defineEndpoint({
    method: 'get',
    path: '/bookings',
    summary: 'List bookings: upcoming ones soonest first, otherwise newest first',
    query: pageQuery.extend({ scope: bookingScopeSchema.default('all') }),
    response: wrapPage(bookingSchema),
  }),
  getBooking: defineEndpoint({
    method: 'get',
    path: '/bookings/:id',
    summary: 'Get a booking',
    params: idParams,
    response: wrapItem(bookingSchema),
  }),
  cancelBooking: defineEndpoint({
    method: 'post',
    path: '/bookings/:id/cancel',
    summary: 'Cancel a paid booking and refund it, or drop an unpaid one',
    params: idParams,
    response: wrapItem(bookingSchema),
  }),
  dropBooking: defineEndpoint({
    method: 'post',
    path: '/bookings/:id/drop',
    summary: 'Drop a booking only if it is still unpaid, and return it either way',
    params: idParams,
    response: wrapItem(bookingSchema),
  }),
  rescheduleBooking: defineEndpoint({
    method: 'post',
    path: '/bookings/:id/reschedule',
    summary: 'Move a confirmed booking to another slot of the same offer',
    params: idParams,
    body: z.object({ slotId: idField }),
    response: wrapItem(bookingSchema),
  }),
  getReceipt: defineEndpoint({
    method: 'get',
    path: '/bookings/:id/receipt',
    summary: 'Download the PDF receipt of a paid booking',
    params: idParams,
    response: 'file',
  }),
};
