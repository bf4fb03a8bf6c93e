import { searchCities } from '@buriti/contracts/rules/cities';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchCombobox, type ComboboxControlProps } from './SearchCombobox';

const MAX_OPTION_COUNT = 8;

export function CityCombobox(props: ComboboxControlProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const cities = searchText ? searchCities(searchText, MAX_OPTION_COUNT) : [];
  return (
    <SearchCombobox
      {...props}
      selectedLabel={props.value ?? ''}
      options={cities.map((city) => ({ id: city, name: city }))}
      emptyText={searchText ? undefined : t('common.typeToSearch')}
      onSearch={setSearchText}
    />
  );
}
