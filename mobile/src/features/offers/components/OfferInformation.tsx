import type { Offer, OfferSummary } from '@buriti/contracts/api/offers';
import { INSURANCE_COVERAGE_CENTS } from '@buriti/contracts/rules/money';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { SectionCard } from '../../../components/composite/SectionCard';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../hooks/useFormat';
import { InlineQueryState } from './InlineQueryState';
import { ProviderLocationCard } from './ProviderLocationCard';
import { TelemedicineCard } from './TelemedicineCard';

const DESCRIPTION_SKELETON_HEIGHTS = [16, 16];

interface OfferInformationProps {
  offer: OfferSummary;
  /** Loads the fields that the summary lacks. */
  query: UseQueryResult<Offer, unknown>;
}

export function OfferInformation({ offer, query }: OfferInformationProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const description = query.data?.description;

  return (
    <>
      {offer.insuranceEligible && offer.insurancePremiumCents !== null && (
        <SectionCard icon="shield-checkmark" title={t('offers.detail.insuranceTitle')}>
          <Text color="textSecondary">
            {t('offers.detail.insuranceMessage', {
              premium: formatMoney(offer.insurancePremiumCents),
              coverage: formatMoney(INSURANCE_COVERAGE_CENTS),
            })}
          </Text>
        </SectionCard>
      )}
      {description !== '' && (
        <SectionCard icon="information-circle" title={t('offers.detail.about')}>
          {description ? (
            <Text color="textSecondary">{description}</Text>
          ) : (
            <InlineQueryState
              query={query}
              offlineMessage={t('offers.detail.descriptionOffline')}
              skeletonHeights={DESCRIPTION_SKELETON_HEIGHTS}
            />
          )}
        </SectionCard>
      )}
      {offer.prepNotes !== '' && (
        <SectionCard icon="clipboard" title={t('offers.detail.preparation')}>
          <Text color="textSecondary">{offer.prepNotes}</Text>
        </SectionCard>
      )}
      {offer.category === 'telemedicine' ? (
        <TelemedicineCard registration={query.data?.provider.registration} />
      ) : (
        <ProviderLocationCard provider={offer.provider} />
      )}
    </>
  );
}
