import type { OfferSummary } from '@buriti/contracts/api/offers';
import type { Coordinates } from '@buriti/contracts/rules/distance';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isBefore } from 'date-fns/isBefore';
import { useTranslation } from 'react-i18next';
import { getServerNow } from '../../../api/serverClock';
import { useFormat } from '../../../hooks/useFormat';
import { useMember } from '../../../hooks/useMember';
import { getOfferDistanceKm } from '../offerDistance';

const MIN_WHOLE_DISTANCE_KM = 100;

export function useOfferLabels() {
  const { t } = useTranslation();
  const { formatMoney, formatVisit, formatVisitTime, formatVisitZone } = useFormat();
  const memberCity = useMember().city;

  function formatDistance(distanceKm: number): string {
    const maximumFractionDigits = distanceKm < MIN_WHOLE_DISTANCE_KM ? 1 : 0;
    return t('offers.card.distance', { distanceKm, maximumFractionDigits });
  }

  function formatLocation(offer: OfferSummary, position: Coordinates | null = null): string {
    if (offer.category === 'telemedicine') return t('offers.card.online');
    const { neighbourhood, city } = offer.provider;
    const area = city === memberCity ? neighbourhood : `${neighbourhood}, ${city}`;
    const distanceKm = getOfferDistanceKm(offer, position);
    return distanceKm === null ? area : `${area} · ${formatDistance(distanceKm)}`;
  }

  function formatNextSlot(startsAt: string): string {
    // "Today" is ambiguous when the provider and the device are in different time zones.
    if (formatVisitZone(startsAt)) return formatVisit(startsAt);
    const dayOffset = differenceInCalendarDays(startsAt, getServerNow());
    if (dayOffset === 0) return t('offers.card.today', { time: formatVisitTime(startsAt) });
    if (dayOffset === 1) return t('offers.card.tomorrow', { time: formatVisitTime(startsAt) });
    return formatVisit(startsAt);
  }

  function formatAvailability({ walkIn, nextSlotAt }: OfferSummary): string {
    if (walkIn) return t('offers.card.walkIn');
    if (!nextSlotAt) return t('offers.card.noSlots');
    // A cached offer can outlive its next slot.
    if (isBefore(nextSlotAt, getServerNow())) return t('offers.card.checkSlots');
    return t('offers.card.nextSlot', { slot: formatNextSlot(nextSlotAt) });
  }

  function formatSpokenPrice(offer: OfferSummary): string {
    const memberPrice = formatMoney(offer.memberPriceCents);
    if (offer.discountPercent === 0) return memberPrice;
    const privatePrice = formatMoney(offer.privatePriceCents);
    return t('common.pricePair', { privatePrice, memberPrice, percent: offer.discountPercent });
  }

  return { formatLocation, formatAvailability, formatSpokenPrice };
}
