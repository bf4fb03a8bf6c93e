import type { BookingRow } from '../../db/tables/bookings';
import { buildLiveHoldSql } from './availability';

/** A visit counts as upcoming for this long after its start, since patients and providers run late. */
const VISIT_GRACE_HOURS = 6;

export function buildExpiredHoldSql(booking: string): string {
  return `(${booking}.status = 'pending_payment' and not ${buildLiveHoldSql(booking)})`;
}

/** The status at `:now`. An expired hold reads payment_failed before any job has stored that. */
export function buildBookingStatusSql(booking: string): string {
  return `(case when ${buildExpiredHoldSql(booking)} then 'payment_failed' else ${booking}.status end)`;
}

/** Whether the booking can still be used or paid at `:now`. */
export function buildUpcomingSql(booking: string): string {
  const startsAt = `coalesce(${booking}.starts_at, 'infinity')`;
  return `(case
    when ${booking}.status in ('completed', 'cancelled') or ${booking}.no_show then false
    when ${booking}.status = 'confirmed' then ${startsAt} + interval '${VISIT_GRACE_HOURS} hours' > :now
    else ${startsAt} > :now
  end)`;
}

export function isUnpaid({ status }: Pick<BookingRow, 'status'>): boolean {
  return status === 'pending_payment' || status === 'payment_failed';
}

export function getTotalCents(booking: Pick<BookingRow, 'price_cents' | 'insurance_premium_cents'>): number {
  return booking.price_cents + booking.insurance_premium_cents;
}
