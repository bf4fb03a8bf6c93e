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
      voucher_code text unique,
      payment_id uuid,
      created_at timestamptz(3) not null,
      confirmed_at timestamptz(3),
      completed_at timestamptz(3),
      cancelled_at timestamptz(3),
      cancelled_by text check (cancelled_by in ('member', 'support', 'provider')),
      cancel_reason text
    );
    create index bookings_member_index on bookings (member_id, created_at, id);
    create index bookings_hold_index on bookings (slot_id, hold_expires_at) where status = 'pending_payment';

    create table payments (
      id uuid primary key default gen_random_uuid(),
      booking_id uuid not null references bookings,
      provider_ref text unique,
      requested_amount_cents integer not null,
      requested_instalments integer not null check (requested_instalments between 1 and 36),
      amount_cents integer not null,
      instalments integer not null,
      status text not null check (status in ('pending', 'approved', 'declined', 'refunded')),
      decline_reason text,
      created_at timestamptz(3) not null,
      approved_at timestamptz(3),
      updated_at timestamptz(3) not null
    );
    create index payments_booking_index on payments (booking_id);

    create table refunds (
      id uuid primary key default gen_random_uuid(),
      payment_id uuid not null references payments,
      amount_cents integer not null,
      status text not null check (status in ('pending', 'done', 'failed')),
      created_at timestamptz(3) not null,
      completed_at timestamptz(3)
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
  `);
}
