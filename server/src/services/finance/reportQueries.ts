import { STUCK_REFUND_HOURS, type ReportFilter } from '@buriti/contracts/staff/finance';
import { subHours } from 'date-fns';
import type { Knex } from 'knex';
import type { DatabaseContext } from '../../context';
import { getPeriodBounds } from '../periods';

// Each query selects the fields of its report's contract, so that a list and its export hold the same rows.

const DIFFERING_PAYMENT_SQL =
  '(amount_cents <> requested_amount_cents or instalments <> requested_instalments)';
const PAYER_NAME_SQL = 'coalesce(members.name, payments.payer_name)';
const IS_REFUNDED_SQL =
  'exists (select from refunds where payment_id = bookings.payment_id and retried_at is null)';

function filterByPeriod(query: Knex.QueryBuilder, column: string, filter: ReportFilter): Knex.QueryBuilder {
  const { start, end } = getPeriodBounds(filter);
  return query.where(column, '>=', start).where(column, '<', end);
}

function joinPayer(query: Knex.QueryBuilder): Knex.QueryBuilder {
  return query
    .leftJoin('bookings', 'bookings.id', 'payments.booking_id')
    .leftJoin('members', 'members.id', 'bookings.member_id');
}

export function selectPayments({ db }: DatabaseContext, filter: ReportFilter): Knex.QueryBuilder {
  const query = joinPayer(db('payments'))
    .whereRaw('not abandoned')
    .select({
      id: 'payments.id',
      createdAt: 'payments.created_at',
      payerName: db.raw(PAYER_NAME_SQL),
      payerCpf: db.raw('coalesce(members.cpf, payments.payer_cpf)'),
      providerRef: 'provider_ref',
      requestedAmountCents: 'requested_amount_cents',
      requestedInstalments: 'requested_instalments',
      amountCents: 'amount_cents',
      instalments: 'instalments',
      status: 'payments.status',
      flagged: db.raw(DIFFERING_PAYMENT_SQL),
    });
  return filter.scope === 'flagged'
    ? query.whereRaw(DIFFERING_PAYMENT_SQL)
    : filterByPeriod(query, 'payments.created_at', filter);
}

export function selectRefunds({ db, clock }: DatabaseContext, filter: ReportFilter): Knex.QueryBuilder {
  const isStuck = db.raw(
    `(refunds.status <> 'done' and retried_at is null and (refunds.status = 'failed' or refunds.created_at < ?))`,
    [subHours(clock.now(), STUCK_REFUND_HOURS)],
  );
  const query = joinPayer(db('refunds').join('payments', 'payments.id', 'refunds.payment_id')).select({
    id: 'refunds.id',
    paymentId: 'refunds.payment_id',
    createdAt: 'refunds.created_at',
    completedAt: 'refunds.completed_at',
    payerName: db.raw(PAYER_NAME_SQL),
    providerRef: 'provider_ref',
    amountCents: 'refunds.amount_cents',
    status: 'refunds.status',
    retried: db.raw('retried_at is not null'),
    flagged: isStuck,
  });
  return filter.scope === 'flagged'
    ? query.where(isStuck)
    : filterByPeriod(query, 'refunds.created_at', filter);
}

export function selectPolicies({ db }: DatabaseContext, filter: ReportFilter): Knex.QueryBuilder {
  return filterByPeriod(db({ policies: 'insurance_policies' }), 'issued_at', filter)
    .join('bookings', 'bookings.id', 'policies.booking_id')
    .leftJoin('surgery_types', 'surgery_types.code', 'policies.surgery_type_code')
    .select({
      id: 'policies.id',
      bookingId: 'booking_id',
      issuedAt: 'issued_at',
      surgeryTypeCode: 'policies.surgery_type_code',
      surgeryTypeName: db.raw('coalesce(surgery_types.name, bookings.service_name)'),
      premiumCents: 'insurance_premium_cents',
      coverageCents: 'coverage_cents',
      status: 'policies.status',
    });
}

/** Sums each provider separately, so that a page reads only the visits of its own providers. */
export function selectProviderTotals({ db }: DatabaseContext, filter: ReportFilter): Knex.QueryBuilder {
  const totals = filterByPeriod(db('bookings'), 'completed_at', filter)
    .whereRaw("status = 'completed' and provider_id = providers.id")
    .select({
      visit_count: db.raw('count(*)'),
      total_cents: db.raw('sum(price_cents)'),
      refunded_cents: db.raw(`coalesce(sum(price_cents) filter (where ${IS_REFUNDED_SQL}), 0)`),
    });
  return db('providers')
    .crossJoin(db.raw('lateral ? totals', [totals]))
    .where('visit_count', '>', 0)
    .select('id', 'name', 'city', {
      visitCount: 'visit_count',
      totalCents: 'total_cents',
      refundedCents: 'refunded_cents',
    });
}

export function selectTaxRecords({ db }: DatabaseContext, filter: ReportFilter): Knex.QueryBuilder {
  return db('tax_records').whereBetween('paid_on', [filter.from, filter.to]).select({
    id: 'id',
    paidOn: 'paid_on',
    payerName: 'payer_name',
    payerCpf: 'payer_cpf',
    providerRef: 'provider_ref',
    amountCents: 'amount_cents',
    refundedOn: 'refunded_on',
  });
}
