import { connectClient } from '@buriti/server/db/connection';
import pg from 'pg';

/** Development and tests create their own databases on this server; the database it names is only connected to. */
const SERVER_URL = process.env.DATABASE_URL || 'postgres://localhost:5432/postgres';

function getDatabaseUrl(databaseName: string): string {
  // Not `new URL`, which rejects the socket form postgres://user@/database.
  return SERVER_URL.replace(
    /^(\w+:\/\/[^/?]*)[^?]*/,
    (_match, origin: string) => `${origin}/${databaseName}`,
  );
}

export async function queryServer<Row extends object>(sql: string, values: unknown[] = []): Promise<Row[]> {
  const client = await connectClient(SERVER_URL);
  try {
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates `databaseName` unless it exists, and returns its URL. */
export async function ensureDatabase(databaseName: string, templateName = 'template0'): Promise<string> {
  const existing = await queryServer('select 1 from pg_database where datname = $1', [databaseName]);
  if (existing.length === 0) {
    await queryServer(
      `create database ${pg.escapeIdentifier(databaseName)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
    );
  }
  return getDatabaseUrl(databaseName);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await queryServer(`drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`);
}
