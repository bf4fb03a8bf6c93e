import { vocabularyApi, type SearchTerm } from '@buriti/contracts/staff/vocabulary';
import { BookA, Plus } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useApiMutation } from '../../../api/useApiMutation';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { FilterBar } from '../../../components/filters/FilterBar';
import { SearchBox } from '../../../components/filters/SearchBox';
import { DataTable } from '../../../components/table/DataTable';
import type { Column } from '../../../components/table/Table';
import { TitleCell } from '../../../components/table/TitleCell';
import { Button } from '../../../components/ui/Button';
import { useListEmptyState } from '../../../hooks/useListEmptyState';
import { useUrlFilters } from '../../../hooks/useUrlFilters';
import { CatalogueHeader } from '../components/CatalogueHeader';
import { EditRemoveActions } from '../components/EditRemoveActions';
import { SearchTermDialog } from '../components/SearchTermDialog';

export function VocabularyPage() {
  const { t } = useTranslation();
  const [filters, setFilters] = useUrlFilters({ q: z.string() });
  const list = usePagedQuery(vocabularyApi.listSearchTerms, { query: filters });
  const [dialog, setDialog] = useState<{ term?: SearchTerm } | null>(null);
  const remove = useApiMutation(vocabularyApi.deleteSearchTerm, {
    invalidates: [vocabularyApi.listSearchTerms],
    successMessage: t('vocabulary.removed'),
  });
  const emptyState = useListEmptyState(filters, {
    icon: BookA,
    title: t('vocabulary.emptyTitle'),
    message: t('vocabulary.emptyMessage'),
  });

  const columns: Column<SearchTerm>[] = [
    { header: t('vocabulary.phrase'), renderCell: ({ phrase }) => <TitleCell title={phrase} /> },
    { header: t('vocabulary.targets'), renderCell: ({ targets }) => targets.join(' · ') },
    {
      header: t('common.actions'),
      isHeaderHidden: true,
      renderCell: (term) => (
        <EditRemoveActions
          name={term.phrase}
          removeWarning={t('vocabulary.removeWarning')}
          onEdit={() => setDialog({ term })}
          onRemove={() => remove.mutateAsync({ params: { id: term.id } })}
        />
      ),
    },
  ];

  return (
    <>
      <CatalogueHeader
        subtitle={t('vocabulary.subtitle')}
        actions={
          <Button icon={Plus} onClick={() => setDialog({})}>
            {t('vocabulary.add')}
          </Button>
        }
      />
      <FilterBar>
        <SearchBox label={t('vocabulary.search')} value={filters.q} onChange={(q) => setFilters({ q })} />
      </FilterBar>
      <DataTable
        label={t('vocabulary.title')}
        list={list}
        columns={columns}
        getRowKey={(term) => term.id}
        empty={emptyState}
      />
      {dialog && <SearchTermDialog term={dialog.term} onClose={() => setDialog(null)} />}
    </>
  );
}
