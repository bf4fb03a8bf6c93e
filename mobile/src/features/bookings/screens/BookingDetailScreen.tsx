import { useTranslation } from 'react-i18next';
import { QueryState } from '../../../components/feedback/QueryState';
import { Screen } from '../../../components/layout/Screen';
import type { ScreenProps } from '../../../navigation/types';
import { BookingFooter } from '../components/BookingFooter';
import { BookingShortcuts } from '../components/BookingShortcuts';
import { BookingTimeline } from '../components/BookingTimeline';
import { CancelWindowNotice } from '../components/CancelWindowNotice';
import { PolicyCard } from '../components/PolicyCard';
import { VisitInstructions } from '../components/VisitInstructions';
import { VoucherCard } from '../components/VoucherCard';
import { useBooking } from '../hooks/useBookings';

export function BookingDetailScreen({ route }: ScreenProps<'BookingDetail'>) {
  const { t } = useTranslation();
  const query = useBooking(route.params.bookingId);
  return (
    <Screen
      title={t('bookings.detail.title')}
      onRefresh={query.refetch}
      footer={query.data && <BookingFooter booking={query.data} />}
    >
      <QueryState query={query}>
        {(booking) => (
          <>
            <VoucherCard booking={booking} />
            <BookingShortcuts booking={booking} />
            {booking.status === 'confirmed' && <CancelWindowNotice booking={booking} />}
            <BookingTimeline booking={booking} />
            {booking.policy && (
              <PolicyCard policy={booking.policy} premiumCents={booking.insurancePremiumCents} />
            )}
            {booking.status === 'confirmed' && <VisitInstructions booking={booking} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
