import { bookingApi, type Booking } from '@buriti/contracts/api/bookings';
import { useState } from 'react';
import { useApi } from '../../../api/useApi';
import { getHoldSecondsLeft, isPaid } from '../../bookings/bookingState';
import { useBookingMutation } from '../../bookings/hooks/useBookingMutation';
import { useUpcomingBookings } from '../../bookings/hooks/useBookings';
import { useServerNow } from '../../bookings/hooks/useServerNow';

type BookingChoices = Pick<Booking, 'slotId' | 'dependantId' | 'insurance'>;

function matchesChoices(booking: Booking, { slotId, dependantId, insurance }: BookingChoices): boolean {
  return booking.slotId === slotId && booking.dependantId === dependantId && booking.insurance === insurance;
}

/**
 * Holds a seat of `offerId`. A member who comes back from Checkout resumes the same booking if the choices
 * are unchanged; otherwise the new booking replaces it.
 */
export function useSeatHold(offerId: string) {
  const api = useApi();
  const nowMs = useServerNow();
  const upcomingBookings = useUpcomingBookings().data ?? [];
  const [previousBookingId, setPreviousBookingId] = useState<string>();
  const liveHolds = upcomingBookings.filter(
    (booking) => booking.offerId === offerId && getHoldSecondsLeft(booking, nowMs) > 0,
  );

  async function holdSeat(choices: BookingChoices): Promise<{ data: Booking }> {
    const matchingHold = liveHolds.find((booking) => matchesChoices(booking, choices));
    if (matchingHold) return { data: matchingHold };
    if (previousBookingId) {
      const previous = await api.call(bookingApi.dropBooking, { params: { id: previousBookingId } });
      if (isPaid(previous.data)) return previous;
    }
    return api.call(bookingApi.createBooking, { body: { offerId, ...choices } });
  }

  const holdMutation = useBookingMutation(async (choices: BookingChoices) => {
    const response = await holdSeat(choices);
    setPreviousBookingId(response.data.id);
    return response;
  });
  return { holdMutation, heldSlotIds: liveHolds.map((booking) => booking.slotId) };
}
