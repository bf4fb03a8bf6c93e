import { MAX_SEARCH_LENGTH, offerApi } from '@buriti/contracts/api/offers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../../../api/queryKeys';
import { useApi } from '../../../api/useApi';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryState } from '../../../components/feedback/QueryState';
import { Button } from '../../../components/ui/Button';
import { Chip } from '../../../components/ui/Chip';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { SearchField } from '../../../components/ui/SearchField';
import { useSearchText } from '../../offers/hooks/useSearchText';
import type { AnswerForm } from '../hooks/useAnswerForm';
import { OfferRow } from './OfferRow';

export function OfferSearch({ memberCity, answerForm }: { memberCity: string; answerForm: AnswerForm }) {
  const { t } = useTranslation();
  const api = useApi();
  const { inputText, searchText, changeText } = useSearchText('');
  const [city, setCity] = useState<string | undefined>(memberCity);
  // Not useOfferSearch, which would save the services that a patient needs in the analyst's offline cache.
  const results = usePagedQuery({
    queryKey: [...queryKeys.offerSearch, 'analyst', { searchText, city }],
    keepPreviousData: true,
    fetchPage: (cursor, signal) =>
      api.call(offerApi.searchOffers, { query: { q: searchText, city, cursor } }, { signal }),
  });

  return (
    <>
      <SearchField
        label={t('analyst.search.label')}
        placeholder={t('analyst.search.label')}
        value={inputText}
        maxLength={MAX_SEARCH_LENGTH}
        onChangeText={changeText}
      />
      <ChipGroup label={t('analyst.search.city')}>
        <Chip label={memberCity} selected={city !== undefined} onPress={() => setCity(memberCity)} />
        <Chip
          label={t('analyst.search.allCities')}
          selected={city === undefined}
          onPress={() => setCity(undefined)}
        />
      </ChipGroup>
      <QueryState
        query={results}
        empty={
          <EmptyState
            icon="search-outline"
            title={t('analyst.search.emptyTitle')}
            message={t('analyst.search.emptyMessage')}
          />
        }
      >
        {(offers) =>
          offers.map((offer) => (
            <OfferRow
              key={offer.id}
              offer={offer}
              isAttached={answerForm.offers.some(({ id }) => id === offer.id)}
              onToggle={answerForm.toggleOffer}
            />
          ))
        }
      </QueryState>
      {results.hasNextPage && (
        <Button
          variant="text"
          label={t('analyst.search.more')}
          busy={results.isFetchingNextPage}
          onPress={() => results.fetchNextPage()}
        />
      )}
    </>
  );
}
