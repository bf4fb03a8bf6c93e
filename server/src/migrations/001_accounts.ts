import type { Knex } from 'knex';

// Timestamps have millisecond precision throughout, so that they round-trip through a JavaScript Date.
export async function up(db: Knex): Promise<void> {
  await db.raw(`
    create table employers (
      id uuid primary key default gen_random_uuid(),
      name text not null check (name <> ''),
      created_at timestamptz(3) not null default now()
    );
    create unique index employers_name_key on employers (lower(name));

    create table eligibility (
      id uuid primary key default gen_random_uuid(),
      employer_id uuid not null references employers,
      cpf text collate "C" not null check (cpf ~ '^[0-9]{11}$'),
      work_email text collate "C" not null,
      active boolean not null default true,
      activated_at timestamptz(3),
      constraint eligibility_cpf_employer_key unique (cpf, employer_id)
    );
    create index eligibility_list_index on eligibility (employer_id, work_email, id);

    create table members (
      id uuid primary key default gen_random_uuid(),
      employer_id uuid not null references employers,
      cpf text collate "C" not null,
      work_email text collate "C" not null,
      personal_email text collate "C",
      name text,
      birth_date date,
      phone text,
      city text,
      role text not null default 'member' check (role in ('member', 'analyst')),
      language text not null default 'pt-BR' check (language in ('pt-BR', 'en')),
      reminders_enabled boolean not null default true,
      disclaimer_ack_at timestamptz(3),
      created_at timestamptz(3) not null,
      unique (cpf, employer_id),
      foreign key (cpf, employer_id) references eligibility (cpf, employer_id),
      constraint members_profile_complete check (num_nulls(name, birth_date, phone, city) in (0, 4))
    );

    create table dependants (
      id uuid primary key default gen_random_uuid(),
      member_id uuid not null references members on delete cascade,
      name text not null,
      birth_date date not null,
      relationship text not null,
      cpf text check (cpf ~ '^[0-9]{11}$'),
      created_at timestamptz(3) not null
    );
    create index dependants_member_index on dependants (member_id, created_at, id);

    create table member_sessions (
      id uuid primary key default gen_random_uuid(),
      token_hash bytea not null unique,
      member_id uuid not null references members on delete cascade,
      device_name text,
      created_at timestamptz(3) not null,
      expires_at timestamptz(3) not null
    );
    create index member_sessions_member_index on member_sessions (member_id);

    create table one_time_codes (
      subject_hash bytea primary key,
      code_hash bytea not null,
      attempt_count integer not null,
      expires_at timestamptz(3) not null
    );

    create table rate_counters (
      key_hash bytea primary key,
      hit_count integer not null,
      expires_at timestamptz(3) not null
    );

    create table idempotency_keys (
      key_hash bytea primary key,
      request_hash bytea not null,
      resource_id uuid not null,
      expires_at timestamptz(3) not null
    );
  `);
}
