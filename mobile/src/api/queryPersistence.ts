import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';
import * as z from 'zod';
import type { KeyValueTable } from '../device/database';
import { PERSISTED_ROOTS } from './queryKeys';

/** Each root has its own limit, so browsing offers never evicts a voucher. */
export const MAX_CHARACTERS_PER_ROOT = 1_000_000;

// Allowing only string parts keeps filter objects and coordinates out of the database.
const persistedKeySchema = z.tuple([z.enum(PERSISTED_ROOTS)], z.string());
const rowSchema = z.object({ queryKey: persistedKeySchema, updatedAt: z.number(), data: z.unknown() });

interface PersistenceOptions {
  queryClient: QueryClient;
  table: KeyValueTable;
  accountId: string;
  onError: (error: unknown) => void;
}

/** Returns the account's readable rows, oldest first. */
async function readRows({ table, accountId, onError }: PersistenceOptions) {
  const rows = [];
  for (const { key, value } of (await table.readAll().catch(onError)) ?? []) {
    if (!key.startsWith(`${accountId}:`)) continue;
    try {
      rows.push({ ...rowSchema.parse(JSON.parse(value)), characterCount: value.length });
    } catch (error) {
      onError(error);
      table.remove(key).catch(onError);
    }
  }
  return rows.sort((left, right) => left.updatedAt - right.updatedAt);
}

/**
 * Restores the account's saved queries into `queryClient`, then saves each later change as one row a query.
 * Returns the function that stops saving.
 */
export async function persistQueries(options: PersistenceOptions): Promise<() => void> {
  const { queryClient, table, accountId, onError } = options;
  // In insertion order, from the least to the most recently saved.
  const savedQueries = new Map<string, { queryKey: QueryKey; data: unknown; characterCount: number }>();
  const buildRowKey = (queryKey: QueryKey) => `${accountId}:${hashKey(queryKey)}`;

  function removeRow(rowKey: string): void {
    if (savedQueries.delete(rowKey)) table.remove(rowKey).catch(onError);
  }

  /** Always keeps the newest row of `root`. */
  function evictOldestRows(root: unknown): void {
    const entries = [...savedQueries].filter(([, { queryKey }]) => queryKey[0] === root);
    let totalCount = entries.reduce((sum, [, { characterCount }]) => sum + characterCount, 0);
    for (const [rowKey, { characterCount }] of entries.slice(0, -1)) {
      if (totalCount <= MAX_CHARACTERS_PER_ROOT) return;
      totalCount -= characterCount;
      removeRow(rowKey);
    }
  }

  function saveRow(queryKey: QueryKey, data: unknown, updatedAt: number): void {
    const rowKey = buildRowKey(queryKey);
    // Structural sharing keeps the identity of data that a refetch did not change.
    if (savedQueries.get(rowKey)?.data === data) return;
    const value = JSON.stringify({ queryKey, updatedAt, data });
    savedQueries.delete(rowKey);
    savedQueries.set(rowKey, { queryKey, data, characterCount: value.length });
    table.write(rowKey, value).catch(onError);
    evictOldestRows(queryKey[0]);
  }

  for (const row of await readRows(options)) {
    queryClient.setQueryData(row.queryKey, row.data, { updatedAt: row.updatedAt });
    savedQueries.set(buildRowKey(row.queryKey), row);
  }
  // Restored data paints at once, and is refetched on first use.
  await queryClient.invalidateQueries();

  return queryClient.getQueryCache().subscribe((event) => {
    const queryKey = event.query.queryKey as QueryKey;
    if (event.type === 'removed') removeRow(buildRowKey(queryKey));
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    if (persistedKeySchema.safeParse(queryKey).success) {
      saveRow(queryKey, event.query.state.data, event.query.state.dataUpdatedAt);
    }
  });
}
