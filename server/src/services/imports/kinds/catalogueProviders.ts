import type { Refusal } from '@buriti/contracts/staff/imports';
import type { Knex } from 'knex';
import { refuseRows } from '../staging';

// A version is one distinct set of provider values in the file, with the lines that carry it.
const CREATE_VERSIONS = `
  create temporary table import_versions on commit drop as
  select min(line) as first_line, array_agg(line) as lines,
    build_provider_key(provider_name, address, city) as provider_key, provider_code as code,
    provider_name as name, address, neighbourhood, city, lat, lng, phone, time_zone, default_time_zone
  from import_rows
  group by provider_code, provider_name, address, neighbourhood, city, lat, lng, phone, time_zone, default_time_zone;
  analyze import_versions (first_line, provider_key, code)`;

// A version without a code takes the one code that the file gives to the same name, address and city.
// A new code is given to the stored provider of that name, address and city, if that provider has none.
const CREATE_MATCHES = `
  create temporary table import_matches on commit drop as
  with file_keys as (
    select provider_key, min(code) as code, count(distinct code) as code_count
    from import_versions group by provider_key
  ), stored_keys as (
    select provider_key, (array_agg(providers.id))[1] as id, min(providers.code) as code, count(*) as provider_count
    from file_keys join providers on build_provider_key(name, address, city) = provider_key
    group by provider_key
  ), matches as (
    select first_line, effective.code,
      coalesce('code ' || effective.code, 'key ' || provider_key) as reference,
      versions.code is null
        and (code_count > 1 or (code_count = 0 and coalesce(provider_count, 0) > 1)) as is_ambiguous,
      case
        when by_code.id is not null then by_code.id
        when code_count = 0 then stored_keys.id
        when code_count = 1 and provider_count = 1 and stored_keys.code is null then stored_keys.id
      end as stored_id
    from import_versions as versions
    join file_keys using (provider_key)
    left join stored_keys using (provider_key)
    cross join lateral (select coalesce(versions.code, file_keys.code) as code) as effective
    left join providers as by_code on by_code.code = effective.code
  ), provider_ids as materialized (
    select reference, coalesce(min(stored_id::text)::uuid, gen_random_uuid()) as provider_id
    from matches group by reference
  )
  select first_line, code, is_ambiguous, provider_id from matches join provider_ids using (reference);
  analyze import_matches`;

const SELECT_AMBIGUOUS = `
  select unnest(lines) as line, null as value
  from import_matches join import_versions using (first_line) where is_ambiguous`;

const COMPARED_VALUES = [
  ['prestador', 'build_match_key(name)'],
  ['endereco', 'build_match_key(address)'],
  ['bairro', 'build_match_key(neighbourhood)'],
  ['cidade', 'city'],
  ['latitude', 'lat'],
  ['longitude', 'lng'],
  ['telefone', 'phone'],
  ['fuso', 'time_zone'],
] as const;

function buildConflictSql(valueSql: string): string {
  return `
    with distinct_values as (
      select provider_id, min(first_line) as line
      from import_matches join import_versions using (first_line)
      where provider_id in (select provider_id from import_matches group by provider_id having count(*) > 1)
      group by provider_id, ${valueSql} having count(${valueSql}) > 0
    ), conflicts as (
      select provider_id, min(line) || ', ' || max(line) as value
      from distinct_values group by provider_id having count(*) > 1
    ), removed as (
      delete from import_matches using conflicts where conflicts.provider_id = import_matches.provider_id
      returning first_line, value
    )
    select unnest(lines) as line, value from removed join import_versions using (first_line)`;
}

const CREATE_ROW_PROVIDERS = `
  create temporary table import_row_providers on commit drop as
  select unnest(lines) as line, provider_id from import_matches join import_versions using (first_line);
  analyze import_row_providers`;

// A voucher works only at the provider that it was sold for.
const SELECT_MOVED_WITH_BOOKINGS = `
  select line, providers.name as value
  from import_rows
  join import_row_providers as target using (line)
  join offers using (code)
  join providers on providers.id = offers.provider_id
  where target.provider_id <> offers.provider_id and exists (
    select from bookings
    where bookings.provider_id = offers.provider_id and bookings.offer_id = offers.id
      and status in ('pending_payment', 'confirmed') and not no_show
  )`;

// The remaining versions of a provider differ only in spelling and in blanks. The first spelling is used.
const CREATE_PROVIDER_PLAN = `
  create temporary table import_providers on commit drop as
  with merged as (
    select provider_id as id, min(first_line) as first_line, min(matches.code) as code,
      min(phone) as phone, min(time_zone) as time_zone
    from import_matches as matches join import_versions using (first_line)
    where provider_id in (select provider_id from import_row_providers join import_rows using (line))
    group by provider_id
  )
  select id, target.*,
    case
      when stored.id is null then 'added'
      when row(target.*) is distinct from row(stored.code, stored.name, stored.address, stored.neighbourhood,
        stored.city, stored.lat, stored.lng, stored.phone, stored.time_zone) then 'changed'
      else 'unchanged'
    end as outcome
  from merged
  join import_versions as version using (first_line)
  left join providers as stored using (id)
  cross join lateral (
    select coalesce(merged.code, stored.code) as code, version.name, version.address, version.neighbourhood,
      version.city, version.lat, version.lng, coalesce(merged.phone, stored.phone) as phone,
      coalesce(
        merged.time_zone,
        case when right(stored.city, 2) = right(version.city, 2) then stored.time_zone end,
        version.default_time_zone
      ) as time_zone
  ) as target;
  analyze import_providers (id, outcome)`;

/**
 * Decides which provider each row means. Creates the temporary tables `import_row_providers`, which maps a
 * line to a provider id, and `import_providers`, which holds the new values and the outcome of each provider.
 */
export async function planProviders(trx: Knex.Transaction): Promise<Refusal[]> {
  await trx.raw(CREATE_VERSIONS);
  await trx.raw(CREATE_MATCHES);
  const ambiguous = await refuseRows(trx, [
    { cause: 'ambiguous_provider', column: 'prestador', sql: SELECT_AMBIGUOUS },
  ]);
  await trx.raw('delete from import_matches where is_ambiguous');
  const conflicting = await refuseRows(
    trx,
    COMPARED_VALUES.map(([column, valueSql]) => ({
      cause: 'conflicting_provider',
      column,
      sql: buildConflictSql(valueSql),
    })),
  );
  await trx.raw(CREATE_ROW_PROVIDERS);
  const moved = await refuseRows(trx, [
    { cause: 'offer_has_bookings', column: 'prestador', sql: SELECT_MOVED_WITH_BOOKINGS },
  ]);
  await trx.raw(CREATE_PROVIDER_PLAN);
  return [...ambiguous, ...conflicting, ...moved];
}

export async function saveProviders(trx: Knex.Transaction): Promise<void> {
  await trx.raw(`
    update providers
    set (code, name, address, neighbourhood, city, lat, lng, phone, time_zone) = (plan.code, plan.name,
      plan.address, plan.neighbourhood, plan.city, plan.lat, plan.lng, plan.phone, plan.time_zone)
    from import_providers as plan where plan.id = providers.id and plan.outcome = 'changed';

    insert into providers (id, code, name, address, neighbourhood, city, lat, lng, phone, time_zone)
    select id, code, name, address, neighbourhood, city, lat, lng, phone, time_zone
    from import_providers where outcome = 'added'`);
}
