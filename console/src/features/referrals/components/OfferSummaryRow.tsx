import type { OfferSummary } from '@buriti/contracts/api/offers';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';

export function OfferSummaryRow({ offer }: { offer: OfferSummary }) {
  const { t } = useTranslation();
  const { formatMoney, formatVisitDateTime } = useFormat();
  const { provider } = offer;
  const location =
    offer.category === 'telemedicine'
      ? t('enums.category.telemedicine')
      : `${provider.neighbourhood}, ${provider.city}`;

  function formatAvailability(): string {
    if (offer.walkIn) return t('referrals.search.walkIn');
    return offer.nextSlotAt ? formatVisitDateTime(offer.nextSlotAt) : t('referrals.search.noSlots');
  }

  return (
    <span className="@container flex min-w-0 grow flex-wrap justify-between gap-x-3 text-left text-sm">
      <span className="min-w-0 grow basis-40 wrap-anywhere">
        <span className="block font-medium">{offer.name}</span>
        <span className="block text-xs text-muted">{`${provider.name} · ${location}`}</span>
      </span>
      <span className="@2xs:text-right">
        <span className="block font-heading font-semibold text-price">
          {formatMoney(offer.memberPriceCents)}
        </span>
        <span className="block text-xs text-muted">{formatAvailability()}</span>
      </span>
    </span>
  );
}
