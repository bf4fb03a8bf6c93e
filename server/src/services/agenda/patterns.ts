import type { PatternInput } from '@buriti/contracts/staff/agenda';
import { fetchPageByName } from '../../db/fetchPageByName';
import type { SlotPatternRow } from '../../db/tables/agenda';
import { requireFound } from '../../errors';
import { recordAudit } from '../audit/recordAudit';
import { buildTakenSeatsSql } from '../bookings/availability';
import { lockRows } from '../bookings/locks';
import { cancelSlots } from '../bookings/slotChanges';
import { reserveResourceId, type Idempotency } from '../idempotency';
import { getLocalDate, lockAgenda, type ProviderScope } from '../reception/providerScope';
import { generateSlots, getHorizonDate } from './generateSlots';
import { requireScheduledOffer } from './offers';
import { selectOpenSlots } from './openSlots';
import type { Knex } from 'knex';

/** `name` is the offer's. */
export type NamedPatternRow = SlotPatternRow & { name: string };

export function selectPatterns(db: Knex, providerId: string) {
  const patterns = db('slot_patterns')
    .join('offers', 'offers.id', 'slot_patterns.offer_id')
    .where('offers.provider_id', providerId)
    .select('slot_patterns.*', 'offers.name');
  return db.from<NamedPatternRow, NamedPatternRow[]>(patterns.as('patterns'));
}

export function listPatterns({ db, provider }: ProviderScope, cursor: string | undefined) {
  return fetchPageByName<NamedPatternRow>(selectPatterns(db, provider.id), cursor);
}

export async function createPattern(
  scope: ProviderScope,
  input: PatternInput,
  idempotency: Idempotency | null,
): Promise<string> {
  const { db, clock, actor, provider } = scope;
  await requireScheduledOffer(scope, input.offerId);
  return db.transaction(async (trx) => {
    const { id, isReplay } = await reserveResourceId(trx, idempotency);
    if (isReplay) return id;
    await lockAgenda(trx, provider.id);
    const now = clock.now();
    const period = { from: getLocalDate(now, provider.time_zone), to: getHorizonDate(now) };
    await trx('slot_patterns').insert({
      id,
      offer_id: input.offerId,
      weekdays: [...new Set(input.weekdays)].sort(),
      start_time: input.startTime,
      end_time: input.endTime,
      interval_minutes: input.intervalMinutes,
      capacity: input.capacity,
      generated_through: period.to,
    });
    await generateSlots(trx, id, period, now);
    await recordAudit(trx, clock, { actor, action: 'create', targetType: 'agenda', targetId: provider.id });
    return id;
  });
}

/** A slot with a booking or a hold stays open: refunding its patients is a separate decision. */
export async function deletePattern(scope: ProviderScope, id: string): Promise<void> {
  const { db, clock, actor, provider } = scope;
  await db.transaction(async (trx) => {
    await lockAgenda(trx, provider.id);
    requireFound(await selectPatterns(trx, provider.id).where({ id }).first());
    const selectSlotIds = () =>
      selectOpenSlots(trx, scope).where('slots.pattern_id', id).pluck<string[]>('slots.id');
    await lockRows(trx, { slotIds: await selectSlotIds() });
    const emptySlotIds = await selectSlotIds().whereRaw(`${buildTakenSeatsSql('slots')} = 0`, {
      now: clock.now(),
    });
    await cancelSlots(trx, clock, emptySlotIds);
    await trx('slot_patterns').where({ id }).delete();
    await recordAudit(trx, clock, { actor, action: 'delete', targetType: 'agenda', targetId: provider.id });
  });
}
