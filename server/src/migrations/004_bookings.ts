import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.raw(`
    create table bookings (
      id uuid primary key default gen_random_uuid(),
      member_id uuid references members,
      patient_type text not null check (patient_type in ('self', 'dependant')),
      dependant_id uuid references dependants on delete set null,
      patient_name text,
      offer_id uuid not null references offers,
      provider_id uuid not null references providers,
      slot_id uuid references slots,
      starts_at timestamptz(3),
      service_name text not null,
      status text not null check (
        status in ('pending_payment', 'confirmed', 'completed', 'cancelled', 'payment_failed')
      ),
      failure_reason text check (failure_reason in ('declined', 'hold_expired')),
      no_show boolean not null default false,
      private_price_cents integer not null,
      price_cents integer not null check (price_cents > 0),
      insurance boolean not null default false,
      insurance_premium_cents integer not null default 0,
      surgery_type_code text,
      hold_expires_at timestamptz(3),
      voucher_code text,
      payment_id uuid,
      created_at timestamptz(3) not null,
      confirmed_at timestamptz(3),
      completed_at timestamptz(3),
      cancelled_at timestamptz(3),
      cancelled_by text check (cancelled_by in ('member', 'support', 'provider')),
      cancel_reason text,
      anonymized_at timestamptz(3),
      constraint bookings_slot_has_start check ((slot_id is null) = (starts_at is null)),
      constraint bookings_hold_has_expiry check (status <> 'pending_payment' or hold_expires_at is not null),
      constraint bookings_paid_has_voucher check (
        status not in ('confirmed', 'completed') or voucher_code is not null
      )
    );
    create unique index bookings_voucher_key on bookings (voucher_code) where voucher_code is not null;
    create index bookings_member_index on bookings (member_id, created_at, id);
    create index bookings_slot_index on bookings (slot_id);
    create index bookings_dependant_index on bookings (dependant_id) where dependant_id is not null;
    -- Both are often empty when analyzed. Distinct predicates keep the planner from scanning the wrong one.
    create index bookings_hold_index on bookings (slot_id, hold_expires_at)
      where status = 'pending_payment' and slot_id is not null;
    create index bookings_member_hold_index on bookings (member_id, hold_expires_at)
      where status = 'pending_payment' and member_id is not null;
    create index bookings_anonymization_index on bookings (id) where member_id is null and anonymized_at is null;
    create index bookings_deleted_patient_index on bookings (id)
      where patient_name is not null and (member_id is null or (patient_type = 'dependant' and dependant_id is null));

    create table payments (
      id uuid primary key default gen_random_uuid(),
      booking_id uuid references bookings,
      provider_ref text unique,
      requested_amount_cents integer not null,
      requested_instalments integer not null check (requested_instalments between 1 and 36),
      amount_cents integer not null,
      instalments integer not null,
      status text not null check (status in ('pending', 'approved', 'declined', 'refunded')),
      decline_reason text,
      abandoned boolean not null default false check (not abandoned or status = 'declined'),
      payer_name text,
      payer_cpf text,
      created_at timestamptz(3) not null,
      expires_at timestamptz(3) not null default now(),
      closed_at timestamptz(3),
      approved_at timestamptz(3),
      updated_at timestamptz(3) not null,
      constraint payments_booking_key unique (booking_id, id)
    );
    create index payments_pending_index on payments (created_at) where status = 'pending';

    alter table bookings add constraint bookings_payment_fkey foreign key (id, payment_id)
      references payments (booking_id, id) deferrable initially deferred;

    create table refunds (
      id uuid primary key default gen_random_uuid(),
      payment_id uuid not null references payments on delete cascade,
      amount_cents integer not null check (amount_cents > 0),
      status text not null check (status in ('pending', 'done', 'failed')),
      created_at timestamptz(3) not null,
      completed_at timestamptz(3),
      retried_at timestamptz(3) check (retried_at is null or status = 'failed')
    );
    create index refunds_payment_index on refunds (payment_id);
    create unique index refunds_one_per_payment on refunds (payment_id) where status <> 'failed';

    create table insurance_policies (
      id uuid primary key default gen_random_uuid(),
      booking_id uuid not null unique references bookings,
      coverage_cents integer not null,
      surgery_type_code text not null,
      status text not null check (status in ('active', 'void')),
      issued_at timestamptz(3) not null
    );

    -- Holds dates, not timestamps, and no foreign key: either would link the payer to a visit.
    create table tax_records (
      id uuid primary key default gen_random_uuid(),
      payer_name text not null,
      payer_cpf text not null,
      amount_cents integer not null,
      paid_on date not null,
      provider_ref text,
      refunded_on date
    );
    create index tax_records_list_index on tax_records (paid_on, id);
  `);
}
