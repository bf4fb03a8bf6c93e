import type { Knex } from 'knex';
import type { Clock } from '../../config/clock';
import type { SlotRow } from '../../db/tables/catalogue';
import { AppError, requireFound } from '../../errors';
import { buildUpcomingSql, isUnpaid } from './bookingState';
import { applyCancellation } from './cancelBooking';
import { lockRows } from './locks';
import { getSlotState } from './seats';

/** Cancels slots with their upcoming bookings. Confirmed ones are refunded and notified; unpaid ones are dropped. */
export async function cancelSlots(
  trx: Knex.Transaction,
  clock: Clock,
  slotIds: string[],
): Promise<{ refundedCount: number; droppedCount: number }> {
  await lockRows(trx, { slotIds });
  const now = clock.now();
  const selectBookings = () =>
    trx('bookings')
      .whereIn('slot_id', slotIds)
      .whereNull('anonymized_at')
      .whereRaw(buildUpcomingSql('bookings'), { now });
  await lockRows(trx, { bookingIds: await selectBookings().pluck('id') });
  const bookings = await selectBookings();

  await trx('slots').whereIn('id', slotIds).whereNull('cancelled_at').update({ cancelled_at: now });
  for (const booking of bookings) await applyCancellation(trx, booking, { cancelledBy: 'provider', now });
  const droppedCount = bookings.filter(isUnpaid).length;
  return { refundedCount: bookings.length - droppedCount, droppedCount };
}

export async function setSlotCapacity(
  trx: Knex.Transaction,
  clock: Clock,
  { slotId, capacity }: { slotId: string; capacity: number },
): Promise<SlotRow> {
  await lockRows(trx, { slotIds: [slotId] });
  const { takenSeatCount } = await getSlotState(trx, slotId, clock.now());
  if (capacity < takenSeatCount)
    throw new AppError('capacity_below_booked', { fields: { capacity: 'too_small' } });
  const [slot] = await trx('slots').where({ id: slotId }).update({ capacity }).returning('*');
  return requireFound(slot);
}
