import { PATTERN_HORIZON_DAYS } from '@buriti/contracts/staff/agenda';
import type { Period } from '@buriti/contracts/staff/period';
import { addDays } from 'date-fns';
import type { Knex } from 'knex';
import type { DatabaseContext } from '../../context';
import { getLocalDate, lockAgenda } from '../reception/providerScope';
import { REOPEN_CANCELLED_SLOT_SQL } from './openSlots';

const PATTERNS_PER_RUN = 1000;

const INSERT_PATTERN_SLOTS_SQL = `
  insert into slots (offer_id, starts_at, capacity, pattern_id)
  select patterns.offer_id, (days.day + times.time) at time zone providers.time_zone, patterns.capacity, patterns.id
  from slot_patterns patterns
  join offers on offers.id = patterns.offer_id
  join providers on providers.id = offers.provider_id
  cross join (select cast(:from as date) + generate_series(0, cast(:to as date) - cast(:from as date)) as day) days
  cross join lateral (
    select cast(generate_series(
      days.day + patterns.start_time,
      days.day + patterns.end_time - interval '1 minute',
      make_interval(mins => patterns.interval_minutes)
    ) as time) as time
  ) times
  where patterns.id = :patternId
    and extract(isodow from days.day) = any (patterns.weekdays)
    and (days.day + times.time) at time zone providers.time_zone > :now
    and not exists (select from closed_days where provider_id = providers.id and closed_days.day = days.day)
  ${REOPEN_CANCELLED_SLOT_SQL}`;

export function getHorizonDate(now: Date): string {
  return getLocalDate(addDays(now, PATTERN_HORIZON_DAYS), 'UTC');
}

/** Opens the pattern's future slots within `period`, except on closed days. The caller holds the agenda lock. */
export async function generateSlots(
  trx: Knex.Transaction,
  patternId: string,
  period: Period,
  now: Date,
): Promise<void> {
  await trx.raw(INSERT_PATTERN_SLOTS_SQL, { patternId, now, ...period });
}

/** Generates only days that are new to a pattern, so that a slot cancelled by the provider stays cancelled. */
export async function extendPatterns({ db, clock }: DatabaseContext): Promise<void> {
  const now = clock.now();
  const horizonDate = getHorizonDate(now);
  const patterns = await db('slot_patterns')
    .join('offers', 'offers.id', 'slot_patterns.offer_id')
    .where('generated_through', '<', horizonDate)
    .limit(PATTERNS_PER_RUN)
    .select<{ id: string; provider_id: string; generated_through: string; next_date: string }[]>(
      'slot_patterns.id',
      'provider_id',
      'generated_through',
      db.raw('generated_through + 1 as next_date'),
    );
  for (const { id, provider_id, generated_through, next_date } of patterns) {
    await db.transaction(async (trx) => {
      await lockAgenda(trx, provider_id);
      const updatedCount = await trx('slot_patterns')
        .where({ id, generated_through })
        .update({ generated_through: horizonDate });
      if (updatedCount > 0) await generateSlots(trx, id, { from: next_date, to: horizonDate }, now);
    });
  }
}
