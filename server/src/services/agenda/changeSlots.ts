import type { SlotInput } from '@buriti/contracts/staff/agenda';
import { tz } from '@date-fns/tz';
import { parseISO } from 'date-fns';
import { InvalidInputError, requireFound } from '../../errors';
import { recordAudit } from '../audit/recordAudit';
import { cancelSlots, setSlotCapacity } from '../bookings/slotChanges';
import { reserveResourceId, type Idempotency } from '../idempotency';
import { lockAgenda, type ProviderScope } from '../reception/providerScope';
import { requireScheduledOffer } from './offers';
import { REOPEN_CANCELLED_SLOT_SQL } from './openSlots';

export async function createSlot(
  scope: ProviderScope,
  input: SlotInput,
  idempotency: Idempotency | null,
): Promise<void> {
  const { db, clock, actor, provider } = scope;
  await requireScheduledOffer(scope, input.offerId);
  const startsAt = new Date(parseISO(`${input.date}T${input.time}`, { in: tz(provider.time_zone) }));

  await db.transaction(async (trx) => {
    const { id, isReplay } = await reserveResourceId(trx, idempotency);
    if (isReplay) return;
    if (startsAt <= clock.now()) throw new InvalidInputError({ date: 'past_date' });
    await lockAgenda(trx, provider.id);
    const closedDay = await trx('closed_days').where({ provider_id: provider.id, day: input.date }).first();
    if (closedDay) throw new InvalidInputError({ date: 'closed_day' });

    const {
      rows: [slot],
    } = await trx.raw<{ rows: { id: string }[] }>(
      `insert into slots (id, offer_id, starts_at, capacity) values (?, ?, ?, ?) ${REOPEN_CANCELLED_SLOT_SQL} returning id`,
      [id, input.offerId, startsAt, input.capacity],
    );
    if (!slot) throw new InvalidInputError({ time: 'taken' });
    await recordAudit(trx, clock, { actor, action: 'create', targetType: 'slot', targetId: slot.id });
  });
}

async function requireOwnSlot({ db, provider }: ProviderScope, slotId: string): Promise<void> {
  const ownOfferIds = db('offers').where({ provider_id: provider.id }).select('id');
  requireFound(await db('slots').where({ id: slotId }).whereIn('offer_id', ownOfferIds).first('id'));
}

export async function changeCapacity(scope: ProviderScope, slotId: string, capacity: number): Promise<void> {
  const { db, clock, actor } = scope;
  await requireOwnSlot(scope, slotId);
  await db.transaction(async (trx) => {
    await setSlotCapacity(trx, clock, { slotId, capacity });
    await recordAudit(trx, clock, { actor, action: 'update', targetType: 'slot', targetId: slotId });
  });
}

export async function cancelSlot(scope: ProviderScope, slotId: string) {
  const { db, clock, actor } = scope;
  await requireOwnSlot(scope, slotId);
  return db.transaction(async (trx) => {
    const counts = await cancelSlots(trx, clock, [slotId]);
    await recordAudit(trx, clock, { actor, action: 'cancel', targetType: 'slot', targetId: slotId });
    return counts;
  });
}
