import type { Knex } from 'knex';
import type { DatabaseContext } from '../../context';
import { defineStatement } from '../../db/statement';
import type { BookingRow } from '../../db/tables/bookings';
import { AppError, requireFound } from '../../errors';
import { closePayments } from '../payments/closePayments';
import { buildInsurancePremiumSql, buildLiveHoldSql } from './availability';
import { buildExpiredHoldSql } from './bookingState';
import { HOLD_EXPIRY_SQL, HOLD_REFUSAL_SQL, type HoldRefusal } from './holdRules';
import { publishBookingChange, updateBooking } from './updateBooking';

const EXPIRY_BATCH_SIZE = 200;

const checkRenewal = defineStatement<
  { id: string; memberId: string | null; holdSeconds: number; now: Date },
  {
    live_until: Date | null;
    renewed_until: Date;
    refusal: HoldRefusal | 'offer_unavailable' | 'price_changed' | null;
  }
>(
  'check_hold_renewal',
  `select case when ${buildLiveHoldSql('bookings')} then bookings.hold_expires_at end as live_until,
     ${HOLD_EXPIRY_SQL} as renewed_until,
     case
       when not offers.visible or offers.walk_in <> (bookings.slot_id is null) then 'offer_unavailable'
       when offers.member_price_cents <> bookings.price_cents then 'price_changed'
       when bookings.insurance
         and ${buildInsurancePremiumSql('offers')} is distinct from bookings.insurance_premium_cents
         then 'price_changed'
       else ${HOLD_REFUSAL_SQL}
     end as refusal
   from bookings
   join offers on offers.id = bookings.offer_id
   left join slots on slots.id = bookings.slot_id
   where bookings.id = :id`,
);

/** Returns the expiry of the hold of a locked, unpaid booking. A live hold is kept as is, never extended. */
export async function ensureHold(
  trx: Knex.Transaction,
  booking: BookingRow,
  holdSeconds: number,
  now: Date,
): Promise<Date> {
  const [row] = await checkRenewal(trx, { id: booking.id, memberId: booking.member_id, holdSeconds, now });
  const { live_until, renewed_until, refusal } = requireFound(row);
  if (live_until) return live_until;
  if (refusal) throw new AppError(refusal);
  await updateBooking(trx, booking, {
    status: 'pending_payment',
    failure_reason: null,
    hold_expires_at: renewed_until,
  });
  return renewed_until;
}

/** Releases the hold of a locked booking whose payment was declined. */
export async function releaseDeclinedHold(trx: Knex.Transaction, booking: BookingRow): Promise<void> {
  if (booking.status !== 'pending_payment') return;
  await updateBooking(trx, booking, { status: 'payment_failed', failure_reason: 'declined' });
}

// An expired hold takes no seat, so this needs no slot lock. It skips locked rows, so it cannot deadlock.
const failExpiredHolds = `
  update bookings set status = 'payment_failed', failure_reason = 'hold_expired'
  where id = any(array(
    select id from bookings where member_id is not null and ${buildExpiredHoldSql('bookings')}
    limit ${EXPIRY_BATCH_SIZE} for no key update skip locked
  ))
  returning *`;

/** Stores the status that expired holds already read as, and closes their checkouts. */
export async function endExpiredHolds({ db, clock }: DatabaseContext): Promise<void> {
  let rowCount: number;
  do {
    rowCount = await db.transaction(async (trx) => {
      const now = clock.now();
      const { rows } = await trx.raw<{ rows: BookingRow[] }>(failExpiredHolds, { now });
      await closePayments(
        trx,
        rows.map((booking) => booking.id),
        now,
      );
      for (const booking of rows) await publishBookingChange(trx, booking);
      return rows.length;
    });
  } while (rowCount === EXPIRY_BATCH_SIZE);
}
