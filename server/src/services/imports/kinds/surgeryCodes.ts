import type { Knex } from 'knex';

/**
 * Creates the temporary table `import_surgery_codes`, which maps each `spelling` of a surgery type in
 * `tableName` to the `code` of the stored type that it means. An exact match is preferred.
 */
export async function matchSurgeryCodes(
  trx: Knex.Transaction,
  tableName: 'import_rows' | 'offers',
): Promise<void> {
  await trx.raw(`
    drop table if exists pg_temp.import_surgery_codes;
    create temporary table import_surgery_codes on commit drop as
    select distinct on (spelling) spelling, code
    from (select distinct surgery_type_code as spelling from ${tableName}) as spellings
    join surgery_types on build_match_key(code) = build_match_key(spelling)
    order by spelling, code = spelling desc, code`);
}
