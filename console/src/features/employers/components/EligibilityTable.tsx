import { formatCpf } from '@brazilian-utils/brazilian-utils/format-cpf';
import { ELIGIBILITY_STATUSES, employerApi, type Eligibility } from '@buriti/contracts/staff/employers';
import { Pencil, SearchX, UserCheck, Users, UserX } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useApiMutation } from '../../../api/useApiMutation';
import { usePagedSearch } from '../../../api/usePagedSearch';
import { FilterBar } from '../../../components/filters/FilterBar';
import { FilterSelect } from '../../../components/filters/FilterSelect';
import { SearchBox } from '../../../components/filters/SearchBox';
import { DataTable } from '../../../components/table/DataTable';
import { RowActions } from '../../../components/table/RowActions';
import type { Column } from '../../../components/table/Table';
import { TitleCell } from '../../../components/table/TitleCell';
import { ConfirmDialog } from '../../../components/ui/ConfirmDialog';
import { IconButton } from '../../../components/ui/IconButton';
import { StatusBadge } from '../../../components/ui/StatusBadge';
import { useUrlFilters } from '../../../hooks/useUrlFilters';
import { ELIGIBILITY_ENDPOINTS } from '../api/eligibilityEndpoints';
import { PersonDialog } from './PersonDialog';

const FILTER_SCHEMAS = { status: z.enum(ELIGIBILITY_STATUSES) };

export function EligibilityTable({ employerId }: { employerId: string }) {
  const { t } = useTranslation();
  const [filters, setFilters] = useUrlFilters(FILTER_SCHEMAS);
  const [searchText, setSearchText] = useState<string>();
  const [personToEdit, setPersonToEdit] = useState<Eligibility>();
  const [personToDeactivate, setPersonToDeactivate] = useState<Eligibility>();
  const list = usePagedSearch(employerApi.searchEligibility, {
    params: { employerId },
    body: { text: searchText, status: filters.status },
  });
  const update = useApiMutation(employerApi.updateEligibility, {
    invalidates: ELIGIBILITY_ENDPOINTS,
    successMessage: t('common.saved'),
  });

  function toggleStatus(person: Eligibility): void {
    if (person.active) setPersonToDeactivate(person);
    else update.mutate({ params: { employerId, id: person.id }, body: { active: true } });
  }

  const columns: Column<Eligibility>[] = [
    {
      header: t('employers.person.workEmail'),
      renderCell: (person) => <TitleCell title={person.workEmail} />,
    },
    {
      header: t('employers.person.cpf'),
      renderCell: (person) => <span className="whitespace-nowrap tabular-nums">{formatCpf(person.cpf)}</span>,
    },
    {
      header: t('common.status'),
      renderCell: ({ active }) => (
        <StatusBadge tone={active ? 'success' : 'neutral'}>
          {t(active ? 'common.active' : 'common.inactive')}
        </StatusBadge>
      ),
    },
    {
      header: t('common.actions'),
      isHeaderHidden: true,
      renderCell: (person) => (
        <RowActions>
          <IconButton
            icon={Pencil}
            label={t('employers.person.edit', { email: person.workEmail })}
            onClick={() => setPersonToEdit(person)}
          />
          <IconButton
            icon={person.active ? UserX : UserCheck}
            label={t(person.active ? 'employers.person.deactivate' : 'employers.person.reactivate', {
              email: person.workEmail,
            })}
            onClick={() => toggleStatus(person)}
          />
        </RowActions>
      ),
    },
  ];

  return (
    <>
      <FilterBar>
        <SearchBox label={t('employers.list.search')} value={searchText} onChange={setSearchText} />
        <FilterSelect
          label={t('common.status')}
          value={filters.status}
          options={ELIGIBILITY_STATUSES.map((value) => ({ value, label: t(`common.${value}`) }))}
          onChange={(status) => setFilters({ status })}
        />
      </FilterBar>
      <DataTable
        label={t('employers.list.title')}
        list={list}
        columns={columns}
        getRowKey={(person) => person.id}
        empty={
          searchText || filters.status
            ? { icon: SearchX, title: t('employers.list.noMatch'), message: t('employers.noMatchHint') }
            : { icon: Users, title: t('employers.list.empty'), message: t('employers.list.emptyHint') }
        }
      />
      {personToEdit && (
        <PersonDialog
          employerId={employerId}
          person={personToEdit}
          onClose={() => setPersonToEdit(undefined)}
        />
      )}
      {personToDeactivate && (
        <ConfirmDialog
          title={t('employers.deactivate.title', { email: personToDeactivate.workEmail })}
          message={t('employers.deactivate.consequence')}
          confirmLabel={t('employers.deactivate.confirm')}
          isDestructive
          onConfirm={() =>
            update.mutateAsync({ params: { employerId, id: personToDeactivate.id }, body: { active: false } })
          }
          onClose={() => setPersonToDeactivate(undefined)}
        />
      )}
    </>
  );
}
