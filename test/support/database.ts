import { randomBytes } from 'node:crypto';
import { migrateDatabase } from '@buriti/server/db/migrate';
import { dropDatabase, ensureDatabase } from '../../dev/postgres';

export interface TestDatabase {
  name: string;
  url: string;
  drop: () => Promise<void>;
}

/** Creates a database with a random name: empty, or a copy of `templateName`. */
export async function createTestDatabase(templateName?: string): Promise<TestDatabase> {
  const name = `buriti_test_${randomBytes(6).toString('hex')}`;
  return { name, url: await ensureDatabase(name, templateName), drop: () => dropDatabase(name) };
}

export async function createMigratedDatabase(): Promise<TestDatabase> {
  const templateName = process.env.BURITI_TEMPLATE_DATABASE;
  const database = await createTestDatabase(templateName);
  try {
    if (!templateName) await migrateDatabase(database.url);
  } catch (error) {
    await database.drop();
    throw error;
  }
  return database;
}
