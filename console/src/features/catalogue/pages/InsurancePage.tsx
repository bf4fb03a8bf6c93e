import { INSURANCE_COVERAGE_CENTS } from '@buriti/contracts/rules/money';
import { premiumFilterSchema, surgeryTypeApi, type SurgeryType } from '@buriti/contracts/staff/catalogue';
import { Plus, ShieldCheck } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useApiMutation } from '../../../api/useApiMutation';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { FilterBar } from '../../../components/filters/FilterBar';
import { FilterSelect } from '../../../components/filters/FilterSelect';
import { SearchBox } from '../../../components/filters/SearchBox';
import { DataTable } from '../../../components/table/DataTable';
import type { Column } from '../../../components/table/Table';
import { TitleCell } from '../../../components/table/TitleCell';
import { Button } from '../../../components/ui/Button';
import { StatusBadge } from '../../../components/ui/StatusBadge';
import { useFormat } from '../../../hooks/useFormat';
import { useListEmptyState } from '../../../hooks/useListEmptyState';
import { useUrlFilters } from '../../../hooks/useUrlFilters';
import { ImportButton } from '../../imports/components/ImportButton';
import { CatalogueHeader } from '../components/CatalogueHeader';
import { EditRemoveActions } from '../components/EditRemoveActions';
import { SurgeryTypeDialog } from '../components/SurgeryTypeDialog';

export function InsurancePage() {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const [filters, setFilters] = useUrlFilters({ q: z.string(), premium: premiumFilterSchema });
  const list = usePagedQuery(surgeryTypeApi.listSurgeryTypes, { query: filters });
  const [dialog, setDialog] = useState<{ surgeryType?: SurgeryType } | null>(null);
  const remove = useApiMutation(surgeryTypeApi.deleteSurgeryType, {
    invalidates: [surgeryTypeApi.listSurgeryTypes],
    successMessage: t('catalogue.insurance.removed'),
  });
  const emptyState = useListEmptyState(filters, {
    icon: ShieldCheck,
    title: t('catalogue.insurance.emptyTitle'),
    message: t('catalogue.insurance.emptyMessage'),
  });

  const columns: Column<SurgeryType>[] = [
    {
      header: t('catalogue.insurance.surgeryType'),
      renderCell: ({ name, code }) => <TitleCell title={name} detail={code} />,
    },
    {
      header: t('catalogue.insurance.premium'),
      align: 'right',
      renderCell: ({ premiumCents }) =>
        premiumCents === null ? (
          <StatusBadge tone="warning">{t('catalogue.insurance.premiumFilter.missing')}</StatusBadge>
        ) : (
          formatMoney(premiumCents)
        ),
    },
    {
      header: t('common.actions'),
      isHeaderHidden: true,
      renderCell: (surgeryType) => (
        <EditRemoveActions
          name={surgeryType.name}
          removeWarning={t('catalogue.insurance.removeWarning')}
          onEdit={() => setDialog({ surgeryType })}
          onRemove={() => remove.mutateAsync({ params: { code: surgeryType.code } })}
        />
      ),
    },
  ];

  return (
    <>
      <CatalogueHeader
        subtitle={t('catalogue.insurance.subtitle', { coverage: formatMoney(INSURANCE_COVERAGE_CENTS) })}
        actions={
          <>
            <ImportButton kind="insurance" />
            <Button icon={Plus} onClick={() => setDialog({})}>
              {t('catalogue.insurance.add')}
            </Button>
          </>
        }
      />
      <FilterBar>
        <SearchBox
          label={t('catalogue.searchByNameOrCode')}
          value={filters.q}
          onChange={(q) => setFilters({ q })}
        />
        <FilterSelect
          label={t('common.status')}
          value={filters.premium}
          options={premiumFilterSchema.options.map((value) => ({
            value,
            label: t(`catalogue.insurance.premiumFilter.${value}`),
          }))}
          onChange={(premium) => setFilters({ premium })}
        />
      </FilterBar>
      <DataTable
        label={t('catalogue.insurance.title')}
        list={list}
        columns={columns}
        getRowKey={(surgeryType) => surgeryType.code}
        empty={emptyState}
      />
      {dialog && <SurgeryTypeDialog surgeryType={dialog.surgeryType} onClose={() => setDialog(null)} />}
    </>
  );
}
