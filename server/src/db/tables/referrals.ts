import type { PatientType } from '@buriti/contracts/api/bookings';
import type { ReferralFile } from '@buriti/contracts/api/referrals';
import type { ReferralStatus } from '@buriti/contracts/rules/referrals';

export interface ReferralRow {
  id: string;
  member_id: string;
  patient_type: PatientType;
  /** Null for the member's own referral, and for a former dependant. */
  dependant_id: string | null;
  note: string | null;
  status: ReferralStatus;
  submission_count: number;
  analyst_note: string | null;
  matched_offer_ids: string[];
  /** The id of the member or staff user who is reviewing, or who answered, the latest submission. */
  claimed_by: string | null;
  created_at: Date;
  submitted_at: Date | null;
  claimed_at: Date | null;
  answered_at: Date | null;
  closed_at: Date | null;
}

export interface ReferralFileRow {
  id: string;
  upload_order: number;
  referral_id: string;
  /** Unique to one upload attempt, so that a retry never overwrites a stored object. */
  storage_id: string;
  submission_number: number;
  content_type: ReferralFile['contentType'];
  page_count: number;
  byte_count: number;
  created_at: Date;
}

interface StorageDeletionRow {
  storage_id: string;
  page_count: number;
  due_at: Date;
  /** Once set, the upload can no longer cancel the deletion. */
  started: boolean;
}

declare module 'knex/types/tables' {
  interface Tables {
    referrals: ReferralRow;
    referral_files: ReferralFileRow;
    storage_deletions: StorageDeletionRow;
  }
}
