import type { MemberRole } from '@buriti/contracts/api/member';
import type { Language } from '@buriti/contracts/fields';

export interface EmployerRow {
  id: string;
  name: string;
  created_at: Date;
}

export interface EligibilityRow {
  id: string;
  employer_id: string;
  cpf: string;
  work_email: string;
  active: boolean;
  activated_at: Date | null;
}

export interface MemberRow {
  id: string;
  employer_id: string;
  cpf: string;
  /** Copied from the eligibility row at activation. Later edits to the employer's list do not change it. */
  work_email: string;
  personal_email: string | null;
  /** name, birth_date, phone and city are all null until the profile is created. */
  name: string | null;
  birth_date: string | null;
  phone: string | null;
  city: string | null;
  role: MemberRole;
  language: Language;
  reminders_enabled: boolean;
  disclaimer_ack_at: Date | null;
  created_at: Date;
}

export interface DependantRow {
  id: string;
  member_id: string;
  name: string;
  birth_date: string;
  relationship: string;
  cpf: string | null;
  created_at: Date;
}

export interface MemberSessionRow {
  id: string;
  token_hash: Buffer;
  member_id: string;
  device_name: string | null;
  created_at: Date;
  expires_at: Date;
}

interface OneTimeCodeRow {
  subject_hash: Buffer;
  code_hash: Buffer;
  attempt_count: number;
  expires_at: Date;
}

interface RateCounterRow {
  key_hash: Buffer;
  hit_count: number;
  expires_at: Date;
}

interface IdempotencyKeyRow {
  key_hash: Buffer;
  request_hash: Buffer;
  resource_id: string;
  expires_at: Date;
}

declare module 'knex/types/tables' {
  interface Tables {
    employers: EmployerRow;
    eligibility: EligibilityRow;
    members: MemberRow;
    dependants: DependantRow;
    member_sessions: MemberSessionRow;
    one_time_codes: OneTimeCodeRow;
    rate_counters: RateCounterRow;
    idempotency_keys: IdempotencyKeyRow;
  }
}
