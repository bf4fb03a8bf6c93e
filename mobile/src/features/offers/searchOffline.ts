import type { OfferSummary } from '@buriti/contracts/api/offers';
import { normalizeText } from '@buriti/contracts/rules/text';
import { getOfferDistanceKm } from './offerDistance';
import type { SearchCriteria } from './searchCriteria';

function containsEveryWord(offer: OfferSummary, words: string[]): boolean {
  const offerText = normalizeText(`${offer.name} ${offer.specialty ?? ''} ${offer.provider.name}`);
  return words.every((word) => offerText.includes(word));
}

/** Filters and sorts cached `offers`. It matches substrings only: synonyms and typos need the server. */
export function searchOffline(offers: OfferSummary[], criteria: SearchCriteria): OfferSummary[] {
  const { category, city, sortOrigin } = criteria;
  const words = normalizeText(criteria.text).split(' ');
  const getSortDistance = (offer: OfferSummary) => getOfferDistanceKm(offer, sortOrigin) ?? Number.MAX_VALUE;

  return offers
    .filter((offer) => !category || offer.category === category)
    .filter((offer) => !city || offer.provider.city === city || offer.category === 'telemedicine')
    .filter((offer) => containsEveryWord(offer, words))
    .sort(
      (left, right) =>
        getSortDistance(left) - getSortDistance(right) || left.memberPriceCents - right.memberPriceCents,
    );
}
