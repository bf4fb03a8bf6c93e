import type { Referral, ReferralSummary } from '@buriti/contracts/api/referrals';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../../components/composite/SectionHeader';
import { Notice } from '../../../components/feedback/Notice';
import { QueryState } from '../../../components/feedback/QueryState';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { OfferCard } from '../../offers/components/OfferCard';
import { useOpenOffer } from '../../offers/hooks/useOpenOffer';

export function MatchedOffers({
  referral,
  query,
}: {
  referral: ReferralSummary;
  query: UseQueryResult<Referral>;
}) {
  const { t } = useTranslation();
  const openOffer = useOpenOffer(referral.dependantId ?? undefined);
  const offerCount = referral.matchedOfferIds.length;

  if (offerCount === 0) {
    return referral.status === 'options_ready' ? (
      <Notice tone="warning" message={t('referrals.detail.offersUnavailable')} />
    ) : null;
  }
  return (
    <>
      <SectionHeader title={t('referrals.detail.offerCount', { count: offerCount })} />
      <QueryState query={query} skeleton={<Skeleton cardCount={1} />}>
        {({ matchedOffers }) =>
          matchedOffers.map((offer) => <OfferCard key={offer.id} offer={offer} onPress={openOffer} />)
        }
      </QueryState>
    </>
  );
}
