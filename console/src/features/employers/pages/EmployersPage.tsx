import { employerApi, type Employer } from '@buriti/contracts/staff/employers';
import { Building2, Pencil, Plus, SearchX } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import * as z from 'zod';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { FilterBar } from '../../../components/filters/FilterBar';
import { SearchBox } from '../../../components/filters/SearchBox';
import { PageHeader } from '../../../components/layout/PageHeader';
import { DataTable } from '../../../components/table/DataTable';
import { RowActions } from '../../../components/table/RowActions';
import type { Column } from '../../../components/table/Table';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { useFormat } from '../../../hooks/useFormat';
import { useUrlFilters } from '../../../hooks/useUrlFilters';
import { EmployerDialog } from '../components/EmployerDialog';

const FILTER_SCHEMAS = { q: z.string() };

export function EmployersPage() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const [filters, setFilters] = useUrlFilters(FILTER_SCHEMAS);
  const [isCreating, setIsCreating] = useState(false);
  const [employerToRename, setEmployerToRename] = useState<Employer>();
  const list = usePagedQuery(employerApi.listEmployers, { query: filters });

  const columns: Column<Employer>[] = [
    {
      header: t('common.employer'),
      renderCell: ({ id, name }) => (
        <Link
          to={`/employers/${id}`}
          className="flex min-h-11 items-center font-medium text-info wrap-anywhere hover:underline"
        >
          {name}
        </Link>
      ),
    },
    {
      header: t('employers.totals.active'),
      align: 'right',
      renderCell: (employer) => formatNumber(employer.activeCount),
    },
    {
      header: t('employers.totals.activated'),
      align: 'right',
      renderCell: (employer) => formatNumber(employer.activatedCount),
    },
    {
      header: t('employers.totals.inactive'),
      align: 'right',
      renderCell: (employer) => formatNumber(employer.listedCount - employer.activeCount),
    },
    {
      header: t('common.actions'),
      isHeaderHidden: true,
      renderCell: (employer) => (
        <RowActions>
          <IconButton
            icon={Pencil}
            label={t('employers.rename', { name: employer.name })}
            onClick={() => setEmployerToRename(employer)}
          />
        </RowActions>
      ),
    },
  ];

  return (
    <>
      <PageHeader
        title={t('employers.title')}
        subtitle={t('employers.subtitle')}
        actions={
          <Button icon={Plus} onClick={() => setIsCreating(true)}>
            {t('employers.create')}
          </Button>
        }
      />
      <FilterBar>
        <SearchBox label={t('employers.search')} value={filters.q} onChange={(q) => setFilters({ q })} />
      </FilterBar>
      <DataTable
        label={t('employers.title')}
        list={list}
        columns={columns}
        getRowKey={(employer) => employer.id}
        empty={
          filters.q
            ? { icon: SearchX, title: t('employers.noMatch'), message: t('employers.noMatchHint') }
            : { icon: Building2, title: t('employers.empty'), message: t('employers.emptyHint') }
        }
      />
      {isCreating && <EmployerDialog onClose={() => setIsCreating(false)} />}
      {employerToRename && (
        <EmployerDialog employer={employerToRename} onClose={() => setEmployerToRename(undefined)} />
      )}
    </>
  );
}
