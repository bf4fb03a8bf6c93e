import * as z from 'zod';
import { defineEndpoint, wrapItem } from '../endpoint';
import { timestampField } from '../fields';
import { sessionSchema } from './account';
import { bookingSchema } from './bookings';
import { dependantSchema } from './dependants';
import { memberSchema } from './member';
import { paymentSchema } from './payments';
import { supportMessageSchema } from './support';

const dataExportSchema = z.object({
  exportedAt: timestampField,
  member: memberSchema,
  /** The member's row in the employer's list. */
  eligibility: z.object({
    workEmail: z.string(),
    active: z.boolean(),
    activatedAt: timestampField.nullable(),
  }),
  sessions: z.array(sessionSchema),
  dependants: z.array(dependantSchema),
  bookings: z.array(bookingSchema.extend({ cancelReason: z.string().nullable() })),
  payments: z.array(paymentSchema),
  supportMessages: z.array(supportMessageSchema),
  /** When staff read or changed the member's records. It does not identify the staff. */
  auditEntries: z.array(z.object({ action: z.string(), targetType: z.string(), createdAt: timestampField })),
});
export type DataExport = z.infer<typeof dataExportSchema>;

export const dataExportApi = {
  exportData: defineEndpoint({
    method: 'get',
    path: '/me/export',
    summary: 'Export every record held about the member',
    response: wrapItem(dataExportSchema),
  }),
};
