import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.raw(`
    create table staff (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      role text not null check (role in ('admin', 'employer', 'provider', 'analyst', 'support', 'finance')),
      employer_id uuid references employers,
      provider_id uuid references providers,
      active boolean not null default true,
      created_at timestamptz(3) not null,
      constraint staff_employer_scope check ((role = 'employer') = (employer_id is not null)),
      constraint staff_provider_scope check ((role = 'provider') = (provider_id is not null))
    );

    create table staff_sessions (
      id uuid primary key default gen_random_uuid(),
      token_hash bytea not null unique,
      staff_id uuid not null references staff on delete cascade,
      created_at timestamptz(3) not null,
      expires_at timestamptz(3) not null
    );

    -- No foreign keys, because an entry outlives the records that it names.
    create table audit_log (
      id bigint generated always as identity primary key,
      actor_type text not null check (actor_type in ('staff', 'member', 'command_line')),
      actor_id uuid,
      action text not null,
      target_type text not null,
      target_id text,
      member_id uuid,
      details jsonb not null,
      created_at timestamptz(3) not null
    );
    create index audit_log_actor_index on audit_log (actor_id, created_at, id);
    create index audit_log_member_index on audit_log (member_id, created_at, id) where member_id is not null;
  `);
}
