import { bookingApi, type Booking } from '@buriti/contracts/api/bookings';
import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { queryKeys } from '../../../api/queryKeys';
import { useApi } from '../../../api/useApi';
import { usePagedQuery } from '../../../api/usePagedQuery';

export function cacheBooking(queryClient: QueryClient, booking: Booking): void {
  queryClient.setQueryData([...queryKeys.bookings, booking.id], booking);
}

/** Each listed booking is also cached by id, so that its voucher opens at once and offline. */
function useFetchPage(scope: 'upcoming' | 'past') {
  const api = useApi();
  const queryClient = useQueryClient();
  return async function fetchPage(cursor: string | undefined, signal: AbortSignal) {
    const page = await api.call(bookingApi.listBookings, { query: { scope, cursor } }, { signal });
    for (const booking of page.data) cacheBooking(queryClient, booking);
    return page;
  };
}

/** Loads every page, because all upcoming vouchers must be available offline. */
export function useUpcomingBookings() {
  const fetchPage = useFetchPage('upcoming');
  return usePagedQuery({
    queryKey: [...queryKeys.bookings, 'upcoming'],
    async fetchPage(_cursor, signal) {
      const bookings: Booking[] = [];
      let cursor: string | undefined;
      do {
        const page = await fetchPage(cursor, signal);
        bookings.push(...page.data);
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
      return { data: bookings, nextCursor: null };
    },
  });
}

export function usePastBookings(enabled: boolean) {
  return usePagedQuery({
    queryKey: [...queryKeys.bookings, 'past'],
    fetchPage: useFetchPage('past'),
    enabled,
  });
}

export function useBooking(bookingId: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.bookings, bookingId],
    queryFn: async ({ signal }) =>
      (await api.call(bookingApi.getBooking, { params: { id: bookingId } }, { signal })).data,
  });
}
