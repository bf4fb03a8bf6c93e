import type { Booking, Policy } from '@buriti/contracts/api/bookings';
import type { Refund } from '@buriti/contracts/api/payments';
import { getCancelDeadline } from '@buriti/contracts/rules/cancelWindow';
import { getTotalCents } from '../services/bookings/bookingState';
import type { BookingView } from '../services/bookings/bookingView';
import { formatUtcTime, serializePayment } from './payment';
import { serializeProvider } from './provider';
import { formatZonedTime } from './time';

function serializeRefund(row: NonNullable<BookingView['refunds']>[number]): Refund {
  return {
    id: row.id,
    paymentId: row.payment_id,
    amountCents: row.amount_cents,
    status: row.status,
    createdAt: formatUtcTime(row.created_at),
    completedAt: row.completed_at && formatUtcTime(row.completed_at),
  };
}

function serializePolicy(row: NonNullable<BookingView['policy']>): Policy {
  return {
    id: row.id,
    bookingId: row.booking_id,
    coverageCents: row.coverage_cents,
    surgeryTypeCode: row.surgery_type_code,
    status: row.status,
    issuedAt: formatUtcTime(row.issued_at),
  };
}

export function serializeBooking(view: BookingView): Booking {
  const timeZone = view.provider.time_zone;
  const startsAt = view.starts_at === null ? null : new Date(view.starts_at);
  const isPaid = view.status === 'confirmed' || view.status === 'completed';
  const holdExpiresAt = view.status === 'pending_payment' ? view.hold_expires_at : null;
  return {
    id: view.id,
    memberId: view.member_id,
    patientType: view.patient_type,
    dependantId: view.dependant_id,
    patientName: view.patient_name,
    offerId: view.offer_id,
    serviceName: view.service_name,
    category: view.category,
    prepNotes: view.prep_notes,
    provider: serializeProvider(view.provider),
    slotId: view.slot_id,
    startsAt: startsAt && formatZonedTime(startsAt, timeZone),
    cancelDeadline: startsAt && formatZonedTime(getCancelDeadline(startsAt), timeZone),
    status: view.status,
    failureReason: view.failure_reason,
    noShow: view.no_show,
    privatePriceCents: view.private_price_cents,
    priceCents: view.price_cents,
    insurance: view.insurance,
    insurancePremiumCents: view.insurance_premium_cents,
    totalCents: getTotalCents(view),
    holdExpiresAt: holdExpiresAt && formatUtcTime(holdExpiresAt),
    voucherCode: isPaid ? view.voucher_code : null,
    joiningInstructions:
      isPaid && view.category === 'telemedicine' ? view.provider.joining_instructions : null,
    payment: view.payment && serializePayment(view.payment, view.id),
    refunds: view.refunds?.map(serializeRefund) ?? [],
    policy: view.policy && serializePolicy(view.policy),
    createdAt: formatUtcTime(view.created_at),
    completedAt: view.completed_at && formatUtcTime(view.completed_at),
    cancelledAt: view.cancelled_at && formatUtcTime(view.cancelled_at),
    cancelledBy: view.cancelled_by,
  };
}
