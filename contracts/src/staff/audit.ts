import * as z from 'zod';
import { defineEndpoint, wrapPage } from '../endpoint';
import { defineTextField, idField, pageQuery, timestampField } from '../fields';
import { AUDIT_ACTIONS, AUDIT_TARGETS } from './auditTerms';
import { periodQuery } from './period';

const auditEntrySchema = z.object({
  id: z.int(),
  actorType: z.enum(['staff', 'member', 'command_line']),
  actorId: idField.nullable(),
  /** Set for staff only. A member is named by id alone. */
  actorEmail: z.string().nullable(),
  action: z.enum(AUDIT_ACTIONS),
  targetType: z.enum(AUDIT_TARGETS),
  targetId: z.string().nullable(),
  /** The current name of a target that is not personal data of a member. */
  targetName: z.string().nullable(),
  memberId: idField.nullable(),
  details: z.record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()])),
  createdAt: timestampField,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const AUDIT_FILTERS = {
  /** Part of the e-mail address of a staff actor. */
  actor: defineTextField(254).optional(),
  action: auditEntrySchema.shape.action.optional(),
  targetType: auditEntrySchema.shape.targetType.optional(),
  memberId: idField.optional(),
};

const auditQuery = periodQuery.safeExtend({ ...pageQuery.shape, ...AUDIT_FILTERS });
export type AuditQuery = z.infer<typeof auditQuery>;

export const auditApi = {
  listEntries: defineEndpoint({
    method: 'get',
    path: '/staff/audit',
    summary: 'List the audit log of a period, newest first',
    query: auditQuery,
    response: wrapPage(auditEntrySchema),
  }),
};
