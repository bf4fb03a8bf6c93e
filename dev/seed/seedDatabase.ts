import type { DatabaseContext } from '@buriti/server/context';
import { subDays } from 'date-fns';
import { insertAccounts } from './accounts';
import { insertCatalogue } from './catalogue';
import { createSeedStepsTable, runSeedStep } from './seedSteps';
import { extendSlots } from './slots';

/** Older than every booking of the seeded history. */
const ACCOUNT_AGE_DAYS = 45;

/** Safe to call at every start: it inserts only what it has never inserted before. */
export async function seedDatabase(context: DatabaseContext): Promise<void> {
  const { db, clock } = context;
  await createSeedStepsTable(db);
  await runSeedStep(db, 'catalogue', insertCatalogue);
  await runSeedStep(db, 'accounts', (trx) => insertAccounts(trx, subDays(clock.now(), ACCOUNT_AGE_DAYS)));
  await extendSlots(context);
}
