import type { BookingStatus } from '@buriti/contracts/api/bookings';
import type { PaymentStatus, RefundStatus } from '@buriti/contracts/api/payments';
import type { Tone } from './StatusBadge';

export const BOOKING_STATUS_TONES: Record<BookingStatus, Tone> = {
  pending_payment: 'warning',
  confirmed: 'success',
  completed: 'info',
  cancelled: 'neutral',
  payment_failed: 'danger',
};

export const PAYMENT_STATUS_TONES: Record<PaymentStatus, Tone> = {
  pending: 'warning',
  approved: 'success',
  declined: 'danger',
  refunded: 'neutral',
};

export const REFUND_STATUS_TONES: Record<RefundStatus, Tone> = {
  pending: 'warning',
  done: 'success',
  failed: 'danger',
};
