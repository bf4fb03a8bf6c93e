import type { Knex } from 'knex';
import { fetchPage } from './pagination';

export function fetchPageByName<Row extends { id: string; name: string }>(
  query: Knex.QueryBuilder,
  cursor: string | undefined,
) {
  return fetchPage<Row>(query, {
    cursor,
    sortKeys: [
      { column: 'name', property: 'name', type: 'text' },
      { column: 'id', property: 'id', type: 'uuid' },
    ],
    direction: 'asc',
  });
}
