import type { SurgeryType, SurgeryTypeQuery } from '@buriti/contracts/staff/catalogue';
import type { DatabaseContext } from '../../context';
import { filterByWords } from '../../db/filterByWords';
import { mapConstraintErrors } from '../../db/mapConstraintErrors';
import { fetchPage } from '../../db/pagination';
import type { SurgeryTypeRow } from '../../db/tables/catalogue';
import { AppError, requireFound } from '../../errors';
import type { Actor } from '../actors';
import { recordAudit } from '../audit/recordAudit';
import { reserveResourceId, type Idempotency } from '../idempotency';

export function listSurgeryTypes({ db }: DatabaseContext, { q, premium, cursor }: SurgeryTypeQuery) {
  const query = db('surgery_types');
  filterByWords(query, "name || ' ' || code", q);
  if (premium === 'set') query.whereNotNull('premium_cents');
  if (premium === 'missing') query.whereNull('premium_cents');
  return fetchPage<SurgeryTypeRow>(query, {
    cursor,
    sortKeys: [
      { column: 'name', property: 'name', type: 'text' },
      { column: 'code', property: 'code', type: 'text' },
    ],
    direction: 'asc',
  });
}

export function createSurgeryType(
  { db, clock }: DatabaseContext,
  actor: Actor,
  { code, name, premiumCents }: SurgeryType,
  idempotency: Idempotency | null,
): Promise<SurgeryTypeRow> {
  return db.transaction(async (trx) => {
    const { isReplay } = await reserveResourceId(trx, idempotency);
    if (!isReplay) {
      await trx('surgery_types')
        .insert({ code, name, premium_cents: premiumCents })
        .catch(mapConstraintErrors({ surgery_types_pkey: { code: 'taken' } }));
      await recordAudit(trx, clock, {
        actor,
        action: 'create',
        targetType: 'surgery_type',
        targetId: code,
        details: { premiumCents },
      });
    }
    return requireFound(await trx('surgery_types').where({ code }).first());
  });
}

export function updateSurgeryType(
  { db, clock }: DatabaseContext,
  actor: Actor,
  { code, name, premiumCents }: SurgeryType,
): Promise<SurgeryTypeRow> {
  return db.transaction(async (trx) => {
    const [row] = await trx('surgery_types')
      .where({ code })
      .update({ name, premium_cents: premiumCents }, '*');
    const surgeryType = requireFound(row);
    await recordAudit(trx, clock, {
      actor,
      action: 'update',
      targetType: 'surgery_type',
      targetId: code,
      details: { premiumCents },
    });
    return surgeryType;
  });
}

export function deleteSurgeryType({ db, clock }: DatabaseContext, actor: Actor, code: string): Promise<void> {
  return db.transaction(async (trx) => {
    const rowCount = await trx('surgery_types').where({ code }).delete();
    if (rowCount === 0) throw new AppError('not_found');
    await recordAudit(trx, clock, { actor, action: 'delete', targetType: 'surgery_type', targetId: code });
  });
}
