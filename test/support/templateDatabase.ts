import { createMigratedDatabase } from './database';

/** Global set-up for Vitest and Playwright: migrates once, so that each test stack only copies the result. */
export default async function createTemplateDatabase(): Promise<() => Promise<void>> {
  const template = await createMigratedDatabase();
  process.env.BURITI_TEMPLATE_DATABASE = template.name;
  return template.drop;
}
