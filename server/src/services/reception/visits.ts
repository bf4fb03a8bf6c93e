import type { AuditAction } from '@buriti/contracts/staff/auditTerms';
import type { VisitTotals } from '@buriti/contracts/staff/reception';
import type { Knex } from 'knex';
import { fetchPage } from '../../db/pagination';
import type { BookingRow } from '../../db/tables/bookings';
import { requireFound } from '../../errors';
import { recordAudit } from '../audit/recordAudit';
import { completeBooking, setNoShow } from '../bookings/attendance';
import { findVoucherBooking } from '../bookings/vouchers';
import { getPeriodBounds } from '../periods';
import type { ProviderScope } from './providerScope';

const VISITS_PER_PAGE = 50;

/** A walk-in has no start time, so it belongs to the day on which it was completed. */
function selectVisits({ db, provider }: ProviderScope, date: string): Knex.QueryBuilder {
  const { start, end } = getPeriodBounds({ from: date, to: date }, provider.time_zone);
  const paidBookings = db('bookings')
    .select('*', db.raw('coalesce(starts_at, completed_at) as visit_at'))
    .where({ provider_id: provider.id })
    .whereIn('status', ['confirmed', 'completed']);
  return db.from(paidBookings.as('visits')).whereRaw('visit_at >= ? and visit_at < ?', [start, end]);
}

export function listVisits(scope: ProviderScope, date: string, cursor: string | undefined) {
  return fetchPage<BookingRow & { visit_at: Date }>(selectVisits(scope, date), {
    cursor,
    sortKeys: [
      { column: 'visit_at', property: 'visit_at', type: 'timestamp' },
      { column: 'id', property: 'id', type: 'uuid' },
    ],
    direction: 'asc',
    pageSize: VISITS_PER_PAGE,
  });
}

export function countVisits(scope: ProviderScope, date: string): Promise<VisitTotals> {
  return selectVisits(scope, date).first<VisitTotals>(
    scope.db.raw(`
      count(*) filter (where status = 'confirmed' and not no_show) as "expectedCount",
      count(*) filter (where status = 'completed') as "completedCount",
      count(*) filter (where no_show) as "noShowCount"`),
  );
}

async function auditVisit(
  db: Knex,
  { clock, actor }: ProviderScope,
  action: AuditAction,
  booking: BookingRow,
) {
  await recordAudit(db, clock, {
    actor,
    action,
    targetType: 'booking',
    targetId: booking.id,
    memberId: booking.member_id,
  });
}

export async function findVoucherVisit(scope: ProviderScope, voucherCode: string): Promise<BookingRow> {
  const booking = requireFound(
    await findVoucherBooking(scope.db, { providerId: scope.provider.id, voucherCode }),
  );
  await auditVisit(scope.db, scope, 'read', booking);
  return booking;
}

export function completeVisit(scope: ProviderScope, voucherCode: string): Promise<BookingRow> {
  return scope.db.transaction(async (trx) => {
    const booking = await completeBooking(trx, scope.clock, { providerId: scope.provider.id, voucherCode });
    await auditVisit(trx, scope, 'complete', booking);
    return booking;
  });
}

export function setVisitNoShow(
  scope: ProviderScope,
  bookingId: string,
  noShow: boolean,
): Promise<BookingRow> {
  return scope.db.transaction(async (trx) => {
    const booking = await setNoShow(trx, scope.clock, { providerId: scope.provider.id, bookingId, noShow });
    await auditVisit(trx, scope, noShow ? 'mark_no_show' : 'update', booking);
    return booking;
  });
}
