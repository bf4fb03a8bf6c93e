import type { Category } from '@buriti/contracts/api/offers';
import type { Feature } from '../../navigation/types';
import { OfferDetailScreen } from './screens/OfferDetailScreen';
import { SearchResultsScreen } from './screens/SearchResultsScreen';

export type OfferRoutes = {
  SearchResults: { q?: string; category?: Category };
  OfferDetail: { offerId: string; dependantId?: string };
};

export const offersFeature: Feature<OfferRoutes> = {
  screens: { SearchResults: SearchResultsScreen, OfferDetail: OfferDetailScreen },
};
