import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.raw(String.raw`
    -- Imports compare names and codes by this key, which ignores letter case, accents and separators.
    create function build_match_key(value text) returns text
    language sql immutable parallel safe
    return btrim(regexp_replace(
      lower(regexp_replace(normalize(value, nfd), '[\u0300-\u036f]', '', 'g')), '[\s.,_-]+', ' ', 'g'
    ));

    create function build_provider_key(name text, address text, city text) returns text
    language sql immutable parallel safe
    return build_match_key(name) || '|' || build_match_key(address) || '|' || city;

    create index providers_key_index on providers using hash (build_provider_key(name, address, city));
    create index employers_list_index on employers (name, id);
    create index eligibility_totals_index on eligibility (employer_id, active, activated_at);
  `);
}
