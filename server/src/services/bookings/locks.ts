import type { Knex } from 'knex';
import { defineStatement } from '../../db/statement';
import type { BookingRow, PaymentRow } from '../../db/tables/bookings';
import { AppError, requireFound } from '../../errors';

interface LockTargets {
  memberId?: string | null;
  slotIds?: (string | null)[];
  bookingIds?: string[];
}

// PostgreSQL evaluates these subqueries from left to right. FOR NO KEY UPDATE, unlike FOR UPDATE, does not
// block the foreign key checks of other transactions, which would take locks outside this order.
// The subselects hide the array lengths from the planner, which would otherwise plan every call anew.
const acquireLocks = defineStatement<
  { memberId: string | null; slotIds: string[]; bookingIds: string[] },
  { member_id: string | null }
>(
  'acquire_booking_locks',
  `select
     (select id from members where id = :memberId for no key update) as member_id,
     (select count(*) from unnest((select cast(:slotIds as uuid[]))) as targets (id),
        lateral (select from slots where slots.id = targets.id for no key update) locked) as slot_count,
     (select count(*) from unnest((select cast(:bookingIds as uuid[]))) as targets (id),
        lateral (select from bookings where bookings.id = targets.id for no key update) locked) as booking_count`,
);

/** Returns false if `memberId` names a member that does not exist. */
async function tryLockRows(trx: Knex.Transaction, targets: LockTargets): Promise<boolean> {
  const { memberId = null, slotIds = [], bookingIds = [] } = targets;
  const [row] = await acquireLocks(trx, {
    memberId,
    slotIds: slotIds.filter((id) => id !== null).sort(),
    bookingIds: bookingIds.toSorted(),
  });
  return row?.member_id === memberId;
}

/**
 * Takes row locks in the one order that prevents deadlocks: member, slots by id, bookings by id. Read the
 * clock and count seats in a later statement, whose snapshot includes the previous lock holder's changes.
 * Throws signed_out if the member has been deleted.
 */
export async function lockRows(trx: Knex.Transaction, targets: LockTargets): Promise<void> {
  if (!(await tryLockRows(trx, targets))) throw new AppError('signed_out');
}

/**
 * Locks a booking with its member, its slot and `extraSlotId`, and returns its current row.
 * Throws not_found unless a booking matches `filter`.
 */
export async function lockBooking(
  trx: Knex.Transaction,
  filter: Pick<BookingRow, 'id'> & Partial<Pick<BookingRow, 'member_id' | 'provider_id'>>,
  extraSlotId: string | null = null,
): Promise<BookingRow> {
  const readBooking = async () => requireFound(await trx('bookings').where(filter).first());
  // Rescheduling needs the member's lock, so slot_id is stable once that is held or the member is deleted.
  await tryLockRows(trx, { memberId: (await readBooking()).member_id });
  const { slot_id } = await readBooking();
  await lockRows(trx, { slotIds: [slot_id, extraSlotId], bookingIds: [filter.id] });
  return readBooking();
}

/** Locks a member with the bookings that match `filter` and their slots, and returns the bookings' ids. */
export async function lockMemberBookings(
  trx: Knex.Transaction,
  filter: Partial<BookingRow> & { member_id: string },
): Promise<string[]> {
  await lockRows(trx, { memberId: filter.member_id });
  const bookings = await trx('bookings').where(filter).select('id', 'slot_id');
  const bookingIds = bookings.map(({ id }) => id);
  await lockRows(trx, { slotIds: bookings.map(({ slot_id }) => slot_id), bookingIds });
  return bookingIds;
}

/**
 * Locks a payment after its booking. The lock also covers the payment's refunds. `booking` is null, or
 * the payment is gone, if the account was deleted and the booking anonymized.
 */
export async function lockPayment(
  trx: Knex.Transaction,
  id: string,
): Promise<{ payment: PaymentRow | undefined; booking: BookingRow | null }> {
  const unlocked = await trx('payments').where({ id }).first('booking_id');
  const booking = unlocked?.booking_id ? await lockBooking(trx, { id: unlocked.booking_id }) : null;
  const payment = await trx('payments').where({ id }).forNoKeyUpdate().first();
  return { payment, booking: payment?.booking_id ? booking : null };
}
