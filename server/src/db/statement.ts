import type { Knex } from 'knex';

/**
 * Defines a named prepared statement, which PostgreSQL parses once per connection. Use it on hot paths,
 * and the query builder elsewhere. `sql` takes `:name` bindings; `name` must be unique in the server.
 * List the columns in place of `*`: a prepared `*` fails once a migration adds a column.
 */
export function defineStatement<Bindings extends Record<keyof Bindings, Knex.Value>, Row>(
  name: string,
  sql: string,
) {
  return async function runStatement(db: Knex, bindings: Bindings): Promise<Row[]> {
    const result = await db.raw<{ rows: Row[] }>(sql, bindings).options({ name });
    return result.rows;
  };
}
