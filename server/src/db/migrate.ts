import { Logger as WorkerLogger, runMigrations as runJobQueueMigrations } from 'graphile-worker';
import { migrationSource } from '../migrations';
import { connectClient, createDatabase } from './connection';

const MIGRATION_LOCK_KEY = 7_240_001;

/** Applies pending migrations. Safe to call from any number of processes at once. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  // Knex's own lock fails concurrent callers. An advisory lock queues them, and ends with its connection.
  const lockClient = await connectClient(databaseUrl);
  const db = createDatabase({ DATABASE_URL: databaseUrl, DATABASE_POOL_SIZE: 2 }, 0);
  try {
    await lockClient.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_KEY]);
    await runJobQueueMigrations({
      connectionString: databaseUrl,
      logger: new WorkerLogger(() => () => undefined),
    });
    await db.migrate.latest({ migrationSource });
  } finally {
    await db.destroy();
    await lockClient.end();
  }
}
