import { searchCities } from '@buriti/contracts/rules/cities';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RadioRow } from '../ui/RadioRow';
import { SearchField } from '../ui/SearchField';
import { Text } from '../ui/Text';

const MAX_RESULT_COUNT = 15;
const LARGEST_CITIES = [
  'São Paulo, SP',
  'Rio de Janeiro, RJ',
  'Brasília, DF',
  'Fortaleza, CE',
  'Salvador, BA',
  'Belo Horizonte, MG',
  'Manaus, AM',
  'Curitiba, PR',
  'Recife, PE',
];

interface CitySearchProps {
  selectedCity: string | null | undefined;
  onSelect: (city: string) => void;
}

export function CitySearch({ selectedCity, onSelect }: CitySearchProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const searchText = useDeferredValue(text.trim());
  const cities = useMemo(
    () => (searchText ? searchCities(searchText, MAX_RESULT_COUNT) : LARGEST_CITIES),
    [searchText],
  );

  return (
    <>
      <SearchField
        label={t('common.city.search')}
        placeholder={t('common.city.search')}
        value={text}
        onChangeText={setText}
      />
      {cities.map((city) => (
        <RadioRow key={city} title={city} selected={city === selectedCity} onPress={() => onSelect(city)} />
      ))}
      {cities.length === 0 && (
        <Text color="textSecondary" align="center">
          {t('common.city.noResults')}
        </Text>
      )}
    </>
  );
}
