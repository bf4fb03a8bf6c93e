import type { Knex } from 'knex';
import type { BookingRow } from '../../db/tables/bookings';
import type { NoticeKind } from '../../templates/noticeMail';
import { publishEvent } from '../events/publishEvent';
import { enqueueNotice } from '../notices';

export async function publishBookingChange(trx: Knex.Transaction, booking: BookingRow): Promise<void> {
  if (booking.member_id) await publishEvent(trx, `member:${booking.member_id}`, 'bookings');
  // Staff are notified of a booking only once it has been paid.
  if (!booking.voucher_code) return;
  await publishEvent(trx, `provider:${booking.provider_id}`, 'bookings');
  if (booking.member_id) await publishEvent(trx, 'support', 'bookings', booking.member_id);
}

export async function notifyMember(
  trx: Knex.Transaction,
  booking: BookingRow,
  kind: NoticeKind,
): Promise<void> {
  if (booking.member_id) await enqueueNotice(trx, { memberId: booking.member_id, kind });
}

/** Applies `changes` to a locked booking and publishes the change. */
export async function updateBooking(
  trx: Knex.Transaction,
  booking: BookingRow,
  changes: Partial<BookingRow>,
): Promise<BookingRow> {
  await trx('bookings').where({ id: booking.id }).update(changes);
  const updated = { ...booking, ...changes };
  await publishBookingChange(trx, updated);
  return updated;
}
