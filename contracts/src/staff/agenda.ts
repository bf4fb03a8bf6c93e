import * as z from 'zod';
import { defineEndpoint, emptyResponse, wrapItem, wrapPage } from '../endpoint';
import { dateField, defineTextField, idField, pageQuery, timestampField } from '../fields';
import { periodQuery } from './period';
import { providerParams, providerRecordParams } from './reception';

/** How far ahead a weekly pattern has slots. */
export const PATTERN_HORIZON_DAYS = 60;

/** Capacity 0 stops sales of a slot without cancelling it. */
export const capacityField = z.int().min(0).max(999);
/** `HH:MM` in the provider's time zone. */
const timeField = z.iso.time({ precision: -1 });

export const slotInput = z.object({
  offerId: idField,
  date: dateField,
  time: timeField,
  capacity: capacityField.min(1),
});
export type SlotInput = z.infer<typeof slotInput>;

export const capacityInput = z.object({ capacity: capacityField });

const patternFields = z.object({
  offerId: idField,
  /** ISO numbering: 1 is Monday and 7 is Sunday. */
  weekdays: z.array(z.int().min(1).max(7)).min(1, 'required').max(7),
  startTime: timeField,
  /** Exclusive: no slot starts at or after it. */
  endTime: timeField,
  intervalMinutes: z.int().min(5).max(720),
  capacity: capacityField.min(1),
});
export const patternInput = patternFields.refine((pattern) => pattern.startTime < pattern.endTime, {
  path: ['endTime'],
  error: 'invalid_range',
});
export type PatternInput = z.infer<typeof patternInput>;

const patternSchema = patternFields.extend({ id: idField, offerName: z.string() });
export type SlotPattern = z.infer<typeof patternSchema>;

const agendaSlotSchema = z.object({
  id: idField,
  offerName: z.string(),
  startsAt: timestampField,
  capacity: z.int(),
  booked: z.int(),
  seatsLeft: z.int(),
});
export type AgendaSlot = z.infer<typeof agendaSlotSchema>;

const slotListQuery = pageQuery.extend({ date: dateField.optional(), offerId: idField.optional() });
export type SlotListQuery = z.infer<typeof slotListQuery>;

const offerOptionQuery = pageQuery.extend({ q: defineTextField(80).optional(), id: idField.optional() });
export type OfferOptionQuery = z.infer<typeof offerOptionQuery>;

const createdResponse = wrapItem(z.object({ id: idField }));
const cancellationResponse = wrapItem(z.object({ refundedCount: z.int(), droppedCount: z.int() }));

export const agendaApi = {
  listOfferOptions: defineEndpoint({
    method: 'get',
    path: '/staff/providers/:providerId/offers',
    summary: "List a provider's offers that are booked by slot",
    params: providerParams,
    query: offerOptionQuery,
    response: wrapPage(z.object({ id: idField, name: z.string(), code: z.string() })),
  }),
  listSlots: defineEndpoint({
    method: 'get',
    path: '/staff/providers/:providerId/slots',
    summary: 'List open slots, soonest first',
    params: providerParams,
    query: slotListQuery,
    response: wrapPage(agendaSlotSchema),
  }),
  createSlot: defineEndpoint({
    method: 'post',
    path: '/staff/providers/:providerId/slots',
    summary: 'Open one slot',
    params: providerParams,
    body: slotInput,
    response: emptyResponse,
    creates: true,
  }),
  setCapacity: defineEndpoint({
    method: 'put',
    path: '/staff/providers/:providerId/slots/:id',
    summary: 'Change the capacity of a slot',
    params: providerRecordParams,
    body: capacityInput,
    response: emptyResponse,
  }),
  cancelSlot: defineEndpoint({
    method: 'post',
    path: '/staff/providers/:providerId/slots/:id/cancel',
    summary: 'Cancel a slot, refunding and notifying those booked',
    params: providerRecordParams,
    response: cancellationResponse,
  }),
  listPatterns: defineEndpoint({
    method: 'get',
    path: '/staff/providers/:providerId/patterns',
    summary: 'List weekly patterns',
    params: providerParams,
    query: pageQuery,
    response: wrapPage(patternSchema),
  }),
  createPattern: defineEndpoint({
    method: 'post',
    path: '/staff/providers/:providerId/patterns',
    summary: 'Add a weekly pattern and open its slots',
    params: providerParams,
    body: patternInput,
    response: createdResponse,
    creates: true,
  }),
  deletePattern: defineEndpoint({
    method: 'delete',
    path: '/staff/providers/:providerId/patterns/:id',
    summary: 'Delete a weekly pattern and close its slots that have no booking or hold',
    params: providerRecordParams,
    response: emptyResponse,
  }),
  listClosedDays: defineEndpoint({
    method: 'get',
    path: '/staff/providers/:providerId/closed-days',
    summary: 'List closed days from today on',
    params: providerParams,
    query: pageQuery,
    response: wrapPage(z.object({ date: z.iso.date() })),
  }),
  previewClosure: defineEndpoint({
    method: 'get',
    path: '/staff/providers/:providerId/closure-preview',
    summary: 'Count the bookings that closing a period would refund',
    params: providerParams,
    query: periodQuery,
    response: wrapItem(z.object({ bookingCount: z.int() })),
  }),
  closeDays: defineEndpoint({
    method: 'post',
    path: '/staff/providers/:providerId/closed-days',
    summary: 'Close a period and cancel its open slots',
    params: providerParams,
    body: periodQuery,
    response: cancellationResponse,
  }),
  reopenDay: defineEndpoint({
    method: 'delete',
    path: '/staff/providers/:providerId/closed-days/:date',
    summary: 'Reopen a day with the slots of the weekly patterns',
    params: providerParams.extend({ date: dateField }),
    response: emptyResponse,
  }),
};
