import type { FinancingPartnerQuery } from '@buriti/contracts/api/financing';
import { CATEGORIES } from '@buriti/contracts/api/offers';
import type { PartnerInput } from '@buriti/contracts/staff/catalogue';
import type { DatabaseContext } from '../../context';
import { fetchPageByName } from '../../db/fetchPageByName';
import type { FinancingPartnerRow } from '../../db/tables/catalogue';
import { AppError, requireFound } from '../../errors';
import type { Actor } from '../actors';
import { recordAudit } from '../audit/recordAudit';
import { reserveResourceId, type Idempotency } from '../idempotency';

/** Stores each category once, in the order of CATEGORIES. */
function buildColumns(input: PartnerInput) {
  return { ...input, categories: CATEGORIES.filter((category) => input.categories.includes(category)) };
}

export function listPartners({ db }: DatabaseContext, { category, cursor }: FinancingPartnerQuery) {
  const query = db('financing_partners');
  if (category) query.whereRaw('? = any(categories)', [category]);
  return fetchPageByName<FinancingPartnerRow>(query, cursor);
}

export function createPartner(
  { db, clock }: DatabaseContext,
  actor: Actor,
  input: PartnerInput,
  idempotency: Idempotency | null,
): Promise<FinancingPartnerRow> {
  return db.transaction(async (trx) => {
    const { id, isReplay } = await reserveResourceId(trx, idempotency);
    if (!isReplay) {
      await trx('financing_partners').insert({ id, ...buildColumns(input) });
      await recordAudit(trx, clock, {
        actor,
        action: 'create',
        targetType: 'financing_partner',
        targetId: id,
      });
    }
    return requireFound(await trx('financing_partners').where({ id }).first());
  });
}

export function updatePartner(
  { db, clock }: DatabaseContext,
  actor: Actor,
  id: string,
  input: PartnerInput,
): Promise<FinancingPartnerRow> {
  return db.transaction(async (trx) => {
    const [row] = await trx('financing_partners').where({ id }).update(buildColumns(input), '*');
    const partner = requireFound(row);
    await recordAudit(trx, clock, { actor, action: 'update', targetType: 'financing_partner', targetId: id });
    return partner;
  });
}

export function deletePartner({ db, clock }: DatabaseContext, actor: Actor, id: string): Promise<void> {
  return db.transaction(async (trx) => {
    const rowCount = await trx('financing_partners').where({ id }).delete();
    if (rowCount === 0) throw new AppError('not_found');
    await recordAudit(trx, clock, { actor, action: 'delete', targetType: 'financing_partner', targetId: id });
  });
}
