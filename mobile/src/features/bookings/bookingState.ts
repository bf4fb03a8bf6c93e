import type { Booking } from '@buriti/contracts/api/bookings';

export type DisplayStatus =
  Exclude<Booking['status'], 'payment_failed'> | NonNullable<Booking['failureReason']> | 'no_show';

export function isUnpaid({ status }: Booking): boolean {
  return status === 'pending_payment' || status === 'payment_failed';
}

export function isPaid({ status }: Booking): boolean {
  return status === 'confirmed' || status === 'completed';
}

/** 0 unless the booking holds a seat at `nowMs`. */
export function getHoldSecondsLeft({ status, holdExpiresAt }: Booking, nowMs: number): number {
  if (status !== 'pending_payment' || holdExpiresAt === null) return 0;
  return Math.max(0, Math.ceil((Date.parse(holdExpiresAt) - nowMs) / 1000));
}

/** A cached booking can outlive its hold, so the status also depends on `nowMs`. */
export function getDisplayStatus(booking: Booking, nowMs: number): DisplayStatus {
  if (booking.status === 'payment_failed') return booking.failureReason ?? 'declined';
  if (booking.status === 'pending_payment' && getHoldSecondsLeft(booking, nowMs) === 0) return 'hold_expired';
  return booking.status === 'confirmed' && booking.noShow ? 'no_show' : booking.status;
}
