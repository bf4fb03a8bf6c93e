import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.raw(String.raw`
    -- The dashboard reads these indexes alone, without visiting their tables.
    create index bookings_dashboard_index on bookings (confirmed_at) include (private_price_cents, price_cents)
      where status in ('confirmed', 'completed');
    create index payments_dashboard_index on payments (approved_at) include (amount_cents)
      where approved_at is not null;
    create index refunds_dashboard_index on refunds (completed_at) include (amount_cents) where status = 'done';
    create index tax_records_refund_index on tax_records (refunded_on) include (amount_cents)
      where refunded_on is not null;

    create function normalize_list_text(value text) returns text
      language sql immutable parallel safe cost 500
      return ' ' || lower(unaccent('unaccent', value));

    -- A word shorter than a trigram matches only the start of a word, which an index can still find.
    -- Escapes after normalizing, because unaccent turns some characters into LIKE wildcards.
    create function build_contains_pattern(word text) returns text
      language sql immutable parallel safe
      return case when length(word) < 3 then '% ' else '%' end
        || regexp_replace(ltrim(normalize_list_text(word)), '[\\%_]', '\\\&', 'g') || '%';

    create index offers_list_search_index on offers
      using gin (normalize_list_text(name || ' ' || code) gin_trgm_ops);
    create index offers_not_visible_index on offers (code) where not visible;

    create index audit_log_time_index on audit_log (created_at, id);
    create index audit_log_action_index on audit_log (action, created_at, id);
    create index audit_log_target_index on audit_log (target_type, created_at, id);
  `);
}
