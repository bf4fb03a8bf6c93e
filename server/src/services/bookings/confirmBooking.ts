import { INSURANCE_COVERAGE_CENTS } from '@buriti/contracts/rules/money';
import type { Knex } from 'knex';
import type { BookingRow } from '../../db/tables/bookings';
import { closePayments } from '../payments/closePayments';
import { isUnpaid } from './bookingState';
import { scheduleReminders } from './reminders';
import { adjustBookedSeats, getSlotState } from './seats';
import { notifyMember, updateBooking } from './updateBooking';
import { generateVoucherCode } from './vouchers';

/** An approval confirms only a booking that is unpaid, not dropped, in the future and has a seat. */
export async function canConfirmBooking(
  trx: Knex.Transaction,
  booking: BookingRow,
  now: Date,
): Promise<boolean> {
  if (!isUnpaid(booking)) return false;
  if (booking.slot_id === null) return true;
  // A live hold is not trusted alone: a process whose clock is ahead may have given its seat away.
  const slot = await getSlotState(trx, booking.slot_id, now, booking.id);
  return slot.isOpen && slot.hasFreeSeat;
}

/** Books the seat of a locked booking, and issues its voucher and policy. */
export async function confirmBooking(
  trx: Knex.Transaction,
  booking: BookingRow,
  paymentId: string,
  now: Date,
): Promise<void> {
  await adjustBookedSeats(trx, booking.slot_id, 1);
  const confirmed = await updateBooking(trx, booking, {
    status: 'confirmed',
    failure_reason: null,
    hold_expires_at: null,
    voucher_code: await generateVoucherCode(trx),
    payment_id: paymentId,
    confirmed_at: now,
  });
  if (booking.insurance && booking.surgery_type_code !== null) {
    await trx('insurance_policies').insert({
      booking_id: booking.id,
      coverage_cents: INSURANCE_COVERAGE_CENTS,
      surgery_type_code: booking.surgery_type_code,
      status: 'active',
      issued_at: now,
    });
  }
  await closePayments(trx, [booking.id], now);
  await scheduleReminders(trx, confirmed, now);
  await notifyMember(trx, confirmed, 'booking_confirmed');
}
