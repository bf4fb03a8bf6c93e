import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionCard } from '../../../components/composite/SectionCard';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { Notice } from '../../../components/feedback/Notice';
import { OfflineNote } from '../../../components/feedback/OfflineNote';
import { Screen } from '../../../components/layout/Screen';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { useIsOffline } from '../../../hooks/useIsOffline';
import type { ScreenProps } from '../../../navigation/types';
import { showToast } from '../../../store/toastStore';
import { SlotPicker } from '../../offers/components/SlotPicker';
import { useSlots } from '../../offers/hooks/useSlots';
import { findFreeSlot } from '../../offers/slotDays';
import { VisitRow } from '../components/VisitRow';
import { useRescheduleBooking } from '../hooks/useBookingMutation';
import { useBooking } from '../hooks/useBookings';
import { useIsCancelWindowOpen } from '../hooks/useIsCancelWindowOpen';

export function RescheduleScreen({ route, navigation }: ScreenProps<'Reschedule'>) {
  const { bookingId, offerId } = route.params;
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const booking = useBooking(bookingId).data;
  const slots = useSlots(offerId);
  const rescheduleMutation = useRescheduleBooking(bookingId);
  const [selectedSlotId, setSelectedSlotId] = useState<string>();
  const selectedSlot = findFreeSlot(slots.data, selectedSlotId);
  const isNewWindowOpen = useIsCancelWindowOpen(selectedSlot?.startsAt ?? null);

  function handleRescheduled(): void {
    showToast(t('bookings.reschedule.done'));
    navigation.goBack();
  }

  return (
    <Screen
      title={t('bookings.reschedule.title')}
      onRefresh={slots.refetch}
      footer={
        <>
          <OfflineNote />
          <ErrorNotice error={rescheduleMutation.error} />
          {!isNewWindowOpen && <Notice tone="warning" message={t('bookings.reschedule.finalWarning')} />}
          <Button
            label={t('bookings.reschedule.confirm')}
            disabled={isOffline || (!selectedSlot && !rescheduleMutation.isPending)}
            busy={rescheduleMutation.isPending}
            onPress={() =>
              selectedSlot && rescheduleMutation.mutate(selectedSlot.id, { onSuccess: handleRescheduled })
            }
          />
        </>
      }
    >
      {booking && (
        <Card>
          <VisitRow booking={booking} />
        </Card>
      )}
      <SectionCard icon="calendar" title={t('bookings.reschedule.newTime')}>
        <SlotPicker
          query={slots}
          selectedSlotId={selectedSlotId}
          currentSlotId={booking?.slotId ?? undefined}
          onSelect={(slot) => setSelectedSlotId(slot.id)}
        />
      </SectionCard>
      <Notice tone="info" message={t('bookings.reschedule.note')} />
    </Screen>
  );
}
