import { useQuery, type QueryKey } from '@tanstack/react-query';
import { useState } from 'react';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { SearchCombobox, type ComboboxControlProps, type SearchOption } from './SearchCombobox';

interface RemoteComboboxProps<Option> extends ComboboxControlProps {
  /** Returns the query that finds options by text (`q`) or by `id`. */
  buildQuery: (filter: { q?: string; id?: string }) => {
    queryKey: QueryKey;
    queryFn: (context: { signal: AbortSignal }) => Promise<{ data: Option[] }>;
  };
  getDetail: (option: Option) => SearchOption['detail'];
}

/** A picker whose options are searched on the server. The value is an id. */
export function RemoteCombobox<Option extends SearchOption>({
  buildQuery,
  getDetail,
  ...props
}: RemoteComboboxProps<Option>) {
  const [searchText, setSearchText] = useState('');
  const debouncedText = useDebouncedValue(searchText);
  const id = props.value || undefined;
  const matches = useQuery(buildQuery({ q: debouncedText }));
  const selection = useQuery({ ...buildQuery({ id }), enabled: id !== undefined });

  const options = matches.data?.data ?? [];
  const selectedOption = (selection.data?.data ?? options).find((option) => option.id === id);

  return (
    <SearchCombobox
      {...props}
      selectedLabel={selectedOption?.name ?? ''}
      options={options.map((option) => ({ ...option, detail: getDetail(option) }))}
      isSearching={matches.isPending || debouncedText !== searchText}
      hasFailed={matches.isError}
      onSearch={setSearchText}
    />
  );
}
