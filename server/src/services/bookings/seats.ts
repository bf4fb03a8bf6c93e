import type { Knex } from 'knex';
import { defineStatement } from '../../db/statement';
import { requireFound } from '../../errors';
import { buildLiveHoldSql, buildOpenSlotSql, buildTakenSeatsSql } from './availability';

interface SlotState {
  is_open: boolean;
  capacity: number;
  taken_seat_count: number;
}

const selectSlotState = defineStatement<{ slotId: string; bookingId: string | null; now: Date }, SlotState>(
  'select_slot_state',
  `select ${buildOpenSlotSql('slots')} as is_open, capacity,
     ${buildTakenSeatsSql('slots')} - (
       select count(*) from bookings where id = :bookingId and ${buildLiveHoldSql('bookings')}
     ) as taken_seat_count
   from slots where id = :slotId`,
);

/** The slot must be locked. The hold of `exceptBookingId`, a booking of this slot, is not counted as taken. */
export async function getSlotState(
  trx: Knex.Transaction,
  slotId: string,
  now: Date,
  exceptBookingId: string | null = null,
) {
  const [row] = await selectSlotState(trx, { slotId, now, bookingId: exceptBookingId });
  const { is_open, capacity, taken_seat_count } = requireFound(row);
  return { isOpen: is_open, takenSeatCount: taken_seat_count, hasFreeSeat: taken_seat_count < capacity };
}

/** `slotId` is null for a walk-in booking, which takes no seat. */
export async function adjustBookedSeats(
  trx: Knex.Transaction,
  slotId: string | null,
  delta: 1 | -1,
): Promise<void> {
  if (slotId) await trx('slots').where({ id: slotId }).increment('booked', delta);
}
