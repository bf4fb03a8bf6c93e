import { formatPhone } from '@brazilian-utils/brazilian-utils/format-phone';
import { providerApi, type StaffProvider } from '@buriti/contracts/staff/catalogue';
import { Hospital, Pencil, Plus } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { FilterBar } from '../../../components/filters/FilterBar';
import { SearchBox } from '../../../components/filters/SearchBox';
import { DataTable } from '../../../components/table/DataTable';
import { RowActions } from '../../../components/table/RowActions';
import type { Column } from '../../../components/table/Table';
import { TitleCell } from '../../../components/table/TitleCell';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { LinkButton } from '../../../components/ui/LinkButton';
import { useListEmptyState } from '../../../hooks/useListEmptyState';
import { useUrlFilters } from '../../../hooks/useUrlFilters';
import { CatalogueHeader } from '../components/CatalogueHeader';
import { ProviderDialog } from '../components/ProviderDialog';

export function ProvidersPage() {
  const { t } = useTranslation();
  const [filters, setFilters] = useUrlFilters({ q: z.string() });
  const list = usePagedQuery(providerApi.listProviders, { query: filters });
  const [dialog, setDialog] = useState<{ provider?: StaffProvider } | null>(null);
  const emptyState = useListEmptyState(filters, {
    icon: Hospital,
    title: t('catalogue.providers.emptyTitle'),
    message: t('catalogue.providers.emptyMessage'),
  });

  const columns: Column<StaffProvider>[] = [
    { header: t('catalogue.name'), renderCell: ({ name, code }) => <TitleCell title={name} detail={code} /> },
    {
      header: t('catalogue.providers.address'),
      renderCell: ({ city, address, neighbourhood }) => (
        <TitleCell title={city} detail={`${address} · ${neighbourhood}`} />
      ),
    },
    {
      header: t('catalogue.providers.phoneColumn'),
      renderCell: ({ phone }) => (
        <span className="whitespace-nowrap">{phone ? formatPhone(phone, { mask: 'auto' }) : '—'}</span>
      ),
    },
    {
      header: t('common.actions'),
      isHeaderHidden: true,
      renderCell: (provider) => {
        const { id, name } = provider;
        return (
          <RowActions>
            <LinkButton
              variant="ghost"
              to={`/catalogue?providerId=${id}`}
              aria-label={t('catalogue.providers.offersOf', { name })}
            >
              {t('catalogue.offers.title')}
            </LinkButton>
            <LinkButton
              variant="ghost"
              to={`/agenda?providerId=${id}`}
              aria-label={t('catalogue.agendaOf', { name })}
            >
              {t('catalogue.agenda')}
            </LinkButton>
            <IconButton
              icon={Pencil}
              label={t('common.editItem', { name })}
              onClick={() => setDialog({ provider })}
            />
          </RowActions>
        );
      },
    },
  ];

  return (
    <>
      <CatalogueHeader
        subtitle={t('catalogue.providers.subtitle')}
        actions={
          <Button icon={Plus} onClick={() => setDialog({})}>
            {t('catalogue.providers.add')}
          </Button>
        }
      />
      <FilterBar>
        <SearchBox
          label={t('catalogue.providers.search')}
          value={filters.q}
          onChange={(q) => setFilters({ q })}
        />
      </FilterBar>
      <DataTable
        label={t('catalogue.providers.title')}
        list={list}
        columns={columns}
        getRowKey={(provider) => provider.id}
        empty={emptyState}
      />
      {dialog && <ProviderDialog provider={dialog.provider} onClose={() => setDialog(null)} />}
    </>
  );
}
