import type { Dashboard, DashboardFigures, SetupProgress } from '@buriti/contracts/staff/dashboard';
import type { DailyTotalsRow } from '../services/dashboard/getDashboard';

function computeMean(total: number, count: number): number | null {
  return count === 0 ? null : Math.round(total / count);
}

function summarizeDays(days: DailyTotalsRow[]): DashboardFigures {
  const sumColumn = (column: Exclude<keyof DailyTotalsRow, 'date'>) =>
    days.reduce((total, day) => total + day[column], 0);
  return {
    bookingCount: sumColumn('booking_count'),
    revenueCents: sumColumn('revenue_cents'),
    savingsCents: sumColumn('savings_cents'),
    referralWaitSeconds: computeMean(sumColumn('referral_wait_seconds'), sumColumn('referral_answer_count')),
    supportWaitSeconds: computeMean(sumColumn('support_wait_seconds'), sumColumn('support_answer_count')),
  };
}

export function serializeDashboard({
  days,
  setup,
}: {
  days: DailyTotalsRow[];
  setup: SetupProgress;
}): Dashboard {
  return {
    totals: summarizeDays(days),
    days: days.map((day) => ({ date: day.date, ...summarizeDays([day]) })),
    setup,
  };
}
