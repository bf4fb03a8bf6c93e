import { getDefaultTimeZone } from '@buriti/contracts/rules/timeZones';
import type { CatalogueSearchQuery, ProviderInput } from '@buriti/contracts/staff/catalogue';
import type { DatabaseContext } from '../../context';
import { fetchPageByName } from '../../db/fetchPageByName';
import { filterByWords } from '../../db/filterByWords';
import { mapConstraintErrors } from '../../db/mapConstraintErrors';
import type { ProviderRow } from '../../db/tables/catalogue';
import { requireFound } from '../../errors';
import type { Actor } from '../actors';
import { recordAudit } from '../audit/recordAudit';
import { reserveResourceId, type Idempotency } from '../idempotency';

const rethrowAsFieldError = mapConstraintErrors({ providers_code_key: { code: 'taken' } });

function buildColumns({ timeZone, ...input }: ProviderInput) {
  return { ...input, time_zone: timeZone ?? getDefaultTimeZone(input.city) };
}

export function listProviders({ db }: DatabaseContext, { q, cursor }: CatalogueSearchQuery) {
  const query = db('providers');
  filterByWords(query, "concat_ws(' ', name, code, neighbourhood, city)", q);
  return fetchPageByName<ProviderRow>(query, cursor);
}

export function createProvider(
  { db, clock }: DatabaseContext,
  actor: Actor,
  input: ProviderInput,
  idempotency: Idempotency | null,
): Promise<ProviderRow> {
  return db.transaction(async (trx) => {
    const { id, isReplay } = await reserveResourceId(trx, idempotency);
    if (!isReplay) {
      await trx('providers')
        .insert({ id, ...buildColumns(input) })
        .catch(rethrowAsFieldError);
      await recordAudit(trx, clock, { actor, action: 'create', targetType: 'provider', targetId: id });
    }
    return requireFound(await trx('providers').where({ id }).first());
  });
}

export function updateProvider(
  { db, clock }: DatabaseContext,
  actor: Actor,
  id: string,
  input: ProviderInput,
): Promise<ProviderRow> {
  return db.transaction(async (trx) => {
    const [row] = await trx('providers')
      .where({ id })
      .update(buildColumns(input), '*')
      .catch(rethrowAsFieldError);
    const provider = requireFound(row);
    await recordAudit(trx, clock, { actor, action: 'update', targetType: 'provider', targetId: id });
    return provider;
  });
}
