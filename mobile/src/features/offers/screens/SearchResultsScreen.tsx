import { MAX_SEARCH_LENGTH } from '@buriti/contracts/api/offers';
import { spacing } from '@buriti/contracts/tokens';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../../components/layout/Screen';
import { SearchField } from '../../../components/ui/SearchField';
import { useMember } from '../../../hooks/useMember';
import type { ScreenProps } from '../../../navigation/types';
import { FilterButton } from '../components/FilterButton';
import { ResultList } from '../components/ResultList';
import { useSearchText } from '../hooks/useSearchText';
import type { SearchFilters } from '../searchCriteria';

export function SearchResultsScreen({ route }: ScreenProps<'SearchResults'>) {
  const { q: initialText = '', category: initialCategory } = route.params;
  const { t } = useTranslation();
  const member = useMember();
  const { inputText, searchText, isSubmitted, changeText, submitText } = useSearchText(initialText);
  const [filters, setFilters] = useState<SearchFilters>({ category: initialCategory, city: member.city });

  const searchBar = (
    <View style={styles.searchBar}>
      <View style={styles.searchField}>
        <SearchField
          label={t('offers.search.label')}
          placeholder={t('offers.search.shortPlaceholder')}
          value={inputText}
          maxLength={MAX_SEARCH_LENGTH}
          autoFocus={!initialText && !initialCategory}
          onChangeText={changeText}
          onSubmit={() => submitText(inputText)}
        />
      </View>
      <FilterButton filters={filters} onChangeFilters={setFilters} />
    </View>
  );

  return (
    <Screen
      scroll={false}
      title={t('offers.search.title')}
      subtitle={filters.city ?? t('offers.filters.allCities')}
      headerContent={searchBar}
    >
      <ResultList
        searchText={searchText}
        filters={filters}
        showsSuggestions={!isSubmitted && searchText !== ''}
        onChangeFilters={setFilters}
        onSelectSuggestion={submitText}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchBar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  searchField: { flex: 1 },
});
