import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Button } from '../../../components/ui/Button';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { SearchFilters } from '../searchCriteria';

interface EmptyResultsProps {
  filters: SearchFilters;
  onChangeFilters: (filters: SearchFilters) => void;
}

export function EmptyResults({ filters, onChangeFilters }: EmptyResultsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();

  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('offers.empty.offlineTitle')}
        message={t('offers.empty.offlineMessage')}
      />
    );
  }
  return (
    <>
      <EmptyState
        icon="search-outline"
        title={t('offers.empty.title')}
        actionLabel={t('offers.empty.sendReferral')}
        onAction={() => navigation.navigate('SendReferral')}
      />
      {filters.city !== undefined && (
        <Button
          variant="text"
          label={t('offers.empty.searchAllCities')}
          onPress={() => onChangeFilters({ category: filters.category })}
        />
      )}
    </>
  );
}
