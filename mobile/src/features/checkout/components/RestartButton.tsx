import type { Booking } from '@buriti/contracts/api/bookings';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../../../api/queryKeys';
import { Button } from '../../../components/ui/Button';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useDropBooking } from '../../bookings/hooks/useBookingMutation';

export type RestartStep = 'slot' | 'offer';

/** Drops a booking that can no longer be paid, and returns to `step` with the same patient. */
export function RestartButton({ booking, step }: { booking: Booking; step: RestartStep }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const navigation = useAppNavigation();
  const dropMutation = useDropBooking(booking.id);

  function restartBooking(): void {
    // Not awaited: the booking holds no seat, and the member can still drop it from Bookings.
    dropMutation.mutate();
    void queryClient.invalidateQueries({ queryKey: [...queryKeys.offers, booking.offerId] });
    const params = { offerId: booking.offerId, dependantId: booking.dependantId ?? undefined };
    if (step === 'slot') navigation.popTo('Booking', { ...params, insurance: booking.insurance });
    else navigation.popTo('OfferDetail', params);
  }

  return <Button label={t(`checkout.restart.${step}`)} onPress={restartBooking} />;
}
