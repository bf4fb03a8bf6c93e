import { categorySchema } from '@buriti/contracts/api/offers';
import { idField } from '@buriti/contracts/fields';
import { offerStatusSchema, staffOfferApi, type StaffOffer } from '@buriti/contracts/staff/catalogue';
import { Plus, Tags } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { FilterBar } from '../../../components/filters/FilterBar';
import { FilterSelect } from '../../../components/filters/FilterSelect';
import { OrganizationFilter } from '../../../components/filters/OrganizationFilter';
import { SearchBox } from '../../../components/filters/SearchBox';
import { DataTable } from '../../../components/table/DataTable';
import { Button } from '../../../components/ui/Button';
import { useListEmptyState } from '../../../hooks/useListEmptyState';
import { useUrlFilters } from '../../../hooks/useUrlFilters';
import { ImportButton } from '../../imports/components/ImportButton';
import { CatalogueHeader } from '../components/CatalogueHeader';
import { OfferDialog } from '../components/OfferDialog';
import { useCategoryOptions } from '../hooks/useCategoryOptions';
import { useOfferColumns } from '../hooks/useOfferColumns';

const FILTER_SCHEMAS = {
  q: z.string(),
  category: categorySchema,
  providerId: idField,
  status: offerStatusSchema,
};

export function OffersPage() {
  const { t } = useTranslation();
  const [filters, setFilters] = useUrlFilters(FILTER_SCHEMAS);
  const list = usePagedQuery(staffOfferApi.listOffers, { query: filters });
  const [dialog, setDialog] = useState<{ offer?: StaffOffer } | null>(null);
  const columns = useOfferColumns((offer) => setDialog({ offer }));
  const categoryOptions = useCategoryOptions();
  const emptyState = useListEmptyState(filters, {
    icon: Tags,
    title: t('catalogue.offers.emptyTitle'),
    message: t('catalogue.offers.emptyMessage'),
  });

  return (
    <>
      <CatalogueHeader
        subtitle={t('catalogue.offers.subtitle')}
        actions={
          <>
            <ImportButton kind="catalogue" />
            <ImportButton kind="slots" />
            <Button icon={Plus} onClick={() => setDialog({})}>
              {t('catalogue.offers.add')}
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
        <OrganizationFilter
          kind="provider"
          value={filters.providerId}
          onChange={(providerId) => setFilters({ providerId })}
        />
        <FilterSelect
          label={t('catalogue.offers.category')}
          allLabel={t('catalogue.all')}
          value={filters.category}
          options={categoryOptions}
          onChange={(category) => setFilters({ category })}
        />
        <FilterSelect
          label={t('common.status')}
          allLabel={t('catalogue.all')}
          value={filters.status}
          options={offerStatusSchema.options.map((value) => ({
            value,
            label: t(`catalogue.offers.status.${value}`),
          }))}
          onChange={(status) => setFilters({ status })}
        />
      </FilterBar>
      <DataTable
        label={t('catalogue.offers.title')}
        list={list}
        columns={columns}
        getRowKey={(offer) => offer.id}
        empty={emptyState}
      />
      {dialog && (
        <OfferDialog
          offer={dialog.offer}
          defaultProviderId={filters.providerId}
          onClose={() => setDialog(null)}
        />
      )}
    </>
  );
}
