import { dateField } from '@buriti/contracts/fields';
import { receptionApi, type ProviderSettings, type Visit } from '@buriti/contracts/staff/reception';
import { CalendarDays, CheckCheck, Clock, UserX } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { useApiQuery } from '../../../api/useApiQuery';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { FilterBar } from '../../../components/filters/FilterBar';
import { DataTable } from '../../../components/table/DataTable';
import { RowActions } from '../../../components/table/RowActions';
import type { Column } from '../../../components/table/Table';
import { Button } from '../../../components/ui/Button';
import { FigureCard } from '../../../components/ui/FigureCard';
import { FigureGrid } from '../../../components/ui/FigureGrid';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { useUrlFilters } from '../../../hooks/useUrlFilters';
import { DateFilter } from './DateFilter';
import { VisitBadge } from './VisitBadge';

export function DayVisits({ provider: { id: providerId, today } }: { provider: ProviderSettings }) {
  const { t } = useTranslation();
  const { formatVisitTime, formatNumber } = useFormat();
  const now = useNow();
  const [{ date = today }, setFilters] = useUrlFilters({ date: dateField });
  const input = { params: { providerId }, query: { date } };
  const list = usePagedQuery(receptionApi.listVisits, input, { topics: ['bookings'] });
  const setNoShow = useApiMutation(receptionApi.setNoShow, {
    invalidates: [receptionApi.listVisits, receptionApi.getVisitTotals],
  });
  const totalsQuery = useApiQuery(receptionApi.getVisitTotals, input, { topics: ['bookings'] });
  const totals = totalsQuery.data?.data;

  function renderNoShowButton({ id, status, startsAt, noShow }: Visit) {
    if (status !== 'confirmed' || startsAt === null || new Date(startsAt) > new Date(now)) return null;
    return (
      <RowActions>
        <Button
          variant="ghost"
          isBusy={setNoShow.isPending && setNoShow.variables.params.id === id}
          onClick={() => setNoShow.mutate({ params: { providerId, id }, body: { noShow: !noShow } })}
        >
          {t(noShow ? 'reception.clearNoShow' : 'reception.markNoShow')}
        </Button>
      </RowActions>
    );
  }

  const columns: Column<Visit>[] = [
    {
      header: t('reception.time'),
      renderCell: ({ startsAt }) => <b>{startsAt ? formatVisitTime(startsAt) : t('reception.walkIn')}</b>,
    },
    {
      header: t('reception.patient'),
      renderCell: (visit) => visit.patientName ?? t('reception.nameRemoved'),
    },
    { header: t('reception.service'), renderCell: (visit) => visit.serviceName },
    { header: t('common.status'), renderCell: (visit) => <VisitBadge visit={visit} /> },
    { header: t('common.actions'), isHeaderHidden: true, renderCell: renderNoShowButton },
  ];

  return (
    <>
      <FilterBar>
        <DateFilter value={date} onChange={(nextDate) => setFilters({ date: nextDate })} />
        {date !== today && (
          <Button variant="secondary" onClick={() => setFilters({ date: undefined })}>
            {t('reception.today')}
          </Button>
        )}
      </FilterBar>
      {!totals && totalsQuery.isError ? (
        <ErrorState error={totalsQuery.error} onRetry={() => void totalsQuery.refetch()} />
      ) : (
        <FigureGrid>
          <FigureCard
            label={t('reception.visits')}
            icon={CalendarDays}
            value={totals && formatNumber(totals.expectedCount + totals.completedCount + totals.noShowCount)}
          />
          <FigureCard
            label={t('reception.expected')}
            icon={Clock}
            value={totals && formatNumber(totals.expectedCount)}
          />
          <FigureCard
            label={t('reception.completed')}
            icon={CheckCheck}
            value={totals && formatNumber(totals.completedCount)}
          />
          <FigureCard
            label={t('reception.noShows')}
            icon={UserX}
            value={totals && formatNumber(totals.noShowCount)}
          />
        </FigureGrid>
      )}
      <DataTable
        label={t('reception.visits')}
        list={list}
        columns={columns}
        getRowKey={(visit) => visit.id}
        empty={{ icon: CalendarDays, title: t('reception.emptyTitle'), message: t('reception.emptyMessage') }}
      />
    </>
  );
}
