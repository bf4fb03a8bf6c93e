import type { Booking } from '@buriti/contracts/api/bookings';
import { useTranslation } from 'react-i18next';
import { OfflineNote } from '../../../components/feedback/OfflineNote';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { isUnpaid } from '../bookingState';
import { useIsCancelWindowOpen } from '../hooks/useIsCancelWindowOpen';
import { CancelButton } from './CancelButton';

export function BookingFooter({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const isWindowOpen = useIsCancelWindowOpen(booking.startsAt);
  const { id: bookingId, offerId, dependantId } = booking;

  if (booking.status === 'completed' || booking.status === 'cancelled' || booking.noShow) {
    return (
      <Button
        label={t('bookings.detail.bookAgain')}
        onPress={() => navigation.navigate('OfferDetail', { offerId, dependantId: dependantId ?? undefined })}
      />
    );
  }

  // The keys close an open drop dialog if a late payment confirms the booking.
  return (
    <>
      <OfflineNote />
      {isUnpaid(booking) ? (
        <ButtonRow key="unpaid">
          <CancelButton booking={booking} disabled={isOffline} />
          <Button
            label={t('bookings.detail.resume')}
            disabled={isOffline}
            onPress={() => navigation.navigate('Checkout', { bookingId })}
          />
        </ButtonRow>
      ) : (
        <ButtonRow key="confirmed">
          {booking.slotId !== null && (
            <Button
              variant="tonal"
              label={t('bookings.reschedule.title')}
              disabled={isOffline || !isWindowOpen}
              onPress={() => navigation.navigate('Reschedule', { bookingId, offerId })}
            />
          )}
          <CancelButton booking={booking} disabled={isOffline || !isWindowOpen} />
        </ButtonRow>
      )}
    </>
  );
}
