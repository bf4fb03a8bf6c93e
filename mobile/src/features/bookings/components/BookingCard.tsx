import type { Booking } from '@buriti/contracts/api/bookings';
import { Card } from '../../../components/ui/Card';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { BookingStatusChip } from './BookingStatusChip';
import { VisitRow } from './VisitRow';

export function BookingCard({ booking }: { booking: Booking }) {
  const navigation = useAppNavigation();
  return (
    <Card onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}>
      <VisitRow booking={booking}>
        <BookingStatusChip booking={booking} />
      </VisitRow>
    </Card>
  );
}
