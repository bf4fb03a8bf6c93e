import type { OfferSummary } from '@buriti/contracts/api/offers';
import type { QueryClient } from '@tanstack/react-query';
import { queryKeys } from '../../api/queryKeys';

// This key is persisted. It holds offers only, never the search words or the position that found them.
const SEEN_OFFERS_KEY = [...queryKeys.offers, 'seen'];
const MAX_SEEN_OFFER_COUNT = 200;

/** Most recently seen first. */
export function getSeenOffers(queryClient: QueryClient): OfferSummary[] {
  return queryClient.getQueryData<OfferSummary[]>(SEEN_OFFERS_KEY) ?? [];
}

export function addSeenOffers(queryClient: QueryClient, offers: OfferSummary[]): void {
  const addedIds = new Set(offers.map((offer) => offer.id));
  const olderOffers = getSeenOffers(queryClient).filter((offer) => !addedIds.has(offer.id));
  queryClient.setQueryData(SEEN_OFFERS_KEY, [...offers, ...olderOffers].slice(0, MAX_SEEN_OFFER_COUNT));
}

export function removeSeenOffer(queryClient: QueryClient, offerId: string): void {
  const remainingOffers = getSeenOffers(queryClient).filter((offer) => offer.id !== offerId);
  queryClient.setQueryData(SEEN_OFFERS_KEY, remainingOffers);
}
