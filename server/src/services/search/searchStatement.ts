import type { Category } from '@buriti/contracts/api/offers';
import { PAGE_SIZE } from '../../db/pagination';
import { defineStatement } from '../../db/statement';
import { OFFER_SUMMARY_COLUMNS, type OfferSummaryRow } from '../offers/offerSummaries';
import { SEARCH_VERSION_SQL } from './indexing/currentIndex';

/** Exceeds every chord of the unit sphere, so telemedicine sorts last. A price sort gives it to all offers. */
export const NO_DISTANCE = 3;

const ROW_LIMIT = PAGE_SIZE + 1;
const KEY_TYPES = { service_id: 'integer', provider_id: 'uuid', category: 'text' };

/** The properties of a search that change its SQL. Each combination is one prepared statement. */
export interface SearchShape {
  /** The leading column of the index that finds the offers. */
  keyColumn: keyof typeof KEY_TYPES;
  /** How on-site offers are read: by price, by sorting all by distance, or from the nearest providers. */
  scan: 'cheapest' | 'sorted' | 'nearest';
  filtersServices: boolean;
  filtersProviders: boolean;
  filtersCity: boolean;
  includesRemote: boolean;
}

export interface SearchKeys {
  /** Values of `keyColumn` for offers that take place at the provider, and for telemedicine. */
  onSiteKeys: string[] | number[];
  remoteKeys: string[] | number[];
  onSiteCategories: Category[];
  serviceIds: number[];
  providerIds: string[];
}

interface SearchBindings extends SearchKeys {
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
const ORIGIN_SQL = '(select get_position(:lat, :lng))';

const AFTER_CURSOR_SQL = `(distance, price_cents, offer_id) >
  (select cast(:afterDistance as float8), cast(:afterPrice as integer), cast(:afterId as uuid))`;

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

/** Measures the distance of every match. `offset 0` keeps the planner from computing it twice. */
function buildSortedSql(shape: SearchShape): string {
  const { keyColumn } = shape;
  return `select * from (
      select position <-> ${ORIGIN_SQL} as distance, price_cents, offer_id from search_entries
      where ${keyColumn} = any (${buildArraySql('onSiteKeys', KEY_TYPES[keyColumn])})${buildOnSiteFilters(shape)}
      offset 0
    ) measured
    where ${AFTER_CURSOR_SQL}`;
}

/** Visits providers, nearest first, until the page is full. */
function buildNearestSql(shape: SearchShape): string {
  const hasProviderKeys = shape.keyColumn === 'provider_id';
  const providerFilters =
    (hasProviderKeys ? ` and id = any (${buildArraySql('onSiteKeys', KEY_TYPES.provider_id)})` : '') +
    (shape.filtersCity ? ` and city = ${CITY_SQL}` : '');
  const entryFilters =
    (hasProviderKeys ? '' : buildFilterSql(shape.keyColumn, 'onSiteKeys')) +
    buildOnSiteFilters({ ...shape, filtersCity: false });
  return `select distance, cheapest.*
    from (select id, city, get_position(lat, lng) <-> ${ORIGIN_SQL} as distance from providers) nearest, lateral (
      select price_cents, offer_id from search_entries
      where provider_id = nearest.id${entryFilters} and ${AFTER_CURSOR_SQL}
      order by price_cents, offer_id limit ${ROW_LIMIT}
    ) cheapest
    where distance >= (select cast(:afterDistance as float8))${providerFilters}
    order by distance fetch first ${ROW_LIMIT} rows with ties`;
}

function buildOnSiteSql(shape: SearchShape): string {
  switch (shape.scan) {
    case 'cheapest':
      return buildCheapestSql(shape, 'onSiteKeys', buildOnSiteFilters(shape));
    case 'sorted':
      return buildSortedSql(shape);
    case 'nearest':
      return buildNearestSql(shape);
  }
}

function buildSearchSql(shape: SearchShape): string {
  const onSiteSql = buildOnSiteSql(shape);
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
  const name = `search_${Object.values(shape).join('_')}`;
  const statement: SearchStatement =
    statementsByName.get(name) ?? defineStatement(name, buildSearchSql(shape).replace(/\s+/g, ' '));
  statementsByName.set(name, statement);
  return statement;
}
