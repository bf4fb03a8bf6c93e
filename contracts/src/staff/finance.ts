import * as z from 'zod';
import { policySchema } from '../api/bookings';
import { paymentStatusSchema, refundSchema } from '../api/payments';
import { defineEndpoint, emptyResponse, wrapItem, wrapPage } from '../endpoint';
import { idField, idParams, languageField, pageQuery, timestampField } from '../fields';
import { periodQuery } from './period';

export const MAX_EXPORT_ROWS = 50_000;
export const STUCK_REFUND_HOURS = 24;

const reportSchemas = {
  payments: z.object({
    id: idField,
    createdAt: timestampField,
    payerName: z.string().nullable(),
    payerCpf: z.string().nullable(),
    providerRef: z.string().nullable(),
    requestedAmountCents: z.int(),
    requestedInstalments: z.int(),
    amountCents: z.int(),
    instalments: z.int(),
    status: paymentStatusSchema,
    /** The gateway confirmed another amount or instalment count than the one requested. */
    flagged: z.boolean(),
  }),
  refunds: refundSchema.extend({
    payerName: z.string().nullable(),
    providerRef: z.string().nullable(),
    retried: z.boolean(),
    /** Stuck: failed and not retried, or pending for more than STUCK_REFUND_HOURS. */
    flagged: z.boolean(),
  }),
  policies: policySchema.extend({ surgeryTypeName: z.string(), premiumCents: z.int() }),
  providers: z.object({
    id: idField,
    name: z.string(),
    city: z.string(),
    visitCount: z.int(),
    totalCents: z.int(),
    /** The part of `totalCents` that was refunded after the visit. */
    refundedCents: z.int(),
  }),
  'tax-records': z.object({
    id: idField,
    paidOn: z.iso.date(),
    payerName: z.string(),
    payerCpf: z.string(),
    providerRef: z.string().nullable(),
    amountCents: z.int(),
    refundedOn: z.iso.date().nullable(),
  }),
};

export type ReportName = keyof typeof reportSchemas;
export type ReportRow<Name extends ReportName> = z.infer<(typeof reportSchemas)[Name]>;
export const REPORT_NAMES = Object.keys(reportSchemas) as ReportName[];

/** `scope=flagged` lists the flagged payments or refunds of every period, so that none ages out of view. */
const reportFilter = periodQuery.safeExtend({ scope: z.enum(['period', 'flagged']).default('period') });
export type ReportFilter = z.infer<typeof reportFilter>;

const summarySchema = z.object({
  receivedCents: z.int(),
  refundedCents: z.int(),
  stuckRefundCount: z.int(),
  differingPaymentCount: z.int(),
});
export type FinanceSummary = z.infer<typeof summarySchema>;

function defineReportEndpoint<S extends z.ZodType>(name: ReportName, rowSchema: S, summary: string) {
  return defineEndpoint({
    method: 'get',
    path: `/staff/finance/${name}`,
    summary,
    query: reportFilter.safeExtend(pageQuery.shape),
    response: wrapPage(rowSchema),
  });
}

export const financeApi = {
  getSummary: defineEndpoint({
    method: 'get',
    path: '/staff/finance/summary',
    summary: 'Get the totals of a period, and the number of flagged payments and refunds',
    query: periodQuery,
    response: wrapItem(summarySchema),
  }),
  listPayments: defineReportEndpoint('payments', reportSchemas.payments, 'List payments, newest first'),
  listRefunds: defineReportEndpoint('refunds', reportSchemas.refunds, 'List refunds, newest first'),
  listPolicies: defineReportEndpoint(
    'policies',
    reportSchemas.policies,
    'List insurance policies, newest first',
  ),
  listProviderTotals: defineReportEndpoint(
    'providers',
    reportSchemas.providers,
    'List completed visits by provider',
  ),
  listTaxRecords: defineReportEndpoint(
    'tax-records',
    reportSchemas['tax-records'],
    'List the payment records kept from deleted accounts',
  ),
  retryRefund: defineEndpoint({
    method: 'post',
    path: '/staff/finance/refunds/:id/retry',
    summary: 'Retry a failed refund under a new id',
    params: idParams,
    response: emptyResponse,
  }),
  exportReport: defineEndpoint({
    method: 'get',
    path: '/staff/finance/exports/:report',
    summary: 'Download a report as an XLSX workbook',
    params: z.object({ report: z.enum(REPORT_NAMES) }),
    query: reportFilter.safeExtend({ language: languageField.default('pt-BR') }),
    response: 'file',
  }),
};
