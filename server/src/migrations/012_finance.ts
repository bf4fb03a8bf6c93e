import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.raw(`
    create index payments_report_index on payments (created_at, id) where not abandoned;
    create index payments_differing_index on payments (created_at, id)
      where not abandoned and (amount_cents <> requested_amount_cents or instalments <> requested_instalments);
    create index refunds_report_index on refunds (created_at, id);
    create index refunds_unsettled_index on refunds (created_at, id) where status <> 'done' and retried_at is null;
    create index policies_report_index on insurance_policies (issued_at, id);
    create index bookings_completed_index on bookings (provider_id, completed_at) include (price_cents, payment_id)
      where status = 'completed';
  `);
}
