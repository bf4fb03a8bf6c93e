export const AUDIT_ACTIONS = [
  'read',
  'create',
  'update',
  'delete',
  'import',
  'export',
  'claim',
  'release',
  'reply',
  'cancel',
  'retry',
  'complete',
  'mark_no_show',
  'change_role',
  'change_email',
] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];

export const AUDIT_TARGETS = [
  'member',
  'referral',
  'referral_file',
  'support_thread',
  'booking',
  'payment',
  'refund',
  'policy',
  'employer',
  'eligibility',
  'provider',
  'offer',
  'slot',
  'agenda',
  'surgery_type',
  'financing_partner',
  'search_term',
  'staff',
] as const;
export type AuditTarget = (typeof AUDIT_TARGETS)[number];

export type AuditDetailName =
  | 'role'
  | 'active'
  | 'status'
  | 'privatePriceCents'
  | 'memberPriceCents'
  | 'premiumCents'
  | 'offerCount'
  | 'rowCount'
  | 'addedCount'
  | 'changedCount'
  | 'unchangedCount'
  | 'refusedCount'
  | 'deactivatedCount'
  | 'emailChanged'
  | 'workEmailChanged'
  | 'personalEmailChanged'
  | 'endSessions';
