import { organizationApi } from '@buriti/contracts/staff/organizations';
import { useState } from 'react';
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
  const [searchText, setSearchText] = useState('');
  const debouncedText = useDebouncedValue(searchText);
  const id = props.value ?? undefined;
  const matches = useApiQuery(ENDPOINTS[kind], { query: { q: debouncedText } });
  const selection = useApiQuery(ENDPOINTS[kind], { query: { id } }, { enabled: id !== undefined });

  const options = matches.data?.data ?? [];
  const selectedOption = (selection.data?.data ?? options).find((option) => option.id === id);

  return (
    <SearchCombobox
      {...props}
      selectedLabel={selectedOption?.name ?? ''}
      options={options}
      isSearching={matches.isPending || debouncedText !== searchText}
      hasFailed={matches.isError}
      onSearch={setSearchText}
    />
  );
}
