import { agendaApi } from '@buriti/contracts/staff/agenda';
import { useState } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import { SearchCombobox, type ComboboxControlProps } from '../../../components/form/SearchCombobox';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';

/** Searches the offers of `providerId` that are booked by slot. The value is an offer id. */
export function OfferCombobox({ providerId, ...props }: ComboboxControlProps & { providerId: string }) {
  const [searchText, setSearchText] = useState('');
  const q = useDebouncedValue(searchText);
  const id = props.value || undefined;
  const params = { providerId };
  const matches = useApiQuery(agendaApi.listOfferOptions, { params, query: { q } });
  const selection = useApiQuery(
    agendaApi.listOfferOptions,
    { params, query: { id } },
    { enabled: id !== undefined },
  );
  const offers = matches.data?.data ?? [];

  return (
    <SearchCombobox
      {...props}
      selectedLabel={(selection.data?.data ?? offers).find((offer) => offer.id === id)?.name ?? ''}
      options={offers.map((offer) => ({ ...offer, detail: offer.code }))}
      isSearching={matches.isPending || q !== searchText}
      hasFailed={matches.isError}
      onSearch={setSearchText}
    />
  );
}
