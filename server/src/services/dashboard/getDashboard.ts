import type { SetupProgress } from '@buriti/contracts/staff/dashboard';
import { REPORT_TIME_ZONE, type Period } from '@buriti/contracts/staff/period';
import type { DatabaseContext } from '../../context';
import { defineStatement } from '../../db/statement';
import { requireFound } from '../../errors';

export interface DailyTotalsRow {
  date: string;
  booking_count: number;
  savings_cents: number;
  revenue_cents: number;
  referral_answer_count: number;
  referral_wait_seconds: number;
  support_answer_count: number;
  support_wait_seconds: number;
}

// One index range a day: grouping by local date would convert every row's timestamp instead.
const selectDailyTotals = defineStatement<Period & { timeZone: string }, DailyTotalsRow>(
  'select_dashboard_days',
  `with days as materialized (
     select local_day::date as date,
            local_day at time zone :timeZone as day_start,
            (local_day + interval '1 day') at time zone :timeZone as day_end
     from generate_series(cast(:from as timestamp), cast(:to as timestamp), interval '1 day') local_day
   )
   select days.date, booking_count, savings_cents, revenue_cents,
          referral_answer_count, referral_wait_seconds, support_answer_count, support_wait_seconds
   from days,
   lateral (
     select count(*) as booking_count, coalesce(sum(private_price_cents - price_cents), 0) as savings_cents
     from bookings
     where status in ('confirmed', 'completed') and confirmed_at >= day_start and confirmed_at < day_end
   ) booking_totals,
   lateral (
     select coalesce(sum(amount_cents), 0) as revenue_cents from (
       select amount_cents from payments where approved_at >= day_start and approved_at < day_end
       union all
       select -amount_cents from refunds
       where status = 'done' and completed_at >= day_start and completed_at < day_end
       union all
       -- The payments and refunds of a deleted account remain only as tax records.
       select amount_cents from tax_records where paid_on = days.date
       union all
       select -amount_cents from tax_records where refunded_on = days.date
     ) movements
   ) revenue_totals,
   lateral (
     select count(*) as referral_answer_count,
            coalesce(date_part('epoch', sum(answered_at - submitted_at)), 0) as referral_wait_seconds
     from referrals where answered_at >= day_start and answered_at < day_end
   ) referral_totals,
   lateral (
     select count(*) as support_answer_count, coalesce(sum(wait_seconds), 0) as support_wait_seconds
     from support_messages where wait_seconds is not null and sent_at >= day_start and sent_at < day_end
   ) support_totals
   order by days.date`,
);

const selectSetupProgress = defineStatement<Record<string, never>, SetupProgress>(
  'select_setup_progress',
  `select exists (select from providers) as "hasProvider",
          exists (select from offers where visible) as "hasOffer",
          exists (select from slots) or exists (select from offers where walk_in) as "hasAvailability",
          exists (select from eligibility) as "hasEligibility"`,
);

export async function getDashboard({ db }: DatabaseContext, period: Period) {
  const [days, [setup]] = await Promise.all([
    selectDailyTotals(db, { ...period, timeZone: REPORT_TIME_ZONE }),
    selectSetupProgress(db, {}),
  ]);
  return { days, setup: requireFound(setup) };
}
