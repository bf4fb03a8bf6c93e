import { CATEGORIES } from '@buriti/contracts/api/offers';
import { useTranslation } from 'react-i18next';

export function useCategoryOptions() {
  const { t } = useTranslation();
  return CATEGORIES.map((category) => ({ value: category, label: t(`enums.category.${category}`) }));
}
