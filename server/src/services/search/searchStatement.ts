import type { Category } from '@buriti/contracts/api/offers';
import { PAGE_SIZE } from '../../db/pagination';
import { defineStatement } from '../../db/statement';
import { OFFER_SUMMARY_COLUMNS, type OfferSummaryRow } from '../offers/offerSummaries';
import { SEARCH_VERSION_SQL } from './indexing/currentIndex';

/** Exceeds every chord of the unit sphere, so telemedicine sorts last. A price sort gives it to all offers. */
export const NO_DISTANCE = 3;

const ROW_LIMIT = PAGE_SIZE + 1;
/** Up to this many matches are sorted by distance. With more, visiting the nearest providers is cheaper. */
const MAX_SORTED_MATCHES = 500;
const KEY_TYPES = { service_id: 'integer', provider_id: 'uuid', category: 'text' };

/** The properties of a search that change its SQL. Each combination is one prepared statement. */
export interface SearchShape {
  /** The leading column of the index that finds the offers. */
  keyColumn: keyof typeof KEY_TYPES;
  filtersServices: boolean;
  filtersProviders: boolean;
  filtersCity: boolean;
  includesRemote: boolean;
  sortsByDistance: boolean;
}

interface SearchBindings {
  /** Values of `keyColumn` for offers that take place at the provider, and for telemedicine. */
  onSiteKeys: string[] | number[];
  remoteKeys: string[] | number[];
  onSiteCategories: Category[];
  serviceIds: number[];
  providerIds: string[];
  city: string;
  lat: number;
  lng: number;
  afterDistance: number;
  afterPrice: number;
  /** `afterPrice` once the pages have reached the offers with no distance, and 0 before. */
  afterCheapestPrice: number;
  afterId: string;
  now: Date;
}

type SearchResultRow = OfferSummaryRow & { distance: number };

// A subquery hides a bound value from the planner, which would otherwise replan every execution.
const CITY_SQL = '(select cast(:city as text))';

function buildArraySql(binding: keyof SearchBindings, type: string): string {
  return `cast((select cast(:${binding} as ${type}[])) as ${type}[])`;
}

// `is true` keeps the list a hashed filter. As a join, it could displace the ordered index scan.
function buildFilterSql(column: keyof typeof KEY_TYPES, binding: keyof SearchBindings): string {
  return ` and (${column} in (select unnest(${buildArraySql(binding, KEY_TYPES[column])}))) is true`;
}

function buildMatchFilters(shape: SearchShape): string {
  return (
    (shape.filtersServices ? buildFilterSql('service_id', 'serviceIds') : '') +
    (shape.filtersProviders ? buildFilterSql('provider_id', 'providerIds') : '')
  );
}

function buildOnSiteFilters(shape: SearchShape): string {
  return (
    buildMatchFilters(shape) +
    (shape.keyColumn === 'provider_id' ? buildFilterSql('category', 'onSiteCategories') : '') +
    (shape.filtersCity ? ` and city = ${CITY_SQL}` : '')
  );
}

function buildRemoteFilters(shape: SearchShape): string {
  const categoryFilter = shape.keyColumn === 'provider_id' ? " and (category = 'telemedicine') is true" : '';
  return buildMatchFilters(shape) + categoryFilter;
}

/** Takes one page for each key from an index that is ordered by price. */
function buildCheapestSql({ keyColumn }: SearchShape, keys: keyof SearchBindings, filters: string): string {
  return `select cast(${NO_DISTANCE} as float8) as distance, cheapest.*
    from unnest(${buildArraySql(keys, KEY_TYPES[keyColumn])}) as keys (key), lateral (
      select price_cents, offer_id from search_entries
      where ${keyColumn} = key${filters} and (price_cents, offer_id) > ((select cast(:afterCheapestPrice as integer)), :afterId)
      order by price_cents, offer_id limit ${ROW_LIMIT}
    ) cheapest`;
}

/** Sorts the matches if they are few. Otherwise visits providers, nearest first, until the page is full. */
function buildNearestSql(shape: SearchShape): string {
  const { keyColumn } = shape;
  return `with origin as materialized (select get_position(:lat, :lng)),
    previous (distance, price_cents, offer_id) as materialized (
      select cast(:afterDistance as float8), cast(:afterPrice as integer), cast(:afterId as uuid)
    ),
    matches as materialized (
      select position, price_cents, offer_id from search_entries
      where ${keyColumn} = any (${buildArraySql('onSiteKeys', KEY_TYPES[keyColumn])})${buildOnSiteFilters(shape)}
      limit ${MAX_SORTED_MATCHES + 1}
    )
    select * from (select position <-> (table origin) as distance, price_cents, offer_id from matches) measured
    where (select count(*) from matches) <= ${MAX_SORTED_MATCHES}
      and (distance, price_cents, offer_id) > (table previous)
    union all (
      select distance, cheapest.* from (
        select id, get_position(lat, lng) <-> (table origin) as distance from providers
        ${shape.filtersCity ? `where city = ${CITY_SQL}` : ''}
      ) nearest, lateral (
        select price_cents, offer_id from search_entries
        where provider_id = nearest.id${buildFilterSql(keyColumn, 'onSiteKeys')}
          ${buildOnSiteFilters({ ...shape, filtersCity: false })}
          and (distance, price_cents, offer_id) > (table previous)
        order by price_cents, offer_id limit ${ROW_LIMIT}
      ) cheapest
      where (select count(*) from matches) > ${MAX_SORTED_MATCHES}
        and distance >= (select distance from previous)
      order by distance fetch first ${ROW_LIMIT} rows with ties
    )`;
}

function buildSearchSql(shape: SearchShape): string {
  const onSiteSql = shape.sortsByDistance
    ? buildNearestSql(shape)
    : buildCheapestSql(shape, 'onSiteKeys', buildOnSiteFilters(shape));
  const remoteSql = buildCheapestSql(shape, 'remoteKeys', buildRemoteFilters(shape));
  return `select ${SEARCH_VERSION_SQL} as version, array_to_json(array(
      select result from (
        select distance, ${OFFER_SUMMARY_COLUMNS}
        from (
          select * from (${onSiteSql}) on_site ${shape.includesRemote ? `union all ${remoteSql}` : ''}
          order by distance, price_cents, offer_id limit ${ROW_LIMIT}
        ) page
        join offers on offers.id = page.offer_id
        join providers on providers.id = offers.provider_id
        order by distance, page.price_cents, page.offer_id
      ) result
    )) as offers`;
}

type SearchStatement = ReturnType<
  typeof defineStatement<SearchBindings, { version: number; offers: SearchResultRow[] }>
>;

const statementsByName = new Map<string, SearchStatement>();

export function getSearchStatement(shape: SearchShape): SearchStatement {
  const name = `search_offers_${Object.values(shape).join('_')}`;
  const statement: SearchStatement =
    statementsByName.get(name) ?? defineStatement(name, buildSearchSql(shape).replace(/\s+/g, ' '));
  statementsByName.set(name, statement);
  return statement;
}
