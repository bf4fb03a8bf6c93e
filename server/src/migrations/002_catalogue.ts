import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.raw(`
    create table providers (
      id uuid primary key default gen_random_uuid(),
      code text collate "C" unique,
      name text not null,
      address text not null,
      neighbourhood text not null,
      city text not null,
      lat double precision not null check (lat between -90 and 90),
      lng double precision not null check (lng between -180 and 180),
      phone text,
      time_zone text not null,
      registration text,
      joining_instructions text
    );
    create index providers_name_index on providers (name, id);

    create table offers (
      id uuid primary key default gen_random_uuid(),
      code text collate "C" not null unique,
      provider_id uuid not null references providers,
      category text not null check (
        category in ('consultation', 'lab', 'imaging', 'procedure', 'surgery', 'telemedicine', 'wellness')
      ),
      name text not null,
      specialty text,
      description text not null default '',
      prep_notes text not null default '',
      private_price_cents integer not null check (private_price_cents >= 0),
      member_price_cents integer not null check (member_price_cents >= 0),
      financeable boolean not null default false,
      surgery_type_code text,
      tuss_code text,
      walk_in boolean not null default false,
      active boolean not null default true,
      visible boolean not null generated always as (
        active and member_price_cents > 0 and member_price_cents <= private_price_cents
      ) stored
    );
    create index offers_provider_index on offers (provider_id);

    create table surgery_types (
      code text primary key,
      name text not null,
      premium_cents integer check (premium_cents > 0)
    );

    create table slots (
      id uuid primary key default gen_random_uuid(),
      offer_id uuid not null references offers,
      starts_at timestamptz(3) not null,
      capacity integer not null,
      booked integer not null default 0,
      cancelled_at timestamptz(3),
      -- Covers availability, so that finding an offer's next free slot does not read the table.
      constraint slots_offer_start_key unique (offer_id, starts_at) include (id, capacity, booked, cancelled_at),
      constraint slots_not_oversold check (booked between 0 and capacity)
    );

    create table financing_partners (
      id uuid primary key default gen_random_uuid(),
      name text not null,
      summary text not null,
      url text not null check (url like 'https://%'),
      categories text[] not null
    );
  `);
}
