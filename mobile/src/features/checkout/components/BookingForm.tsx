import type { OfferSummary } from '@buriti/contracts/api/offers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionCard } from '../../../components/composite/SectionCard';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { Notice } from '../../../components/feedback/Notice';
import { Screen } from '../../../components/layout/Screen';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { SlotPicker } from '../../offers/components/SlotPicker';
import { useBookingRestriction } from '../../offers/hooks/useBookingRestriction';
import { useSlots } from '../../offers/hooks/useSlots';
import { findFreeSlot } from '../../offers/slotDays';
import type { CheckoutRoutes } from '../feature';
import { useSeatHold } from '../hooks/useSeatHold';
import { InsuranceCard } from './InsuranceCard';
import { PatientPicker } from './PatientPicker';
import { PriceSummary } from './PriceSummary';

interface BookingFormProps {
  offer: OfferSummary;
  initialChoices: CheckoutRoutes['Booking'];
}

export function BookingForm({ offer, initialChoices }: BookingFormProps) {
  const { t } = useTranslation();
  const { formatVisit } = useFormat();
  const navigation = useAppNavigation();
  const restriction = useBookingRestriction();
  const slotsQuery = useSlots(offer.id, !offer.walkIn);
  const { holdMutation, heldSlotIds } = useSeatHold(offer.id);
  const [dependantId, setDependantId] = useState(initialChoices.dependantId ?? null);
  const [slotId, setSlotId] = useState(initialChoices.slotId);
  const [isInsuranceSelected, setInsuranceSelected] = useState(initialChoices.insurance ?? false);

  // A seat that the member holds is still available to them.
  const slots = slotsQuery.data?.map((slot) =>
    heldSlotIds.includes(slot.id) ? { ...slot, seatsLeft: slot.seatsLeft + 1 } : slot,
  );
  const selectedSlot = findFreeSlot(slots, slotId);
  const isSlotMissing = !offer.walkIn && !selectedSlot;
  const premiumCents = isInsuranceSelected ? (offer.insurancePremiumCents ?? 0) : 0;

  function continueToCheckout(): void {
    holdMutation.mutate(
      { slotId: selectedSlot?.id ?? null, dependantId, insurance: premiumCents > 0 },
      { onSuccess: (booking) => navigation.navigate('Checkout', { bookingId: booking.id }) },
    );
  }

  return (
    <Screen
      title={offer.name}
      subtitle={`${t('checkout.step', { step: 1 })} · ${offer.provider.name}`}
      footer={
        <>
          {restriction ? (
            <Notice tone="neutral" message={restriction} />
          ) : (
            <ErrorNotice error={holdMutation.error} />
          )}
          {!offer.walkIn && (
            <Text variant="label" color="textSecondary" align="center">
              {selectedSlot ? formatVisit(selectedSlot.startsAt) : t('checkout.booking.slotRequired')}
            </Text>
          )}
          <Button
            label={t('checkout.booking.continue')}
            disabled={restriction !== null || (isSlotMissing && !holdMutation.isPending)}
            busy={holdMutation.isPending}
            onPress={continueToCheckout}
          />
        </>
      }
    >
      <PatientPicker dependantId={dependantId} onChange={setDependantId} />
      {offer.insurancePremiumCents !== null && (
        <InsuranceCard
          premiumCents={offer.insurancePremiumCents}
          isSelected={isInsuranceSelected}
          onChange={setInsuranceSelected}
        />
      )}
      <SectionCard icon={offer.walkIn ? 'walk' : 'calendar'} title={t('checkout.booking.time')}>
        {offer.walkIn ? (
          <Text color="textSecondary">{t('offers.detail.walkInMessage')}</Text>
        ) : (
          <SlotPicker
            query={{ ...slotsQuery, data: slots }}
            selectedSlotId={slotId}
            onSelect={(slot) => setSlotId(slot.id)}
          />
        )}
      </SectionCard>
      <PriceSummary
        prices={{
          privatePriceCents: offer.privatePriceCents,
          priceCents: offer.memberPriceCents,
          insurancePremiumCents: premiumCents,
        }}
      />
    </Screen>
  );
}
