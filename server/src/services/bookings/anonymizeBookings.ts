import type { Knex } from 'knex';
import type { DatabaseContext } from '../../context';
import { buildUpcomingSql } from './bookingState';
import { lockRows } from './locks';
import { eraseDeletedPatientNames } from './patients';

const BATCH_SIZE = 200;
const TAX_TIME_ZONE = 'America/Sao_Paulo';

/** A deleted account's booking whose visit, payments and refunds have all closed. */
const CLOSED_BOOKING_SQL = `member_id is null and anonymized_at is null and not ${buildUpcomingSql('bookings')}
  and not exists (
    select from payments where booking_id = bookings.id and (
      payments.status = 'pending'
      or (payments.status = 'approved' and exists (select from refunds where refunds.payment_id = payments.id))
    )
  )`;

// Rows are inserted in random order, so that their position does not match that of the visits.
const MOVE_TO_TAX_RECORDS_SQL = `
  with received as (
    delete from payments where booking_id = any(:bookingIds) and status in ('approved', 'refunded') returning *
  )
  insert into tax_records (payer_name, payer_cpf, amount_cents, provider_ref, paid_on, refunded_on)
  select payer_name, payer_cpf, amount_cents, provider_ref, date(approved_at at time zone :timeZone),
    case when status = 'refunded' then date(updated_at at time zone :timeZone) end
  from received order by random()`;

/** Splits each closed booking among the locked `candidateIds` into an anonymous visit and unlinked tax records. */
export async function anonymizeClosedBookings(
  trx: Knex.Transaction,
  candidateIds: string[],
  now: Date,
): Promise<void> {
  const bookings = await trx('bookings')
    .whereIn('id', candidateIds)
    .whereRaw(CLOSED_BOOKING_SQL, { now })
    .update({ anonymized_at: now, payment_id: null, patient_name: null, cancel_reason: null })
    .returning('id');
  const bookingIds = bookings.map(({ id }) => id);
  await trx.raw(MOVE_TO_TAX_RECORDS_SQL, { bookingIds, timeZone: TAX_TIME_ZONE });
  // Unpaid checkouts keep only their reference, so that an approval that arrives even now is refunded.
  await trx('payments')
    .whereIn('booking_id', bookingIds)
    .update({ booking_id: null, payer_name: null, payer_cpf: null, decline_reason: null, abandoned: true });
}

export async function anonymizeBookings(context: DatabaseContext): Promise<void> {
  const { db, clock } = context;
  await eraseDeletedPatientNames(context);
  for (;;) {
    const bookingIds = await db('bookings')
      .whereRaw(CLOSED_BOOKING_SQL, { now: clock.now() })
      .limit(BATCH_SIZE)
      .pluck('id');
    if (bookingIds.length === 0) return;
    await db.transaction(async (trx) => {
      await lockRows(trx, { bookingIds });
      await anonymizeClosedBookings(trx, bookingIds, clock.now());
    });
  }
}
