import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryState } from '../../../components/feedback/QueryState';
import { Screen } from '../../../components/layout/Screen';
import type { ScreenProps } from '../../../navigation/types';
import { isPaid, isUnpaid } from '../../bookings/bookingState';
import { useBooking } from '../../bookings/hooks/useBookings';
import { PaymentForm } from '../components/PaymentForm';
import { RestartButton } from '../components/RestartButton';

export function CheckoutScreen({ route, navigation }: ScreenProps<'Checkout'>) {
  const { bookingId } = route.params;
  const { t } = useTranslation();
  const query = useBooking(bookingId);
  const booking = query.data;
  const isBookingPaid = booking !== undefined && isPaid(booking);

  useEffect(() => {
    // Resetting the stack keeps Back from returning to a paid checkout.
    if (isBookingPaid)
      navigation.reset({
        index: 1,
        routes: [{ name: 'Tabs' }, { name: 'BookingConfirmed', params: { bookingId } }],
      });
  }, [isBookingPaid, navigation, bookingId]);

  if (booking && isUnpaid(booking)) return <PaymentForm booking={booking} />;
  if (booking?.status === 'cancelled') {
    return (
      <Screen title={t('checkout.payment.title')} footer={<RestartButton booking={booking} step="offer" />}>
        <EmptyState
          icon="close-circle-outline"
          title={t('checkout.failure.cancelledTitle')}
          message={t('checkout.failure.cancelled')}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('checkout.payment.title')}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
