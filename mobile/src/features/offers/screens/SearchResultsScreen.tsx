import { MAX_SEARCH_LENGTH } from '@buriti/contracts/api/offers';
import { spacing } from '@buriti/contracts/tokens';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { OfflineNote } from '../../../components/feedback/OfflineNote';
import { PagedList } from '../../../components/layout/PagedList';
import { Screen } from '../../../components/layout/Screen';
import { SearchField } from '../../../components/ui/SearchField';
import { useMember } from '../../../hooks/useMember';
import type { ScreenProps } from '../../../navigation/types';
import { EmptyResults } from '../components/EmptyResults';
import { FilterButton } from '../components/FilterButton';
import { LocationNotice } from '../components/LocationNotice';
import { OfferCard } from '../components/OfferCard';
import { SearchChips } from '../components/SearchChips';
import { SuggestionList } from '../components/SuggestionList';
import { useOfferSearch } from '../hooks/useOfferSearch';
import { useOfferSort } from '../hooks/useOfferSort';
import { useOpenOffer } from '../hooks/useOpenOffer';
import { useSearchText } from '../hooks/useSearchText';
import type { SearchFilters } from '../searchCriteria';

export function SearchResultsScreen({ route }: ScreenProps<'SearchResults'>) {
  const { q: initialText = '', category: initialCategory } = route.params;
  const { t } = useTranslation();
  const member = useMember();
  const openOffer = useOpenOffer();
  const sort = useOfferSort();
  const { inputText, searchText, isSubmitted, changeText, submitText } = useSearchText(initialText);
  const [filters, setFilters] = useState<SearchFilters>({ category: initialCategory, city: member.city });
  const criteria = { ...filters, text: searchText, sortOrigin: sort.origin };
  const results = useOfferSearch(criteria);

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

  const listHeader = (
    <>
      {!isSubmitted && searchText !== '' && (
        <SuggestionList searchText={searchText} filters={filters} onSelect={submitText} />
      )}
      <SearchChips sort={sort} filters={filters} onChangeFilters={setFilters} />
      {sort.locationFailure && <LocationNotice failure={sort.locationFailure} />}
      <OfflineNote message={t('offers.search.offline')} />
    </>
  );

  return (
    <Screen
      scroll={false}
      title={t('offers.search.title')}
      subtitle={filters.city ?? t('offers.filters.allCities')}
      headerContent={searchBar}
    >
      <PagedList
        query={results}
        scrollResetKey={JSON.stringify(criteria)}
        header={listHeader}
        renderItem={(offer) => <OfferCard offer={offer} position={sort.position} onPress={openOffer} />}
        empty={<EmptyResults filters={filters} onChangeFilters={setFilters} />}
      />
      {results.isPlaceholderData && results.isFetching && (
        <View style={styles.progress}>
          <ProgressBar indeterminate aria-label={t('common.loading')} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchBar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  searchField: { flex: 1 },
  progress: { position: 'absolute', top: spacing.xs, left: spacing.xxxl, right: spacing.xxxl },
});
