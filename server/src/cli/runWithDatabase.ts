import { systemClock } from '../config/clock';
import { readDatabaseSettings } from '../config/settings';
import type { DatabaseContext } from '../context';
import { createDatabase } from '../db/connection';
import { migrateDatabase } from '../db/migrate';

/** Applies pending migrations, so that a command also works before the server has ever started. */
export async function runWithDatabase<Result>(
  runCommand: (context: DatabaseContext) => Promise<Result>,
): Promise<Result> {
  const settings = readDatabaseSettings(process.env);
  await migrateDatabase(settings.DATABASE_URL);
  const db = createDatabase(settings);
  try {
    return await runCommand({ db, clock: systemClock });
  } finally {
    await db.destroy();
  }
}
