import { offerApi } from '@buriti/contracts/api/offers';
import { useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '../../../api/queryKeys';
import { useApi } from '../../../api/useApi';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { useIsOffline } from '../../../hooks/useIsOffline';
import type { SearchCriteria } from '../searchCriteria';
import { searchOffline } from '../searchOffline';
import { addSeenOffers, getSeenOffers } from '../seenOffers';

/** Keeps the previous results while new ones load. Offline, it searches the offers already seen. */
export function useOfferSearch(criteria: SearchCriteria) {
  const api = useApi();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const { text, category, city, sortOrigin } = criteria;

  const results = usePagedQuery({
    queryKey: [...queryKeys.offerSearch, 'results', criteria],
    keepPreviousData: true,
    fetchPage: async (cursor, signal) => {
      const sort = sortOrigin ? 'distance' : 'price';
      const query = { q: text || undefined, category, city, sort, ...sortOrigin, cursor } as const;
      const page = await api.call(offerApi.searchOffers, { query }, { signal });
      addSeenOffers(queryClient, page.data);
      return page;
    },
  });

  const hasServerResults = results.data !== undefined && !results.isPlaceholderData;
  return {
    ...results,
    data: isOffline && !hasServerResults ? searchOffline(getSeenOffers(queryClient), criteria) : results.data,
  };
}
