import { dateField, idField } from '@buriti/contracts/fields';
import { agendaApi, type AgendaSlot } from '@buriti/contracts/staff/agenda';
import type { ProviderSettings } from '@buriti/contracts/staff/reception';
import { CalendarDays, Plus } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { FilterBar } from '../../../components/filters/FilterBar';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { DataTable } from '../../../components/table/DataTable';
import type { Column } from '../../../components/table/Table';
import { Button } from '../../../components/ui/Button';
import { StatusBadge } from '../../../components/ui/StatusBadge';
import { useFormat } from '../../../hooks/useFormat';
import { useUrlFilters } from '../../../hooks/useUrlFilters';
import { DateFilter } from '../../reception/components/DateFilter';
import { OfferCombobox } from './OfferCombobox';
import { SlotActions } from './SlotActions';
import { SlotDialog } from './SlotDialog';

export function SlotList({ provider: { id: providerId } }: { provider: ProviderSettings }) {
  const { t } = useTranslation();
  const { formatVisitDateTime } = useFormat();
  const [{ date, offerId }, setFilters] = useUrlFilters({ date: dateField, offerId: idField });
  const list = usePagedQuery(
    agendaApi.listSlots,
    { params: { providerId }, query: { date, offerId } },
    { topics: ['bookings'] },
  );
  const [isDialogOpen, setDialogOpen] = useState(false);

  const columns: Column<AgendaSlot>[] = [
    { header: t('reception.time'), renderCell: (slot) => <b>{formatVisitDateTime(slot.startsAt)}</b> },
    { header: t('reception.service'), renderCell: (slot) => slot.offerName },
    { header: t('agenda.capacity'), align: 'right', renderCell: (slot) => slot.capacity },
    { header: t('agenda.slots.booked'), align: 'right', renderCell: (slot) => slot.booked },
    {
      header: t('common.status'),
      renderCell: ({ seatsLeft }) => (
        <StatusBadge tone={seatsLeft > 0 ? 'success' : 'neutral'}>
          {t('agenda.slots.free', { count: seatsLeft })}
        </StatusBadge>
      ),
    },
    {
      header: t('common.actions'),
      isHeaderHidden: true,
      renderCell: (slot) => <SlotActions providerId={providerId} slot={slot} />,
    },
  ];

  return (
    <>
      <FilterBar>
        <FieldFrame label={t('reception.service')} className="w-full sm:w-80">
          <OfferCombobox
            providerId={providerId}
            value={offerId}
            onChange={(id) => setFilters({ offerId: id ?? undefined })}
          />
        </FieldFrame>
        <DateFilter value={date} onChange={(nextDate) => setFilters({ date: nextDate })} />
        <Button icon={Plus} className="sm:ml-auto" onClick={() => setDialogOpen(true)}>
          {t('agenda.slots.add')}
        </Button>
      </FilterBar>
      <DataTable
        label={t('agenda.slots.title')}
        list={list}
        columns={columns}
        getRowKey={(slot) => slot.id}
        empty={{
          icon: CalendarDays,
          title: t('agenda.slots.emptyTitle'),
          message: t('agenda.slots.emptyMessage'),
        }}
      />
      {isDialogOpen && (
        <SlotDialog
          providerId={providerId}
          offerId={offerId}
          date={date}
          onClose={() => setDialogOpen(false)}
        />
      )}
    </>
  );
}
