import { spacing } from '@buriti/contracts/tokens';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { OfflineNote } from '../../../components/feedback/OfflineNote';
import { PagedList } from '../../../components/layout/PagedList';
import { useOfferSearch } from '../hooks/useOfferSearch';
import { useOfferSort } from '../hooks/useOfferSort';
import { useOpenOffer } from '../hooks/useOpenOffer';
import type { SearchFilters } from '../searchCriteria';
import { EmptyResults } from './EmptyResults';
import { LocationNotice } from './LocationNotice';
import { OfferCard } from './OfferCard';
import { SearchChips } from './SearchChips';
import { SuggestionList } from './SuggestionList';

interface ResultListProps {
  searchText: string;
  filters: SearchFilters;
  showsSuggestions: boolean;
  onChangeFilters: (filters: SearchFilters) => void;
  onSelectSuggestion: (text: string) => void;
}

/** Memoized, so that a keystroke does not render the list, and a response does not render the header. */
export const ResultList = memo(function ResultList(props: ResultListProps) {
  const { searchText, filters, onChangeFilters } = props;
  const { t } = useTranslation();
  const openOffer = useOpenOffer();
  const sort = useOfferSort();
  const criteria = { ...filters, text: searchText, sortOrigin: sort.origin };
  const results = useOfferSearch(criteria);

  const header = (
    <>
      {props.showsSuggestions && (
        <SuggestionList searchText={searchText} filters={filters} onSelect={props.onSelectSuggestion} />
      )}
      <SearchChips sort={sort} filters={filters} onChangeFilters={onChangeFilters} />
      {sort.locationFailure && <LocationNotice failure={sort.locationFailure} />}
      {Boolean(results.data?.length) && <OfflineNote message={t('offers.search.offline')} />}
    </>
  );

  return (
    <>
      <PagedList
        query={results}
        scrollResetKey={JSON.stringify(criteria)}
        header={header}
        renderItem={(offer) => <OfferCard offer={offer} position={sort.position} onPress={openOffer} />}
        empty={<EmptyResults filters={filters} onChangeFilters={onChangeFilters} />}
      />
      {results.isPlaceholderData && results.isFetching && (
        <View style={styles.progress}>
          <ProgressBar indeterminate aria-label={t('common.loading')} />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  progress: { position: 'absolute', top: spacing.xs, left: spacing.xxxl, right: spacing.xxxl },
});
