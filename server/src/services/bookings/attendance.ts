import type { Knex } from 'knex';
import type { Clock } from '../../config/clock';
import type { BookingRow } from '../../db/tables/bookings';
import { AppError, requireFound } from '../../errors';
import { lockBooking } from './locks';
import { getNameAfterClosing } from './patients';
import { updateBooking } from './updateBooking';
import { findVoucherBooking, type VoucherLookup } from './vouchers';

/** Redeems a voucher. This is the only way in which a booking becomes completed. */
export async function completeBooking(
  trx: Knex.Transaction,
  clock: Clock,
  lookup: VoucherLookup,
): Promise<BookingRow> {
  const { id } = requireFound(await findVoucherBooking(trx, lookup));
  const booking = await lockBooking(trx, { id });
  if (booking.status === 'completed') throw new AppError('voucher_used');
  if (booking.status !== 'confirmed')
    throw new AppError('invalid_state', { message: 'The booking was cancelled.' });
  return updateBooking(trx, booking, {
    status: 'completed',
    completed_at: clock.now(),
    no_show: false,
    patient_name: getNameAfterClosing(booking),
  });
}

/** Sets or clears the flag. The booking stays confirmed, and nothing is refunded. */
export async function setNoShow(
  trx: Knex.Transaction,
  clock: Clock,
  request: { providerId: string; bookingId: string; noShow: boolean },
): Promise<BookingRow> {
  const booking = await lockBooking(trx, { id: request.bookingId, provider_id: request.providerId });
  const hasStarted = booking.starts_at !== null && booking.starts_at <= clock.now();
  if (booking.status !== 'confirmed' || !hasStarted) {
    throw new AppError('invalid_state', {
      message: 'A no-show needs a confirmed booking whose slot has started.',
    });
  }
  return updateBooking(trx, booking, { no_show: request.noShow });
}
