import type { Period } from '@buriti/contracts/staff/period';
import { fetchPage } from '../../db/pagination';
import { AppError, InvalidInputError } from '../../errors';
import { recordAudit } from '../audit/recordAudit';
import { cancelSlots } from '../bookings/slotChanges';
import { getLocalDate, lockAgenda, type ProviderScope } from '../reception/providerScope';
import { generateSlots } from './generateSlots';
import { selectOpenSlots } from './openSlots';
import { selectPatterns } from './patterns';

export function listClosedDays({ db, clock, provider }: ProviderScope, cursor: string | undefined) {
  const query = db('closed_days')
    .where({ provider_id: provider.id })
    .where('day', '>=', getLocalDate(clock.now(), provider.time_zone))
    .select('day as date');
  return fetchPage<{ date: string }>(query, {
    cursor,
    sortKeys: [{ column: 'day', property: 'date', type: 'date' }],
    direction: 'asc',
  });
}

export async function countAffectedBookings(scope: ProviderScope, period: Period): Promise<number> {
  const slotIds = selectOpenSlots(scope.db, scope, period).select('slots.id');
  const row = await scope
    .db('bookings')
    .where({ status: 'confirmed' })
    .whereIn('slot_id', slotIds)
    .count()
    .first();
  return Number(row?.count);
}

export function closeDays(scope: ProviderScope, period: Period) {
  const { db, clock, actor, provider } = scope;
  if (period.from < getLocalDate(clock.now(), provider.time_zone))
    throw new InvalidInputError({ from: 'past_date' });
  return db.transaction(async (trx) => {
    await lockAgenda(trx, provider.id);
    await trx.raw(
      `insert into closed_days (provider_id, day)
       select :providerId, generate_series(cast(:from as timestamp), cast(:to as timestamp), '1 day')
       on conflict do nothing`,
      { providerId: provider.id, ...period },
    );
    const counts = await cancelSlots(
      trx,
      clock,
      await selectOpenSlots(trx, scope, period).pluck<string[]>('slots.id'),
    );
    await recordAudit(trx, clock, { actor, action: 'cancel', targetType: 'agenda', targetId: provider.id });
    return counts;
  });
}

export function reopenDay({ db, clock, actor, provider }: ProviderScope, date: string): Promise<void> {
  return db.transaction(async (trx) => {
    await lockAgenda(trx, provider.id);
    const deletedCount = await trx('closed_days').where({ provider_id: provider.id, day: date }).delete();
    if (deletedCount === 0) throw new AppError('not_found');
    for (const pattern of await selectPatterns(trx, provider.id).where('generated_through', '>=', date)) {
      await generateSlots(trx, pattern.id, { from: date, to: date }, clock.now());
    }
    await recordAudit(trx, clock, { actor, action: 'update', targetType: 'agenda', targetId: provider.id });
  });
}
