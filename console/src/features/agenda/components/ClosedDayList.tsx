import { agendaApi } from '@buriti/contracts/staff/agenda';
import type { ProviderSettings } from '@buriti/contracts/staff/reception';
import { getISODay, parseISO } from 'date-fns';
import { CalendarOff } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { DataTable } from '../../../components/table/DataTable';
import { RowActions } from '../../../components/table/RowActions';
import type { Column } from '../../../components/table/Table';
import { Button } from '../../../components/ui/Button';
import { useFormat } from '../../../hooks/useFormat';
import { useFormatWeekday } from '../hooks/useFormatWeekday';
import { CloseDaysDialog } from './CloseDaysDialog';

export function ClosedDayList({ provider: { id: providerId } }: { provider: ProviderSettings }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const formatWeekday = useFormatWeekday();
  const list = usePagedQuery(agendaApi.listClosedDays, { params: { providerId }, query: {} });
  const [isDialogOpen, setDialogOpen] = useState(false);
  const reopen = useApiMutation(agendaApi.reopenDay, {
    invalidates: [agendaApi.listClosedDays, agendaApi.listSlots],
    successMessage: t('agenda.closedDays.reopened'),
  });

  const columns: Column<{ date: string }>[] = [
    {
      header: t('reception.day'),
      renderCell: ({ date }) => <b>{`${formatWeekday(getISODay(parseISO(date)))}, ${formatDate(date)}`}</b>,
    },
    {
      header: t('common.actions'),
      isHeaderHidden: true,
      renderCell: ({ date }) => (
        <RowActions>
          <Button
            variant="ghost"
            disabled={reopen.isPending}
            onClick={() => reopen.mutate({ params: { providerId, date } })}
          >
            {t('agenda.closedDays.reopen')}
          </Button>
        </RowActions>
      ),
    },
  ];

  return (
    <>
      <div className="flex flex-wrap items-center justify-between gap-3">
        <p className="text-sm text-muted">{t('agenda.closedDays.explanation')}</p>
        <Button icon={CalendarOff} onClick={() => setDialogOpen(true)}>
          {t('agenda.closedDays.add')}
        </Button>
      </div>
      <DataTable
        label={t('agenda.closedDays.title')}
        list={list}
        columns={columns}
        getRowKey={(closedDay) => closedDay.date}
        empty={{
          icon: CalendarOff,
          title: t('agenda.closedDays.emptyTitle'),
          message: t('agenda.closedDays.emptyMessage'),
        }}
      />
      {isDialogOpen && <CloseDaysDialog providerId={providerId} onClose={() => setDialogOpen(false)} />}
    </>
  );
}
