import { pipeline } from 'node:stream/promises';
import type { RowCause } from '@buriti/contracts/staff/importCauses';
import type { ImportColumn } from '@buriti/contracts/staff/importColumns';
import type { Refusal } from '@buriti/contracts/staff/imports';
import type { Knex } from 'knex';
import type pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import type { Importer, StagedValues } from './importer';
import type { ImportFile } from './reader/openFile';
import { readRecords } from './reader/readRecords';

const COPY_ESCAPES: Record<string, string> = { '\\': '\\\\', '\t': '\\t', '\n': '\\n', '\r': '\\r' };

function formatCopyValue(value: StagedValues[string] = null): string {
  if (value === null) return '\\N';
  if (typeof value !== 'string') return String(value);
  return value.replace(/[\\\t\n\r]/g, (character) => COPY_ESCAPES[character] ?? character);
}

export async function selectRows<Row>(db: Knex, sql: string, bindings: Knex.ValueDict = {}): Promise<Row[]> {
  return (await db.raw<{ rows: Row[] }>(sql, bindings)).rows;
}

/** Queues imports that write the same records, so that a plan is still true when it is applied. */
export async function lockImportScope(trx: Knex.Transaction, scope: string): Promise<void> {
  await trx.raw('select pg_advisory_xact_lock(hashtextextended(?, 0))', [`import:${scope}`]);
}

/** Parses `file` and streams its good rows into the temporary table `import_rows`. */
export async function stageRows(trx: Knex.Transaction, file: ImportFile, importer: Importer) {
  const columns = Object.keys(importer.stagedColumns);
  const refusals: Refusal[] = [];
  let skippedCount = 0;

  async function* generateCopyText(): AsyncGenerator<string> {
    for await (const results of readRecords(file, importer.parseRow)) {
      let text = '';
      for (const result of results) {
        if (result.status === 'parsed') {
          text += `${result.line}\t${columns.map((column) => formatCopyValue(result.values[column])).join('\t')}\n`;
        } else if (result.status === 'refused') {
          refusals.push(result.refusal);
          importer.noteRefusedRow?.(result.refusal.line, result.cells);
        } else {
          skippedCount += 1;
        }
      }
      if (text !== '') yield text;
    }
  }

  const definitions = Object.entries(importer.stagedColumns).map(([name, type]) => `${name} ${type}`);
  await trx.raw(
    `create temporary table import_rows (line integer, ${definitions.join(', ')}) on commit drop`,
  );
  // The client of a transaction always returns the transaction's own connection.
  const connection = (await (trx.client as Knex.Client).acquireConnection()) as pg.Client;
  await pipeline(generateCopyText, connection.query(copyFrom('copy import_rows from stdin')));
  await trx.raw('create unique index on import_rows (line)');
  return { refusals, skippedCount };
}

export interface RefusalRule {
  cause: RowCause;
  column: ImportColumn | null;
  /** Selects the `line` of each row to refuse, and the `value` for the text of the cause. */
  sql: string;
}

/** Deletes the rows that match `rules` from `import_rows`. A row is reported under the first rule it matches. */
export async function refuseRows(
  trx: Knex.Transaction,
  rules: RefusalRule[],
  bindings: Knex.ValueDict = {},
): Promise<Refusal[]> {
  let refusals: Refusal[] = [];
  for (const { cause, column, sql } of rules) {
    const rows = await selectRows<Pick<Refusal, 'line' | 'value'>>(trx, sql, bindings);
    if (rows.length === 0) continue;
    await trx.raw('delete from import_rows where line in (select unnest(?::integer[]))', [
      rows.map(({ line }) => line),
    ]);
    refusals = refusals.concat(rows.map(({ line, value }) => ({ line, column, cause, value })));
  }
  return refusals;
}

/** Keeps the first of identical rows. Rows for one record that differ are all refused, since none is surer. */
export async function removeDuplicates(trx: Knex.Transaction, importer: Importer) {
  const { recordKeySql, comparedColumns = Object.keys(importer.stagedColumns) } = importer;
  await trx.raw(`
    create temporary table import_duplicates on commit drop as
    select record_key, first_line, unnest(lines) as line
    from (
      select ${recordKeySql} as record_key, min(line) as first_line, array_agg(line) as lines
      from import_rows group by record_key having count(*) > 1
    ) as records`);
  const refusals = await refuseRows(trx, [
    {
      cause: 'conflicting_rows',
      column: null,
      sql: `
        with versions as (
          select first_line, min(line) as line
          from import_duplicates join import_rows using (line)
          group by first_line, ${comparedColumns.join(', ')}
        ), conflicts as (
          select first_line, min(line) || ', ' || max(line) as value
          from versions group by first_line having count(*) > 1
        )
        select line, value from import_duplicates join conflicts using (first_line)`,
    },
  ]);
  const duplicateCount = await trx('import_rows')
    .whereRaw('line in (select line from import_duplicates where line <> first_line)')
    .delete();
  return { refusals, duplicateCount };
}
