import { organizationApi } from '@buriti/contracts/staff/organizations';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/useApiQuery';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { SearchCombobox, type ComboboxControlProps } from './SearchCombobox';

const ENDPOINTS = {
  provider: organizationApi.listProviderOptions,
  employer: organizationApi.listEmployerOptions,
};

export type OrganizationKind = keyof typeof ENDPOINTS;

/** Searches providers or employers on the server. The value is an id. */
export function OrganizationCombobox({ kind, ...props }: ComboboxControlProps & { kind: OrganizationKind }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const debouncedText = useDebouncedValue(searchText);
  const id = props.value ?? undefined;
  const matches = useApiQuery(ENDPOINTS[kind], { query: { q: debouncedText } });
  const selection = useApiQuery(ENDPOINTS[kind], { query: { id } }, { enabled: id !== undefined });

  // Options of earlier text are hidden, so that Enter cannot select one by mistake.
  const isSearching = matches.isPending || debouncedText !== searchText;
  const options = matches.data?.data ?? [];
  const selectedOption = (selection.data?.data ?? options).find((option) => option.id === id);

  function getEmptyText(): string {
    if (matches.isError) return t('common.loadFailed');
    return isSearching ? t('common.loading') : t('common.noResults');
  }

  return (
    <SearchCombobox
      {...props}
      selectedLabel={selectedOption?.name ?? ''}
      options={isSearching ? [] : options}
      placeholder={t('common.typeToSearch')}
      emptyText={getEmptyText()}
      onSearch={setSearchText}
    />
  );
}
