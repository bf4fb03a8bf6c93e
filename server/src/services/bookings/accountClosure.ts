import type { Knex } from 'knex';
import type { Clock } from '../../config/clock';
import type { DatabaseContext } from '../../context';
import { requireFound } from '../../errors';
import { anonymizeClosedBookings } from './anonymizeBookings';
import { isUnpaid } from './bookingState';
import type { BookingView } from './bookingView';
import { applyCancellation, canMemberCancel } from './cancelBooking';
import { lockMemberBookings } from './locks';
import { buildRetainedName } from './patients';
import { listBookings } from './readBookings';

type ClosurePreview = Record<'refunded' | 'kept' | 'dropped', BookingView[]>;

function predictOutcome({ status, starts_at }: BookingView, now: Date): keyof ClosurePreview {
  if (isUnpaid({ status })) return 'dropped';
  return canMemberCancel({ status, starts_at: starts_at ? new Date(starts_at) : null }, now)
    ? 'refunded'
    : 'kept';
}

/** Groups the member's upcoming bookings by what `closeMemberBookings` would do to them now. */
export async function previewBookingClosure(
  context: DatabaseContext,
  memberId: string,
): Promise<ClosurePreview> {
  const preview: ClosurePreview = { refunded: [], kept: [], dropped: [] };
  let cursor: string | undefined;
  do {
    const page = await listBookings(context, memberId, { scope: 'upcoming', cursor });
    for (const booking of page.data) preview[predictOutcome(booking, context.clock.now())].push(booking);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return preview;
}

/**
 * Cancels what the member could cancel, and detaches every booking from the member and their dependants.
 * The remaining vouchers stay valid. Call it before deleting those rows.
 */
export async function closeMemberBookings(
  trx: Knex.Transaction,
  clock: Clock,
  memberId: string,
): Promise<void> {
  const filter = { member_id: memberId };
  const bookingIds = await lockMemberBookings(trx, filter);
  const now = clock.now();
  for (const booking of await trx('bookings').where(filter)) {
    // With member_id null, no notice is queued for the account that is being deleted.
    if (canMemberCancel(booking, now))
      await applyCancellation(trx, { ...booking, member_id: null }, { cancelledBy: 'member', now });
  }

  const member = requireFound(await trx('members').where({ id: memberId }).first());
  await trx('payments')
    .whereIn('booking_id', bookingIds)
    .update({ payer_name: member.name, payer_cpf: member.cpf });
  await trx('bookings')
    .where(filter)
    .update({
      member_id: null,
      dependant_id: null,
      patient_name: buildRetainedName(trx, now),
      cancel_reason: null,
    });
  await anonymizeClosedBookings(trx, bookingIds, now);
}
