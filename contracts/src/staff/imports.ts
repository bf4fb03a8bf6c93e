import * as z from 'zod';
import { defineEndpoint, wrapItem } from '../endpoint';
import { languageField } from '../fields';
import { employerParams } from './employers';
import { ROW_CAUSE_CODES } from './importCauses';
import { IMPORT_COLUMNS, IMPORT_KINDS } from './importColumns';

export const MAX_REPORTED_REFUSALS = 100;

const columnSchema = z.enum(
  Object.values(IMPORT_COLUMNS).flatMap(({ required, optional }) => [...required, ...optional]),
);

const refusalSchema = z.object({
  /** Line of the CSV file or row of the sheet, counted from 1. */
  line: z.int(),
  column: columnSchema.nullable(),
  cause: z.enum(ROW_CAUSE_CODES),
  /** The parameter of the cause, usually the text of the cell. */
  value: z.string().nullable(),
});
export type Refusal = z.infer<typeof refusalSchema>;

const sampleValueSchema = z.union([z.string(), z.number(), z.boolean(), z.null()]);
export type SampleValue = z.infer<typeof sampleValueSchema>;

const sampleSchema = z.object({
  line: z.int(),
  outcome: z.enum(['added', 'changed']),
  /** Identifies the record, such as a CPF or an offer code. */
  label: z.string(),
  /** Only the columns that differ. Money is in cents. */
  changes: z.array(z.object({ column: columnSchema, before: sampleValueSchema, after: sampleValueSchema })),
});
export type ImportSample = z.infer<typeof sampleSchema>;

const noticeSchema = z.object({
  code: z.enum(['duplicate_rows', 'skipped_lines', 'added_providers', 'changed_providers', 'hidden_offers']),
  count: z.int(),
});
export type ImportNotice = z.infer<typeof noticeSchema>;

/** The active people on an employer's list that the file does not mention. */
const missingPeopleSchema = z.object({
  count: z.int(),
  sampleEmails: z.array(z.string()),
  /** Refused rows that match nobody. Any of them may be a missing person, so they block deactivation. */
  unidentifiedRowCount: z.int(),
  isDeactivated: z.boolean(),
});
export type MissingPeople = z.infer<typeof missingPeopleSchema>;

const reportSchema = z.object({
  addedCount: z.int(),
  changedCount: z.int(),
  unchangedCount: z.int(),
  refusedCount: z.int(),
  refusals: z.array(refusalSchema),
  samples: z.array(sampleSchema),
  notices: z.array(noticeSchema),
  ignoredColumns: z.array(z.string()),
  missingPeople: missingPeopleSchema.nullable(),
});
export type ImportReport = z.infer<typeof reportSchema>;

const kindSchema = z.enum(IMPORT_KINDS);
const adminKindParams = z.object({ kind: kindSchema.exclude(['eligibility']) });

/** `language` applies to files in the response and to the message of import_unreadable. */
const languageQuery = z.object({ language: languageField.default('en') });
export const missingCountField = z.coerce.number<number>().int().min(0);
const applyEligibilityQuery = languageQuery.extend({
  /** Deactivates the people missing from the file. It must equal `missingPeople.count` of the preview. */
  deactivateMissing: missingCountField.optional(),
});

export const importApi = {
  downloadTemplate: defineEndpoint({
    method: 'get',
    path: '/staff/import-templates/:kind',
    summary: 'Download an XLSX template with instructions',
    params: z.object({ kind: kindSchema }),
    query: languageQuery,
    response: 'file',
  }),
  previewImport: defineEndpoint({
    method: 'post',
    path: '/staff/imports/:kind/preview',
    summary: 'Report what a catalogue, slots or insurance file would change',
    params: adminKindParams,
    query: languageQuery,
    bodyFormat: 'multipart',
    response: wrapItem(reportSchema),
  }),
  applyImport: defineEndpoint({
    method: 'post',
    path: '/staff/imports/:kind',
    summary: 'Apply the good rows of a catalogue, slots or insurance file',
    params: adminKindParams,
    query: languageQuery,
    bodyFormat: 'multipart',
    response: wrapItem(reportSchema),
  }),
  downloadRefusals: defineEndpoint({
    method: 'post',
    path: '/staff/imports/:kind/refusals',
    summary: 'List every refused row of a catalogue, slots or insurance file, as CSV',
    params: adminKindParams,
    query: languageQuery,
    bodyFormat: 'multipart',
    response: 'file',
  }),
  previewEligibility: defineEndpoint({
    method: 'post',
    path: '/staff/employers/:employerId/import/preview',
    summary: 'Report what an eligibility file would change',
    params: employerParams,
    query: languageQuery,
    bodyFormat: 'multipart',
    response: wrapItem(reportSchema),
  }),
  applyEligibility: defineEndpoint({
    method: 'post',
    path: '/staff/employers/:employerId/import',
    summary: 'Apply the good rows of an eligibility file',
    params: employerParams,
    query: applyEligibilityQuery,
    bodyFormat: 'multipart',
    response: wrapItem(reportSchema),
  }),
  downloadEligibilityRefusals: defineEndpoint({
    method: 'post',
    path: '/staff/employers/:employerId/import/refusals',
    summary: 'List every refused row of an eligibility file, as CSV',
    params: employerParams,
    query: languageQuery,
    bodyFormat: 'multipart',
    response: 'file',
  }),
};
