import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.raw(`
    create table slot_patterns (
      id uuid primary key,
      offer_id uuid not null references offers,
      weekdays smallint[] not null check (weekdays <> '{}' and weekdays <@ '{1,2,3,4,5,6,7}'),
      start_time time not null,
      end_time time not null check (end_time > start_time),
      interval_minutes integer not null check (interval_minutes > 0),
      capacity integer not null check (capacity > 0),
      generated_through date not null
    );
    create index slot_patterns_offer_index on slot_patterns (offer_id);

    alter table slots add column pattern_id uuid references slot_patterns on delete set null;
    create index slots_pattern_index on slots (pattern_id) where pattern_id is not null;

    create table closed_days (
      provider_id uuid not null references providers,
      day date not null,
      primary key (provider_id, day)
    );

    create index bookings_reception_index on bookings (provider_id, coalesce(starts_at, completed_at), id)
      where status in ('confirmed', 'completed');
  `);
}
