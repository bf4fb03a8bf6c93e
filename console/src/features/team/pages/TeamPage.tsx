import { staffRoleSchema } from '@buriti/contracts/staff/session';
import { teamApi, type StaffAccount } from '@buriti/contracts/staff/team';
import { Pencil, Plus, SearchX } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { FilterBar } from '../../../components/filters/FilterBar';
import { FilterSelect } from '../../../components/filters/FilterSelect';
import { SearchBox } from '../../../components/filters/SearchBox';
import { PageHeader } from '../../../components/layout/PageHeader';
import { DataTable } from '../../../components/table/DataTable';
import { RowActions } from '../../../components/table/RowActions';
import type { Column } from '../../../components/table/Table';
import { TitleCell } from '../../../components/table/TitleCell';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { StatusBadge } from '../../../components/ui/StatusBadge';
import { useFormat } from '../../../hooks/useFormat';
import { useStaffUser } from '../../../hooks/useStaffUser';
import { useUrlFilters } from '../../../hooks/useUrlFilters';
import { AccessToggle } from '../components/AccessToggle';
import { StaffDialog } from '../components/StaffDialog';
import { useRoleOptions } from '../hooks/useRoleOptions';

export function TeamPage() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const user = useStaffUser();
  const roleOptions = useRoleOptions();
  const [filters, setFilters] = useUrlFilters({ q: z.string(), role: staffRoleSchema });
  const list = usePagedQuery(teamApi.listStaff, { query: filters });
  const [dialog, setDialog] = useState<{ account?: StaffAccount } | null>(null);

  const columns: Column<StaffAccount>[] = [
    {
      header: t('team.email'),
      renderCell: ({ id, email }) => <TitleCell title={email} detail={id === user.id && t('team.you')} />,
    },
    {
      header: t('team.role'),
      renderCell: ({ role, organizationName }) => (
        <TitleCell title={t(`enums.staffRole.${role}`)} detail={organizationName} />
      ),
    },
    { header: t('team.createdAt'), renderCell: ({ createdAt }) => formatDate(createdAt) },
    {
      header: t('common.status'),
      renderCell: ({ active }) => (
        <StatusBadge tone={active ? 'success' : 'neutral'}>
          {active ? t('common.active') : t('common.inactive')}
        </StatusBadge>
      ),
    },
    {
      header: t('common.actions'),
      isHeaderHidden: true,
      renderCell: (account) => (
        <RowActions>
          <IconButton
            icon={Pencil}
            label={t('common.editItem', { name: account.email })}
            onClick={() => setDialog({ account })}
          />
          <AccessToggle account={account} />
        </RowActions>
      ),
    },
  ];

  return (
    <>
      <PageHeader
        title={t('team.title')}
        subtitle={t('team.subtitle')}
        actions={
          <Button icon={Plus} onClick={() => setDialog({})}>
            {t('team.add')}
          </Button>
        }
      />
      <FilterBar>
        <SearchBox label={t('team.search')} value={filters.q} onChange={(q) => setFilters({ q })} />
        <FilterSelect
          label={t('team.role')}
          value={filters.role}
          options={roleOptions}
          onChange={(role) => setFilters({ role })}
        />
      </FilterBar>
      <DataTable
        label={t('team.title')}
        list={list}
        columns={columns}
        getRowKey={(account) => account.id}
        empty={{ icon: SearchX, title: t('common.noResults'), message: t('common.changeFilters') }}
      />
      {dialog && <StaffDialog account={dialog.account} onClose={() => setDialog(null)} />}
    </>
  );
}
