import type { Database, KeyValueTable } from '../../src/device/database';

export function createFakeTable(): KeyValueTable {
  const rows = new Map<string, string>();
  return {
    read: (key) => Promise.resolve(rows.get(key) ?? null),
    readAll: () => Promise.resolve([...rows].map(([key, value]) => ({ key, value }))),
    write: (key, value) => Promise.resolve(void rows.set(key, value)),
    remove: (key) => Promise.resolve(void rows.delete(key)),
    clear: () => Promise.resolve(rows.clear()),
  };
}

export function createFakeDatabase(): Database {
  return { queryCache: createFakeTable(), drafts: createFakeTable(), preferences: createFakeTable() };
}
