import { CATEGORIES } from '@buriti/contracts/api/offers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CityPicker } from '../../../components/form/CityPicker';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { Chip } from '../../../components/ui/Chip';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { Text } from '../../../components/ui/Text';
import { useMember } from '../../../hooks/useMember';
import { CATEGORY_ICONS } from '../../../theme/categoryIcons';
import type { SearchFilters } from '../searchCriteria';

interface FilterFormProps {
  initialFilters: SearchFilters;
  onApply: (filters: SearchFilters) => void;
}

export function FilterForm({ initialFilters, onApply }: FilterFormProps) {
  const { t } = useTranslation();
  const memberCity = useMember().city;
  const [category, setCategory] = useState(initialFilters.category);
  const [city, setCity] = useState(initialFilters.city);

  return (
    <>
      <Text variant="subtitle">{t('offers.filters.category')}</Text>
      <ChipGroup label={t('offers.filters.category')}>
        <Chip
          label={t('offers.filters.allCategories')}
          selected={!category}
          onPress={() => setCategory(undefined)}
        />
        {CATEGORIES.map((option) => (
          <Chip
            key={option}
            icon={CATEGORY_ICONS[option]}
            label={t(`common.categories.${option}`)}
            selected={option === category}
            onPress={() => setCategory(option)}
          />
        ))}
      </ChipGroup>
      <Text variant="subtitle">{t('offers.filters.city')}</Text>
      <ChipGroup label={t('offers.filters.city')}>
        <Chip
          icon="home-outline"
          label={memberCity}
          selected={city === memberCity}
          onPress={() => setCity(memberCity)}
        />
        <Chip
          icon="map-outline"
          label={t('offers.filters.allCities')}
          selected={!city}
          onPress={() => setCity(undefined)}
        />
      </ChipGroup>
      <CityPicker
        label={t('offers.filters.otherCity')}
        value={city === memberCity ? null : city}
        onChange={setCity}
      />
      <ButtonRow>
        <Button
          variant="tonal"
          label={t('offers.filters.clear')}
          onPress={() => onApply({ city: memberCity })}
        />
        <Button label={t('offers.filters.apply')} onPress={() => onApply({ category, city })} />
      </ButtonRow>
    </>
  );
}
