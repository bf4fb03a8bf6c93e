import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.raw(`
    create table support_threads (
      member_id uuid primary key references members on delete cascade,
      last_sequence integer not null,
      last_message_at timestamptz(3) not null,
      read_sequence integer not null default 0 check (read_sequence <= last_sequence),
      notified_sequence integer not null default 0,
      waiting_since timestamptz(3)
    );
    create index support_threads_waiting_index on support_threads (waiting_since, member_id)
      where waiting_since is not null;
    create index support_threads_answered_index on support_threads (last_message_at, member_id)
      where waiting_since is null;

    create table support_messages (
      id uuid primary key default gen_random_uuid(),
      member_id uuid not null references support_threads on delete cascade,
      sequence integer not null,
      client_id uuid,
      from_staff boolean not null,
      body text not null check (body <> ''),
      wait_seconds integer check (wait_seconds is null or from_staff),
      sent_at timestamptz(3) not null,
      unique (member_id, sequence)
    );
    create index support_messages_wait_index on support_messages (sent_at) include (wait_seconds)
      where wait_seconds is not null;

    create table sign_in_alerts (
      id uuid primary key default gen_random_uuid(),
      session_id uuid not null references member_sessions on delete cascade,
      device_name text,
      signed_in_at timestamptz(3) not null
    );
    create index sign_in_alerts_session_index on sign_in_alerts (session_id, signed_in_at);

    create table email_change_notices (
      id uuid primary key,
      member_id uuid not null references members on delete cascade,
      recipient text not null
    );
    create index email_change_notices_member_index on email_change_notices (member_id);

    create extension if not exists pg_trgm;
    create extension if not exists unaccent;
    create function build_member_search_text(name text, work_email text, personal_email text) returns text
      language sql immutable parallel safe
      return lower(unaccent('unaccent', concat_ws(' ', name, work_email, personal_email)));
    -- Stored, because a search for common words may test every row, and unaccent is slow.
    alter table members add column search_text text
      generated always as (build_member_search_text(name, work_email, personal_email)) stored;
    create index members_search_index on members using gin (search_text gin_trgm_ops);
    create index members_created_index on members (created_at, id);
    create index members_analyst_index on members (created_at, id) where role = 'analyst';
  `);
}
