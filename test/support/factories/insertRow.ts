import type { Knex } from 'knex';
import type { Tables } from 'knex/types/tables';

export async function insertRow<Name extends keyof Tables>(
  db: Knex,
  table: Name,
  values: Partial<Tables[Name]>,
): Promise<Tables[Name]> {
  const rows: unknown[] = await db(table as string)
    .insert(values)
    .returning('*');
  return rows[0] as Tables[Name];
}
