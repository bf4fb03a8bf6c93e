import { CATEGORIES } from '@buriti/contracts/api/offers';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/ui/Chip';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { CATEGORY_ICONS } from '../../../theme/categoryIcons';

export function CategoryChips() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ChipGroup>
      {CATEGORIES.map((category) => (
        <Chip
          key={category}
          icon={CATEGORY_ICONS[category]}
          label={t(`common.categories.${category}`)}
          onPress={() => navigation.navigate('SearchResults', { category })}
        />
      ))}
    </ChipGroup>
  );
}
