import { dashboardApi } from '@buriti/contracts/staff/dashboard';
import { CalendarCheck, PiggyBank, Wallet } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../api/useApiQuery';
import { QueryState } from '../../../components/feedback/QueryState';
import { PeriodFilter } from '../../../components/filters/PeriodFilter';
import { PageHeader } from '../../../components/layout/PageHeader';
import { FigureCard } from '../../../components/ui/FigureCard';
import { FigureGrid } from '../../../components/ui/FigureGrid';
import { useFormat } from '../../../hooks/useFormat';
import { usePeriod } from '../../../hooks/usePeriod';
import { DashboardCharts } from '../components/DashboardCharts';
import { SetupChecklist } from '../components/SetupChecklist';

export function DashboardPage() {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormat();
  const [period, setPeriod] = usePeriod();
  const query = useApiQuery(dashboardApi.getDashboard, { query: period }, { keepsPreviousData: true });

  return (
    <>
      <PageHeader
        title={t('dashboard.title')}
        subtitle={t('dashboard.subtitle')}
        actions={<PeriodFilter period={period} onChange={setPeriod} />}
      />
      <QueryState query={query}>
        {({ data: { totals, days, setup } }) => (
          <>
            <SetupChecklist setup={setup} />
            <FigureGrid>
              <FigureCard
                icon={CalendarCheck}
                label={t('dashboard.bookings')}
                value={formatNumber(totals.bookingCount)}
                hint={t('dashboard.bookingsHint')}
              />
              <FigureCard
                icon={Wallet}
                label={t('dashboard.revenue')}
                value={formatMoney(totals.revenueCents)}
                hint={t('dashboard.revenueHint')}
              />
              <FigureCard
                icon={PiggyBank}
                label={t('dashboard.savings')}
                value={formatMoney(totals.savingsCents)}
                hint={t('dashboard.savingsHint')}
              />
            </FigureGrid>
            <DashboardCharts totals={totals} days={days} />
          </>
        )}
      </QueryState>
    </>
  );
}
