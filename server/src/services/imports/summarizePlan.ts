import { IMPORT_COLUMNS, type ImportKind } from '@buriti/contracts/staff/importColumns';
import type { ImportSample, SampleValue } from '@buriti/contracts/staff/imports';
import type { Knex } from 'knex';
import { requireFound } from '../../errors';
import { selectRows } from './staging';

const SAMPLES_PER_OUTCOME = 5;

interface SampleRow extends Omit<ImportSample, 'changes'> {
  before: Record<string, SampleValue>;
  after: Record<string, SampleValue>;
}

export async function countOutcomes(trx: Knex.Transaction) {
  const [counts] = await selectRows<Record<'addedCount' | 'changedCount' | 'unchangedCount', number>>(
    trx,
    `select count(*) filter (where outcome = 'added') as "addedCount",
       count(*) filter (where outcome = 'changed') as "changedCount",
       count(*) filter (where outcome = 'unchanged') as "unchangedCount"
     from import_plan`,
  );
  return requireFound(counts);
}

export async function listSamples(
  trx: Knex.Transaction,
  kind: ImportKind,
  sampleSql: string,
): Promise<ImportSample[]> {
  const rows = await selectRows<SampleRow>(
    trx,
    `with sample as (
       (select * from import_plan where outcome = 'changed' order by line limit :limit)
       union all
       (select * from import_plan where outcome = 'added' order by line limit :limit)
     )
     ${sampleSql} order by line`,
    { limit: SAMPLES_PER_OUTCOME },
  );
  const { required, optional } = IMPORT_COLUMNS[kind];
  return rows.map(({ before, after, ...sample }) => ({
    ...sample,
    changes: [...required, ...optional]
      .map((column) => ({ column, before: before[column] ?? null, after: after[column] ?? null }))
      .filter((change) => change.before !== change.after),
  }));
}
