import type { DatabaseContext } from '@buriti/server/context';
import type { Ledger } from '../../dev/gateway/ledger';

const PAID = `('confirmed', 'completed')`;

// Written independently of the server's SQL fragments. Each query selects the rows that violate its invariant.
const VIOLATION_QUERIES = {
  'slot is oversold': `
    select id from slots where capacity < (
      select count(*) from bookings where slot_id = slots.id
        and (status in ${PAID} or (status = 'pending_payment' and hold_expires_at > :now))
    )`,
  'booked differs from the count of paid bookings': `
    select id from slots where booked <> (select count(*) from bookings where slot_id = slots.id and status in ${PAID})`,
  'booking has the wrong count of unrefunded payments': `
    select id from bookings where anonymized_at is null and cast(status in ${PAID} as integer) <> (
      select count(*) from payments where booking_id = bookings.id and status = 'approved'
    )`,
  'payment has the wrong count of refunds': `
    select id from payments where cast(status = 'refunded' as integer) <> (
      select count(*) from refunds where payment_id = payments.id and status <> 'failed'
    )`,
  'active policy does not match a paid, insured booking': `
    select id from bookings where (insurance and status in ${PAID}) <> exists (
      select from insurance_policies where booking_id = bookings.id and status = 'active'
    )`,
  'anonymous paid visits differ in count from unrefunded tax records': `
    select cast(null as uuid) as id
    where (select count(*) from bookings where anonymized_at is not null and status in ${PAID})
      <> (select count(*) from tax_records where refunded_on is null)`,
};

const VIOLATIONS_SQL = Object.entries(VIOLATION_QUERIES)
  .map(([name, sql]) => `select concat('${name}: ', id) as violation from (${sql}) violations`)
  .join(' union all ');

const RECEIVED_MONEY_SQL = `
  select provider_ref as ref, amount_cents, status = 'refunded' as is_refunded from payments where approved_at is not null
  union all select provider_ref, amount_cents, refunded_on is not null from tax_records`;

function describeCharge(ref: string, chargedCents: number, refundedCents: number): string {
  return `${ref} charged ${chargedCents}, refunded ${refundedCents}`;
}

function listGatewayCharges({ checkouts, refunds }: Ledger): string[] {
  const refundedCents = new Map<string, number>();
  for (const { ref, amountCents, status } of refunds.values()) {
    if (status !== 'failed') refundedCents.set(ref, (refundedCents.get(ref) ?? 0) + amountCents);
  }
  return [...checkouts.values()]
    .filter(({ status }) => status === 'approved')
    .map(({ ref, amountCents }) => describeCharge(ref, amountCents, refundedCents.get(ref) ?? 0));
}

/** Checks seats and money against each other and against the gateway. Empty once all jobs have run. */
export async function listInvariantViolations(
  { db, clock }: DatabaseContext,
  ledger: Ledger,
): Promise<string[]> {
  const violations = await db.raw<{ rows: { violation: string }[] }>(VIOLATIONS_SQL, { now: clock.now() });
  const received = await db.raw<{ rows: { ref: string; amount_cents: number; is_refunded: boolean }[] }>(
    RECEIVED_MONEY_SQL,
  );
  const recorded = received.rows.map((row) =>
    describeCharge(row.ref, row.amount_cents, row.is_refunded ? row.amount_cents : 0),
  );
  const charged = listGatewayCharges(ledger);
  return [
    ...violations.rows.map((row) => row.violation),
    ...charged
      .filter((charge) => !recorded.includes(charge))
      .map((charge) => `only at the gateway: ${charge}`),
    ...recorded
      .filter((charge) => !charged.includes(charge))
      .map((charge) => `only in the database: ${charge}`),
  ];
}
