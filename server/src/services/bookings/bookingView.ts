import type { BookingRow, PaymentRow, PolicyRow, RefundRow } from '../../db/tables/bookings';
import type { OfferRow, ProviderRow } from '../../db/tables/catalogue';
import { buildBookingStatusSql, buildExpiredHoldSql } from './bookingState';

/** A row after PostgreSQL's `to_json`, which turns timestamps into ISO 8601 strings. */
type JsonRow<Row> = {
  [Key in keyof Row]: Date extends Row[Key] ? Exclude<Row[Key], Date> | string : Row[Key];
};

const BOOKING_COLUMNS = [
  'id',
  'member_id',
  'patient_type',
  'dependant_id',
  'patient_name',
  'offer_id',
  'slot_id',
  'starts_at',
  'service_name',
  'no_show',
  'private_price_cents',
  'price_cents',
  'insurance',
  'insurance_premium_cents',
  'hold_expires_at',
  'voucher_code',
  'payment_id',
  'created_at',
  'completed_at',
  'cancelled_at',
  'cancelled_by',
] as const;

/** A member's booking with everything that its screens show. */
export interface BookingView
  extends
    JsonRow<Pick<BookingRow, (typeof BOOKING_COLUMNS)[number] | 'status' | 'failure_reason'>>,
    Pick<OfferRow, 'category' | 'prep_notes'> {
  member_id: string;
  provider: ProviderRow;
  payment: JsonRow<PaymentRow> | null;
  refunds: JsonRow<RefundRow>[] | null;
  policy: JsonRow<PolicyRow> | null;
}

/** Needs `bookings`, `offers` and `providers` in the FROM clause. */
export const BOOKING_COLUMNS_SQL = `${BOOKING_COLUMNS.map((column) => `bookings.${column}`).join(', ')},
  ${buildBookingStatusSql('bookings')} as status,
  case when ${buildExpiredHoldSql('bookings')} then 'hold_expired' else bookings.failure_reason end as failure_reason,
  offers.category, offers.prep_notes, providers as provider`;

/**
 * Builds a query for the BookingView of each row of `bookingsSql`. Each view is one JSON column, which
 * the driver parses faster than the same values as separate columns.
 */
export function buildBookingViewSql(bookingsSql: string, orderSql: string): string {
  return `select to_json(booking) as booking
    from (${bookingsSql}) bookings
    join offers on offers.id = bookings.offer_id
    join providers on providers.id = bookings.provider_id
    cross join lateral (
      select ${BOOKING_COLUMNS_SQL},
        (select payments from payments where booking_id = bookings.id
         order by id is not distinct from bookings.payment_id desc, created_at desc, closed_at desc
         limit 1) as payment,
        (select json_agg(refunds order by refunds.created_at)
         from payments join refunds on refunds.payment_id = payments.id
         where payments.booking_id = bookings.id and refunds.retried_at is null) as refunds,
        (select policies from insurance_policies policies
         where bookings.insurance and policies.booking_id = bookings.id) as policy
    ) booking
    order by ${orderSql}`;
}
