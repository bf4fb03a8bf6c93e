import * as z from 'zod';
import { bookingStatusSchema } from '../api/bookings';
import { defineEndpoint, wrapItem, wrapPage } from '../endpoint';
import { allowBlank, dateField, defineTextField, idField, pageQuery, timestampField } from '../fields';

export const providerParams = z.object({ providerId: idField });
export const providerRecordParams = providerParams.extend({ id: idField });

const providerSettingsSchema = z.object({
  id: idField,
  name: z.string(),
  timeZone: z.string(),
  /** The current date in the provider's time zone. */
  today: z.iso.date(),
  joiningInstructions: z.string().nullable(),
});
export type ProviderSettings = z.infer<typeof providerSettingsSchema>;

/** It has no voucher code: a provider can complete a visit only with the code that the patient presents. */
const visitSchema = z.object({
  id: idField,
  patientName: z.string().nullable(),
  serviceName: z.string(),
  status: bookingStatusSchema,
  noShow: z.boolean(),
  startsAt: timestampField.nullable(),
  completedAt: timestampField.nullable(),
});
export type Visit = z.infer<typeof visitSchema>;

const visitTotalsSchema = z.object({ expectedCount: z.int(), completedCount: z.int(), noShowCount: z.int() });
export type VisitTotals = z.infer<typeof visitTotalsSchema>;

export const voucherInput = z.object({ voucherCode: defineTextField(40).min(1) });
export const joiningInstructionsInput = z.object({ joiningInstructions: allowBlank(defineTextField(2000)) });

export const receptionApi = {
  getProviderSettings: defineEndpoint({
    method: 'get',
    path: '/staff/providers/:providerId/settings',
    summary: "Get a provider's time zone and telemedicine instructions",
    params: providerParams,
    response: wrapItem(providerSettingsSchema),
  }),
  saveJoiningInstructions: defineEndpoint({
    method: 'put',
    path: '/staff/providers/:providerId/settings',
    summary: 'Set the instructions that paid telemedicine bookings show',
    params: providerParams,
    body: joiningInstructionsInput,
    response: wrapItem(providerSettingsSchema),
  }),
  listVisits: defineEndpoint({
    method: 'get',
    path: '/staff/providers/:providerId/visits',
    summary: "List a day's paid visits, with the walk-ins completed on it",
    params: providerParams,
    query: pageQuery.extend({ date: dateField }),
    response: wrapPage(visitSchema),
  }),
  getVisitTotals: defineEndpoint({
    method: 'get',
    path: '/staff/providers/:providerId/visit-totals',
    summary: "Count a day's visits by outcome",
    params: providerParams,
    query: z.object({ date: dateField }),
    response: wrapItem(visitTotalsSchema),
  }),
  findVoucher: defineEndpoint({
    method: 'post',
    path: '/staff/providers/:providerId/vouchers/lookup',
    summary: 'Find the visit of a voucher',
    params: providerParams,
    body: voucherInput,
    response: wrapItem(visitSchema),
  }),
  completeVisit: defineEndpoint({
    method: 'post',
    path: '/staff/providers/:providerId/vouchers/complete',
    summary: 'Redeem a voucher, which completes its booking',
    params: providerParams,
    body: voucherInput,
    response: wrapItem(visitSchema),
  }),
  setNoShow: defineEndpoint({
    method: 'put',
    path: '/staff/providers/:providerId/visits/:id/no-show',
    summary: 'Set or clear the no-show flag of a visit that has started',
    params: providerRecordParams,
    body: z.object({ noShow: z.boolean() }),
    response: wrapItem(visitSchema),
  }),
};
