import type { Knex } from 'knex';
import type { BookingRow } from '../../db/tables/bookings';
import type { NoticeKind } from '../../templates/noticeMail';
import { publishEvent } from '../events/publishEvent';
import { enqueueNotice } from '../notices';

export async function publishBookingChange(trx: Knex.Transaction, booking: BookingRow): Promise<void> {
  if (booking.member_id) await publishEvent(trx, `member:${booking.member_id}`, 'bookings');
  // A provider sees a booking only once it has been paid.
  if (booking.voucher_code) await publishEvent(trx, `provider:${booking.provider_id}`, 'bookings');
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
