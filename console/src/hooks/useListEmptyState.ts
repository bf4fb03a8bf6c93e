import { SearchX } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import type { EmptyStateProps } from '../components/feedback/EmptyState';

/** Returns `unfilteredState`, or a "nothing found" state when any of `filters` is set. */
export function useListEmptyState(filters: object, unfilteredState: EmptyStateProps): EmptyStateProps {
  const { t } = useTranslation();
  const isFiltered = Object.values(filters).some(Boolean);
  return isFiltered
    ? { icon: SearchX, title: t('common.noResults'), message: t('common.changeFilters') }
    : unfilteredState;
}
