import type { Booking, BookingStatus, PatientType, Policy } from '@buriti/contracts/api/bookings';
import type { PaymentStatus, RefundStatus } from '@buriti/contracts/api/payments';

export interface BookingRow {
  id: string;
  /** Null after the account is deleted. */
  member_id: string | null;
  patient_type: PatientType;
  dependant_id: string | null;
  patient_name: string | null;
  offer_id: string;
  provider_id: string;
  slot_id: string | null;
  starts_at: Date | null;
  service_name: string;
  status: BookingStatus;
  failure_reason: Booking['failureReason'];
  no_show: boolean;
  private_price_cents: number;
  price_cents: number;
  insurance: boolean;
  insurance_premium_cents: number;
  surgery_type_code: string | null;
  hold_expires_at: Date | null;
  voucher_code: string | null;
  /** The one payment that the booking keeps. */
  payment_id: string | null;
  created_at: Date;
  confirmed_at: Date | null;
  completed_at: Date | null;
  cancelled_at: Date | null;
  cancelled_by: Booking['cancelledBy'];
  /** Why support cancelled the booking, or refunded it after the visit. */
  cancel_reason: string | null;
  /** When the booking of a deleted account was separated from its payments. */
  anonymized_at: Date | null;
}

export interface PaymentRow {
  id: string;
  /** Null for a checkout that was still unpaid when its booking was anonymized. */
  booking_id: string | null;
  provider_ref: string | null;
  /** What the server asked the gateway to charge. */
  requested_amount_cents: number;
  requested_instalments: number;
  /** What the gateway confirmed; equal to the request until then. */
  amount_cents: number;
  instalments: number;
  status: PaymentStatus;
  decline_reason: string | null;
  /** The checkout ended unpaid. Its status is declined, and lists omit it. */
  abandoned: boolean;
  /** Copied from the member when the account is deleted. */
  payer_name: string | null;
  payer_cpf: string | null;
  created_at: Date;
  /** The expiry that was sent to the gateway. */
  expires_at: Date;
  /** When the booking stopped waiting for this payment. */
  closed_at: Date | null;
  approved_at: Date | null;
  updated_at: Date;
}

export interface RefundRow {
  id: string;
  payment_id: string;
  amount_cents: number;
  status: RefundStatus;
  created_at: Date;
  completed_at: Date | null;
  /** When finance replaced this failed refund with a new one. */
  retried_at: Date | null;
}

export interface PolicyRow {
  id: string;
  booking_id: string;
  coverage_cents: number;
  surgery_type_code: string;
  status: Policy['status'];
  issued_at: Date;
}

/** What remains of a deleted account's payment. */
interface TaxRecordRow {
  id: string;
  payer_name: string;
  payer_cpf: string;
  amount_cents: number;
  paid_on: string;
  provider_ref: string | null;
  refunded_on: string | null;
}

declare module 'knex/types/tables' {
  interface Tables {
    bookings: BookingRow;
    payments: PaymentRow;
    refunds: RefundRow;
    insurance_policies: PolicyRow;
    tax_records: TaxRecordRow;
  }
}
