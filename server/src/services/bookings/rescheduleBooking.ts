import { isCancelWindowOpen } from '@buriti/contracts/rules/cancelWindow';
import type { DatabaseContext } from '../../context';
import { AppError } from '../../errors';
import { lockBooking } from './locks';
import { scheduleReminders } from './reminders';
import { adjustBookedSeats, getSlotState } from './seats';
import { notifyMember, updateBooking } from './updateBooking';

/** Swaps the seat of a confirmed booking atomically. Its payment, voucher and policy stay. */
export async function rescheduleBooking(
  { db, clock }: DatabaseContext,
  memberId: string,
  { bookingId, slotId }: { bookingId: string; slotId: string },
): Promise<void> {
  await db.transaction(async (trx) => {
    const booking = await lockBooking(trx, { id: bookingId, member_id: memberId }, slotId);
    const now = clock.now();
    if (booking.status !== 'confirmed') {
      throw new AppError('invalid_state', { message: 'Only a confirmed booking can be rescheduled.' });
    }
    // A repeated request succeeds even if the new slot is inside the cancel window.
    if (booking.slot_id === slotId) return;
    if (!isCancelWindowOpen(booking.starts_at, now)) throw new AppError('cancel_window_closed');

    const slot = await trx('slots').where({ id: slotId, offer_id: booking.offer_id }).first('starts_at');
    if (!slot) throw new AppError('not_found', { fields: { slotId: 'not_found' } });
    const offer = await trx('offers')
      .where({ id: booking.offer_id, visible: true, walk_in: false })
      .first('id');
    if (!offer) throw new AppError('offer_unavailable');
    const { isOpen, hasFreeSeat } = await getSlotState(trx, slotId, now);
    if (!isOpen) throw new AppError('slot_unavailable');
    if (!hasFreeSeat) throw new AppError('slot_full');

    await adjustBookedSeats(trx, booking.slot_id, -1);
    await adjustBookedSeats(trx, slotId, 1);
    const rescheduled = await updateBooking(trx, booking, { slot_id: slotId, starts_at: slot.starts_at });
    await scheduleReminders(trx, rescheduled, now);
    await notifyMember(trx, rescheduled, 'booking_rescheduled');
  });
}
