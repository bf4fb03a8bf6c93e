import type { Knex } from 'knex';

export async function createSeedStepsTable(db: Knex): Promise<void> {
  await db.raw('create table if not exists dev_seed_steps (name text primary key)');
}

/** Records `stepName`, and returns false if it was already recorded. */
export async function claimSeedStep(db: Knex, stepName: string): Promise<boolean> {
  const insertedRows = await db('dev_seed_steps')
    .insert({ name: stepName })
    .onConflict()
    .ignore()
    .returning('name');
  return insertedRows.length > 0;
}

/** Runs `insertRows` once for each database, so that a restart restores nothing that was edited or deleted. */
export async function runSeedStep(
  db: Knex,
  stepName: string,
  insertRows: (trx: Knex) => Promise<void>,
): Promise<void> {
  await db.transaction(async (trx) => {
    if (await claimSeedStep(trx, stepName)) await insertRows(trx);
  });
}
