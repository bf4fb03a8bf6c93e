import type { DatabaseContext } from '../../context';
import { requireFound } from '../../errors';
import type { StaffActor } from '../actors';
import { recordAudit } from '../audit/recordAudit';
import { cancelAndRefundBooking } from '../bookings/cancelBooking';
import { getBooking, listBookings } from '../bookings/readBookings';

export async function readMemberBookings(
  context: DatabaseContext,
  actor: StaffActor,
  memberId: string,
  query: Parameters<typeof listBookings>[2],
) {
  const { db, clock } = context;
  requireFound(await db('members').where({ id: memberId }).first('id'));
  const page = await listBookings(context, memberId, query);
  await recordAudit(db, clock, { actor, action: 'read', targetType: 'booking', memberId });
  return page;
}

export async function cancelMemberBooking(
  context: DatabaseContext,
  actor: StaffActor,
  { memberId, bookingId, reason }: { memberId: string; bookingId: string; reason: string },
) {
  const { db, clock } = context;
  await db.transaction(async (trx) => {
    requireFound(await trx('bookings').where({ id: bookingId, member_id: memberId }).first('id'));
    const { status } = await cancelAndRefundBooking(trx, clock, { bookingId, reason });
    await recordAudit(trx, clock, {
      actor,
      action: 'cancel',
      targetType: 'booking',
      targetId: bookingId,
      memberId,
      details: { status },
    });
  });
  return getBooking(context, memberId, bookingId);
}
