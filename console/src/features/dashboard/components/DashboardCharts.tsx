import type { Dashboard } from '@buriti/contracts/staff/dashboard';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { DailyChart } from './DailyChart';

const WAIT_KEYS = ['referralWaitSeconds', 'supportWaitSeconds'] as const;
const WAIT_TICK_STEP_MINUTES = [1, 2, 5, 10, 15, 30, 60, 120, 360, 720];
const TICK_INTERVAL_COUNT = 4;
const DAY_MINUTES = 1440;

/** Returns axis ticks, in seconds, on whole minutes, hours or days. Default ticks would be round in seconds only. */
function buildWaitTicks(maxSeconds: number): number[] {
  const minStep = maxSeconds / 60 / TICK_INTERVAL_COUNT;
  const step =
    WAIT_TICK_STEP_MINUTES.find((minutes) => minutes >= minStep) ??
    Math.ceil(minStep / DAY_MINUTES) * DAY_MINUTES;
  return Array.from({ length: TICK_INTERVAL_COUNT + 1 }, (_, index) => index * step * 60);
}

export function DashboardCharts({ totals, days }: Pick<Dashboard, 'totals' | 'days'>) {
  const { t } = useTranslation();
  const { formatCompactMoney, formatMoney, formatNumber, formatWait } = useFormat();

  return (
    <div className="grid gap-4 md:grid-cols-2">
      <DailyChart
        title={t('dashboard.bookingsByDay')}
        days={days}
        series={[{ key: 'bookingCount', name: t('dashboard.bookings'), shape: 'bar' }]}
        formatValue={formatNumber}
      />
      <DailyChart
        title={t('dashboard.moneyByDay')}
        days={days}
        series={[
          { key: 'revenueCents', name: t('dashboard.revenue'), shape: 'bar' },
          { key: 'savingsCents', name: t('dashboard.savings'), shape: 'line' },
        ]}
        formatValue={formatMoney}
        formatTick={formatCompactMoney}
      />
      {WAIT_KEYS.map((key) => (
        <DailyChart
          key={key}
          title={t(`dashboard.${key}`)}
          summary={
            totals[key] === null ? undefined : t('dashboard.periodMean', { wait: formatWait(totals[key]) })
          }
          days={days}
          series={[{ key, name: t('dashboard.meanWait'), shape: 'bar' }]}
          ticks={buildWaitTicks(Math.max(...days.map((day) => day[key] ?? 0)))}
          formatValue={formatWait}
          formatTick={(seconds) => (seconds === 0 ? '0' : formatWait(seconds))}
        />
      ))}
    </div>
  );
}
