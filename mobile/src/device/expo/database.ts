import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { Database, KeyValueTable } from '../database';

const DATABASE_NAME = 'buriti.db';

// secure_delete overwrites deleted rows, so that signing out leaves nothing in the file.
const SETUP_SQL = `
  PRAGMA secure_delete = ON;
  CREATE TABLE IF NOT EXISTS query_cache (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);
  CREATE TABLE IF NOT EXISTS drafts (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);
  CREATE TABLE IF NOT EXISTS preferences (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);
`;

interface Row {
  key: string;
  value: string;
}

/** Opens the database on first use, in the default directory, which config/withBackupExclusion.ts names. */
export function createExpoDatabase(): Database {
  let connection: SQLiteDatabase | undefined;
  let previousOperation: Promise<unknown> = Promise.resolve();

  async function getConnection(): Promise<SQLiteDatabase> {
    if (connection) return connection;
    const newConnection = await openDatabaseAsync(DATABASE_NAME);
    await newConnection.execAsync(SETUP_SQL);
    connection = newConnection;
    return connection;
  }

  // expo-sqlite does not order concurrent calls, and a write must not overtake the wipe that follows it.
  function enqueueOperation<Result>(operation: (sqlite: SQLiteDatabase) => Promise<Result>): Promise<Result> {
    const result = previousOperation.then(getConnection).then(operation);
    previousOperation = Promise.allSettled([result]);
    return result;
  }

  async function runStatement(sql: string, ...params: string[]): Promise<void> {
    await enqueueOperation((sqlite) => sqlite.runAsync(sql, params));
  }

  function selectRows(sql: string, ...params: string[]): Promise<Row[]> {
    return enqueueOperation((sqlite) => sqlite.getAllAsync<Row>(sql, params));
  }

  function createTable(name: 'query_cache' | 'drafts' | 'preferences'): KeyValueTable {
    return {
      read: async (key) =>
        (await selectRows(`SELECT key, value FROM ${name} WHERE key = ?`, key))[0]?.value ?? null,
      readAll: () => selectRows(`SELECT key, value FROM ${name}`),
      write: (key, value) =>
        runStatement(`INSERT OR REPLACE INTO ${name} (key, value) VALUES (?, ?)`, key, value),
      remove: (key) => runStatement(`DELETE FROM ${name} WHERE key = ?`, key),
      clear: () => runStatement(`DELETE FROM ${name}`),
    };
  }

  return {
    queryCache: createTable('query_cache'),
    drafts: createTable('drafts'),
    preferences: createTable('preferences'),
  };
}
