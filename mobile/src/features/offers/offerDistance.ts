import type { OfferSummary } from '@buriti/contracts/api/offers';
import { getDistanceKm, type Coordinates } from '@buriti/contracts/rules/distance';

/** Null for telemedicine, and while `position` is unknown. */
export function getOfferDistanceKm(offer: OfferSummary, position: Coordinates | null): number | null {
  return position && offer.category !== 'telemedicine' ? getDistanceKm(position, offer.provider) : null;
}
