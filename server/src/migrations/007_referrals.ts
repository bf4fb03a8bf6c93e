import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.raw(`
    create table referrals (
      id uuid primary key default gen_random_uuid(),
      member_id uuid not null references members on delete cascade,
      patient_type text not null check (patient_type in ('self', 'dependant')),
      dependant_id uuid references dependants on delete set null,
      note text,
      status text not null default 'draft' check (
        status in ('draft', 'submitted', 'in_review', 'options_ready', 'unclear', 'closed')
      ),
      submission_count integer not null default 0,
      analyst_note text,
      matched_offer_ids uuid[] not null default '{}',
      -- No foreign key, because an analyst is either a member or a staff user.
      claimed_by uuid,
      created_at timestamptz(3) not null,
      submitted_at timestamptz(3),
      claimed_at timestamptz(3),
      answered_at timestamptz(3),
      closed_at timestamptz(3),
      constraint referrals_submitted_unless_draft check ((status = 'draft') = (submitted_at is null)),
      constraint referrals_review_has_claim check (status <> 'in_review' or num_nulls(claimed_by, claimed_at) = 0),
      constraint referrals_options_have_offer check (status <> 'options_ready' or matched_offer_ids <> '{}'),
      constraint referrals_unclear_has_note check (status <> 'unclear' or analyst_note is not null)
    );
    create index referrals_member_index on referrals (member_id, created_at, id);
    create index referrals_dependant_index on referrals (dependant_id) where dependant_id is not null;
    create index referrals_queue_index on referrals (submitted_at, id) where status in ('submitted', 'in_review');
    create index referrals_answered_index on referrals (answered_at, id) include (submitted_at)
      where answered_at is not null;
    create index referrals_uploading_index on referrals (created_at) where status in ('draft', 'unclear');

    create table referral_files (
      id uuid primary key,
      upload_order bigint generated always as identity,
      referral_id uuid not null references referrals on delete cascade,
      storage_id uuid not null,
      submission_number integer not null,
      content_type text not null check (content_type in ('image/jpeg', 'image/png', 'application/pdf')),
      page_count integer not null check (page_count > 0),
      byte_count integer not null,
      created_at timestamptz(3) not null
    );
    create index referral_files_referral_index on referral_files (referral_id, upload_order);

    -- Every object in the file storage is named by a row of either referral_files or this table.
    create table storage_deletions (
      storage_id uuid primary key,
      page_count integer not null,
      due_at timestamptz(3) not null default '-infinity',
      started boolean not null default false
    );

    -- A trigger, so that cascaded deletes are covered too.
    create function schedule_storage_deletion() returns trigger language plpgsql as $$
    begin
      insert into storage_deletions (storage_id, page_count) values (old.storage_id, old.page_count);
      return null;
    end $$;
    create trigger referral_files_deleted after delete on referral_files
      for each row execute function schedule_storage_deletion();
  `);
}
