import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { BottomSheet } from '../../../components/layout/BottomSheet';
import { IconButton } from '../../../components/ui/IconButton';
import type { SearchFilters } from '../searchCriteria';
import { FilterForm } from './FilterForm';

interface FilterButtonProps {
  filters: SearchFilters;
  onChangeFilters: (filters: SearchFilters) => void;
}

export function FilterButton({ filters, onChangeFilters }: FilterButtonProps) {
  const { t } = useTranslation();
  const [isSheetVisible, setSheetVisible] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    setSheetVisible(true);
  }

  function applyFilters(nextFilters: SearchFilters) {
    setSheetVisible(false);
    onChangeFilters(nextFilters);
  }

  return (
    <>
      <IconButton
        variant="header"
        icon="options-outline"
        label={t('offers.filters.title')}
        onPress={openSheet}
      />
      <BottomSheet
        visible={isSheetVisible}
        title={t('offers.filters.title')}
        onDismiss={() => setSheetVisible(false)}
      >
        <FilterForm initialFilters={filters} onApply={applyFilters} />
      </BottomSheet>
    </>
  );
}
