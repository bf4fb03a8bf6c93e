import type { SlotListQuery } from '@buriti/contracts/staff/agenda';
import type { Period } from '@buriti/contracts/staff/period';
import type { Knex } from 'knex';
import { fetchPage } from '../../db/pagination';
import type { SlotRow } from '../../db/tables/catalogue';
import { buildFreeSeatsSql, buildOpenSlotSql } from '../bookings/availability';
import { getPeriodBounds } from '../periods';
import type { ProviderScope } from '../reception/providerScope';

export type AgendaSlotRow = SlotRow & { offer_name: string; seats_left: number };

/** An offer has one row per start time, so opening a cancelled time again reuses its row. */
export const REOPEN_CANCELLED_SLOT_SQL = `
  on conflict (offer_id, starts_at) do update
  set cancelled_at = null, capacity = greatest(excluded.capacity, slots.booked), pattern_id = excluded.pattern_id
  where slots.cancelled_at is not null`;

/** The provider's future slots that are not cancelled, optionally within `period` in its time zone. */
export function selectOpenSlots(db: Knex, { clock, provider }: ProviderScope, period?: Period) {
  const query = db('slots')
    .join('offers', 'offers.id', 'slots.offer_id')
    .where('offers.provider_id', provider.id)
    .whereRaw(buildOpenSlotSql('slots'), { now: clock.now() });
  if (!period) return query;
  const { start, end } = getPeriodBounds(period, provider.time_zone);
  return query.where('slots.starts_at', '>=', start).where('slots.starts_at', '<', end);
}

export function listOpenSlots(scope: ProviderScope, { date, offerId, cursor }: SlotListQuery) {
  const { db, clock } = scope;
  const query = selectOpenSlots(db, scope, date ? { from: date, to: date } : undefined).select(
    'slots.*',
    'offers.name as offer_name',
    db.raw(`${buildFreeSeatsSql('slots')} as seats_left`, { now: clock.now() }),
  );
  if (offerId) query.where('slots.offer_id', offerId);
  return fetchPage<AgendaSlotRow>(query, {
    cursor,
    sortKeys: [
      { column: 'slots.starts_at', property: 'starts_at', type: 'timestamp' },
      { column: 'slots.id', property: 'id', type: 'uuid' },
    ],
    direction: 'asc',
  });
}
