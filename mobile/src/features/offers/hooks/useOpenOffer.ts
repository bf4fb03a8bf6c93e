import type { OfferSummary } from '@buriti/contracts/api/offers';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { addSeenOffers } from '../seenOffers';

/** Caches the offer's summary before navigating, so that Offer detail renders without waiting. */
export function useOpenOffer(dependantId?: string) {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  return useCallback(
    (offer: OfferSummary) => {
      Keyboard.dismiss();
      addSeenOffers(queryClient, [offer]);
      navigation.navigate('OfferDetail', { offerId: offer.id, dependantId });
    },
    [navigation, queryClient, dependantId],
  );
}
