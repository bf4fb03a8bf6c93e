import { bookingApi, type Booking } from '@buriti/contracts/api/bookings';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { invalidateTopic } from '../../../api/queryClient';
import { useApi } from '../../../api/useApi';
import { cacheBooking } from './useBookings';

/** A mutation that returns a booking. Lists and slots are refetched after a refusal too, since they were stale. */
export function useBookingMutation<Variables = void>(
  sendRequest: (variables: Variables) => Promise<{ data: Booking }>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (variables: Variables) => (await sendRequest(variables)).data,
    onSuccess: (booking) => cacheBooking(queryClient, booking),
    onSettled: () => void invalidateTopic(queryClient, 'bookings'),
  });
}

export function useCancelBooking(id: string) {
  const api = useApi();
  return useBookingMutation(() => api.call(bookingApi.cancelBooking, { params: { id } }));
}

export function useDropBooking(id: string) {
  const api = useApi();
  return useBookingMutation(() => api.call(bookingApi.dropBooking, { params: { id } }));
}

export function useRescheduleBooking(id: string) {
  const api = useApi();
  return useBookingMutation((slotId: string) =>
    api.call(bookingApi.rescheduleBooking, { params: { id }, body: { slotId } }),
  );
}
