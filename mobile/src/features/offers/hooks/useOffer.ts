import { offerApi, type OfferSummary } from '@buriti/contracts/api/offers';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { hasErrorCode } from '../../../api/ApiError';
import { queryKeys } from '../../../api/queryKeys';
import { useApi } from '../../../api/useApi';
import { addSeenOffers, getSeenOffers, removeSeenOffer } from '../seenOffers';

/** `offer` is the summary from an earlier list until `query` has loaded the full offer. */
export function useOffer(offerId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: [...queryKeys.offers, offerId],
    // Revalidates on every mount, because the member is about to pay this price.
    staleTime: 0,
    queryFn: async ({ signal }) => {
      try {
        const { data } = await api.call(offerApi.getOffer, { params: { id: offerId } }, { signal });
        addSeenOffers(queryClient, [data]);
        return data;
      } catch (error) {
        if (hasErrorCode(error, 'not_found')) removeSeenOffer(queryClient, offerId);
        throw error;
      }
    },
  });

  const offer: OfferSummary | undefined =
    query.data ?? getSeenOffers(queryClient).find(({ id }) => id === offerId);
  return { offer, query, isUnavailable: hasErrorCode(query.error, 'not_found') };
}
