import { spacing } from '@buriti/contracts/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/ui/Chip';
import { useMember } from '../../../hooks/useMember';
import type { OfferSort } from '../hooks/useOfferSort';
import type { SearchFilters } from '../searchCriteria';

interface SearchChipsProps {
  sort: OfferSort;
  filters: SearchFilters;
  onChangeFilters: (filters: SearchFilters) => void;
}

/** The sort order, followed by a removable chip for each filter that differs from its default. */
export function SearchChips({ sort, filters, onChangeFilters }: SearchChipsProps) {
  const { t } = useTranslation();
  const memberCity = useMember().city;
  const { category, city } = filters;

  return (
    <View style={styles.chips}>
      <View role="radiogroup" aria-label={t('offers.sort.label')} style={styles.chips}>
        <Chip label={t('offers.sort.price')} selected={sort.origin === null} onPress={sort.selectPrice} />
        <Chip
          label={t(sort.isLocating ? 'offers.sort.locating' : 'offers.sort.distance')}
          selected={sort.origin !== null}
          onPress={sort.selectDistance}
        />
      </View>
      {category && (
        <Chip
          removable
          label={t(`common.categories.${category}`)}
          onPress={() => onChangeFilters({ city })}
        />
      )}
      {city !== memberCity && (
        <Chip
          removable
          label={city ?? t('offers.filters.allCities')}
          onPress={() => onChangeFilters({ category, city: memberCity })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
