import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionCard } from '../../../components/composite/SectionCard';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryState } from '../../../components/feedback/QueryState';
import { Screen } from '../../../components/layout/Screen';
import { Text } from '../../../components/ui/Text';
import type { ScreenProps } from '../../../navigation/types';
import { BookFooter } from '../components/BookFooter';
import { OfferInformation } from '../components/OfferInformation';
import { PriceCard } from '../components/PriceCard';
import { SlotPicker } from '../components/SlotPicker';
import { useBookingRestriction } from '../hooks/useBookingRestriction';
import { useOffer } from '../hooks/useOffer';
import { useOfferLabels } from '../hooks/useOfferLabels';
import { useSlots } from '../hooks/useSlots';
import { findFreeSlot, hasFreeSeat } from '../slotDays';

export function OfferDetailScreen({ route, navigation }: ScreenProps<'OfferDetail'>) {
  const { offerId, dependantId } = route.params;
  const { t } = useTranslation();
  const { formatLocation } = useOfferLabels();
  const { offer, query, isUnavailable } = useOffer(offerId);
  const slots = useSlots(offerId, !offer?.walkIn);
  const restriction = useBookingRestriction();
  const [selectedSlotId, setSelectedSlotId] = useState<string>();

  if (isUnavailable) {
    return (
      <Screen title={t('offers.detail.title')}>
        <EmptyState
          icon="eye-off-outline"
          title={t('offers.detail.unavailableTitle')}
          message={t('offers.detail.unavailableMessage')}
          actionLabel={t('offers.detail.searchOthers')}
          onAction={() => navigation.popTo('SearchResults', {})}
        />
      </Screen>
    );
  }
  if (!offer) {
    return (
      <Screen title={t('offers.detail.title')}>
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );
  }

  const selectedSlot = findFreeSlot(slots.data, selectedSlotId);
  const isFullyBooked = !offer.walkIn && slots.data?.some(hasFreeSeat) === false && !slots.hasNextPage;

  return (
    <Screen
      title={offer.name}
      subtitle={`${offer.provider.name} · ${formatLocation(offer)}`}
      onRefresh={() => Promise.all([query.refetch(), slots.refetch()])}
      footer={
        <BookFooter
          selectedSlot={selectedSlot}
          restriction={restriction ?? (isFullyBooked ? t('offers.restrictions.fullyBooked') : null)}
          onBook={() => navigation.navigate('Booking', { offerId, slotId: selectedSlot?.id, dependantId })}
        />
      }
    >
      <PriceCard offer={offer} />
      {offer.walkIn ? (
        <SectionCard icon="walk" title={t('offers.card.walkIn')}>
          <Text color="textSecondary">{t('offers.detail.walkInMessage')}</Text>
        </SectionCard>
      ) : (
        <SectionCard icon="calendar" title={t('offers.slots.title')}>
          <SlotPicker
            query={slots}
            selectedSlotId={selectedSlotId}
            onSelect={(slot) => setSelectedSlotId(slot.id)}
          />
        </SectionCard>
      )}
      <OfferInformation offer={offer} query={query} />
    </Screen>
  );
}
