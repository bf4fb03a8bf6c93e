import { agendaApi, PATTERN_HORIZON_DAYS, type SlotPattern } from '@buriti/contracts/staff/agenda';
import type { ProviderSettings } from '@buriti/contracts/staff/reception';
import { Plus, Repeat, Trash2 } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { DataTable } from '../../../components/table/DataTable';
import { RowActions } from '../../../components/table/RowActions';
import type { Column } from '../../../components/table/Table';
import { TitleCell } from '../../../components/table/TitleCell';
import { Button } from '../../../components/ui/Button';
import { ConfirmDialog } from '../../../components/ui/ConfirmDialog';
import { IconButton } from '../../../components/ui/IconButton';
import { useFormatWeekday } from '../hooks/useFormatWeekday';
import { PatternDialog } from './PatternDialog';

export function PatternList({ provider: { id: providerId } }: { provider: ProviderSettings }) {
  const { t } = useTranslation();
  const formatWeekday = useFormatWeekday();
  const list = usePagedQuery(agendaApi.listPatterns, { params: { providerId }, query: {} });
  const [isDialogOpen, setDialogOpen] = useState(false);
  const [patternToRemove, setPatternToRemove] = useState<SlotPattern | null>(null);
  const remove = useApiMutation(agendaApi.deletePattern, {
    invalidates: [agendaApi.listPatterns, agendaApi.listSlots],
    successMessage: t('agenda.patterns.removed'),
  });

  const columns: Column<SlotPattern>[] = [
    { header: t('reception.service'), renderCell: (pattern) => <TitleCell title={pattern.offerName} /> },
    {
      header: t('agenda.patterns.weekdays'),
      renderCell: (pattern) => pattern.weekdays.map(formatWeekday).join(', '),
    },
    { header: t('agenda.slots.title'), renderCell: (pattern) => t('agenda.patterns.times', pattern) },
    { header: t('agenda.patterns.capacity'), align: 'right', renderCell: (pattern) => pattern.capacity },
    {
      header: t('common.actions'),
      isHeaderHidden: true,
      renderCell: (pattern) => (
        <RowActions>
          <IconButton
            icon={Trash2}
            label={t('common.removeItem', { name: pattern.offerName })}
            onClick={() => setPatternToRemove(pattern)}
          />
        </RowActions>
      ),
    },
  ];

  return (
    <>
      <div className="flex flex-wrap items-center justify-between gap-3">
        <p className="text-sm text-muted">
          {t('agenda.patterns.explanation', { dayCount: PATTERN_HORIZON_DAYS })}
        </p>
        <Button icon={Plus} onClick={() => setDialogOpen(true)}>
          {t('agenda.patterns.add')}
        </Button>
      </div>
      <DataTable
        label={t('agenda.patterns.title')}
        list={list}
        columns={columns}
        getRowKey={(pattern) => pattern.id}
        empty={{
          icon: Repeat,
          title: t('agenda.patterns.emptyTitle'),
          message: t('agenda.patterns.emptyMessage'),
        }}
      />
      {isDialogOpen && <PatternDialog providerId={providerId} onClose={() => setDialogOpen(false)} />}
      {patternToRemove && (
        <ConfirmDialog
          isDestructive
          title={t('agenda.patterns.removeTitle')}
          message={t('agenda.patterns.removeWarning')}
          confirmLabel={t('common.remove')}
          onConfirm={() => remove.mutateAsync({ params: { providerId, id: patternToRemove.id } })}
          onClose={() => setPatternToRemove(null)}
        />
      )}
    </>
  );
}
