import { randomUUID } from 'node:crypto';
import type { Knex } from 'knex';
import { defineStatement } from '../db/statement';
import { AppError } from '../errors';

/** The Idempotency-Key of a request. `keyHash` is scoped to the caller and the endpoint. */
export interface Idempotency {
  keyHash: Buffer;
  requestHash: Buffer;
  expiresAt: Date;
}

// The no-op update makes a concurrent duplicate wait for the first transaction, then return its row.
const upsertKey = defineStatement<
  Idempotency & { id: string },
  { resource_id: string; request_hash: Buffer }
>(
  'upsert_idempotency_key',
  `insert into idempotency_keys (key_hash, request_hash, resource_id, expires_at)
   values (:keyHash, :requestHash, :id, :expiresAt)
   on conflict (key_hash) do update set expires_at = idempotency_keys.expires_at
   returning resource_id, request_hash`,
);

/**
 * Returns the id for the resource that `trx` is about to create. If `isReplay`, an earlier request with the
 * same key already created it, and the caller returns that resource. The key commits or rolls back with `trx`.
 */
export async function reserveResourceId(
  trx: Knex.Transaction,
  idempotency: Idempotency | null,
): Promise<{ id: string; isReplay: boolean }> {
  const id = randomUUID();
  if (!idempotency) return { id, isReplay: false };
  const [row] = await upsertKey(trx, { ...idempotency, id });
  if (!row?.request_hash.equals(idempotency.requestHash)) throw new AppError('idempotency_conflict');
  return { id: row.resource_id, isReplay: row.resource_id !== id };
}
