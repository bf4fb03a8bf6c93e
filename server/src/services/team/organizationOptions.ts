import type { OrganizationOption, OrganizationQuery } from '@buriti/contracts/staff/organizations';
import type { Knex } from 'knex';
import type { DatabaseContext } from '../../context';
import { filterByWords } from '../../db/filterByWords';
import { fetchPageByName } from '../../db/fetchPageByName';

function fetchOptions(
  query: Knex.QueryBuilder,
  searchExpression: string,
  { q, id, cursor }: OrganizationQuery,
) {
  filterByWords(query, searchExpression, q);
  if (id) query.where({ id });
  return fetchPageByName<OrganizationOption>(query, cursor);
}

export function listProviderOptions({ db }: DatabaseContext, filters: OrganizationQuery) {
  const query = db('providers').select('id', 'name', db.raw("neighbourhood || ' · ' || city as detail"));
  return fetchOptions(query, "concat_ws(' ', name, neighbourhood, city)", filters);
}

export function listEmployerOptions({ db }: DatabaseContext, filters: OrganizationQuery) {
  return fetchOptions(db('employers').select('id', 'name', db.raw('null as detail')), 'name', filters);
}
