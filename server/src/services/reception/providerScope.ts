import type { Knex } from 'knex';
import type { DatabaseContext } from '../../context';
import type { ProviderRow } from '../../db/tables/catalogue';
import { AppError, requireFound } from '../../errors';
import { formatZonedTime } from '../../transformers/time';
import type { StaffActor } from '../actors';

/** Proof that `actor` may manage `provider`. Reception and agenda services take it in place of an id. */
export interface ProviderScope extends DatabaseContext {
  actor: StaffActor;
  provider: ProviderRow;
}

/** Throws not_found unless `actor` is an admin or belongs to the provider. */
export async function requireProviderScope(
  { db, clock }: DatabaseContext,
  actor: StaffActor,
  providerId: string,
): Promise<ProviderScope> {
  if (actor.role !== 'admin' && actor.providerId !== providerId) throw new AppError('not_found');
  return {
    db,
    clock,
    actor,
    provider: requireFound(await db('providers').where({ id: providerId }).first()),
  };
}

/** Serializes changes to an agenda, so that no slot is opened on a day that is being closed. */
export async function lockAgenda(trx: Knex.Transaction, providerId: string): Promise<void> {
  await trx('providers').where({ id: providerId }).forNoKeyUpdate().select('id');
}

export function getLocalDate(instant: Date, timeZone: string): string {
  return formatZonedTime(instant, timeZone).slice(0, 10);
}
