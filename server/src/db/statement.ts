import type { Knex } from 'knex';

/** Matches `:name`, but not a `::type` cast. */
const BINDING_PATTERN = /(?<![:\w]):([a-z]\w*)/gi;

/**
 * Defines a named prepared statement, which PostgreSQL parses once per connection. Use it on hot paths,
 * and the query builder elsewhere. `sql` takes `:name` bindings; `name` must be unique in the server.
 * List the columns in place of `*`: a prepared `*` fails once a migration adds a column.
 */
export function defineStatement<Bindings extends Record<keyof Bindings, Knex.Value>, Row>(
  name: string,
  sql: string,
) {
  // Numbered once here. Knex would do it on every call, and send a value once for each of its uses.
  const bindingNames: (keyof Bindings)[] = [];
  const numberedSql = sql.replace(BINDING_PATTERN, (_match, bindingName: keyof Bindings) => {
    if (!bindingNames.includes(bindingName)) bindingNames.push(bindingName);
    return `$${bindingNames.indexOf(bindingName) + 1}`;
  });

  return async function runStatement(db: Knex, bindings: Bindings): Promise<Row[]> {
    const values = bindingNames.map((bindingName) => bindings[bindingName]);
    const result = await db.raw<{ rows: Row[] }>(numberedSql).options({ name, values });
    return result.rows;
  };
}
