import type { FinanceSummary } from '@buriti/contracts/staff/finance';
import type { Period } from '@buriti/contracts/staff/period';
import type { DatabaseContext } from '../../context';
import { getPeriodBounds } from '../periods';
import { selectPayments, selectRefunds } from './reportQueries';

// The payments of deleted accounts are in tax_records.
const RECEIVED_CENTS_SQL = `
  (select coalesce(sum(amount_cents), 0) from payments where approved_at >= :start and approved_at < :end) +
  (select coalesce(sum(amount_cents), 0) from tax_records where paid_on between :from and :to)`;
const REFUNDED_CENTS_SQL = `
  (select coalesce(sum(amount_cents), 0) from refunds
   where status = 'done' and completed_at >= :start and completed_at < :end) +
  (select coalesce(sum(amount_cents), 0) from tax_records where refunded_on between :from and :to)`;

export async function getFinanceSummary(context: DatabaseContext, period: Period): Promise<FinanceSummary> {
  const { db } = context;
  const bindings = { ...period, ...getPeriodBounds(period) };
  const flaggedFilter = { ...period, scope: 'flagged' } as const;
  const summary: unknown = await db.first({
    receivedCents: db.raw(RECEIVED_CENTS_SQL, bindings),
    refundedCents: db.raw(REFUNDED_CENTS_SQL, bindings),
    stuckRefundCount: selectRefunds(context, flaggedFilter).clearSelect().count(),
    differingPaymentCount: selectPayments(context, flaggedFilter).clearSelect().count(),
  });
  return summary as FinanceSummary;
}
