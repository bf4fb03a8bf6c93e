import { bookingApi, type Booking } from '@buriti/contracts/api/bookings';
import type { ApiClient } from '../../api/client';
import { isUnpaid } from '../bookings/bookingState';

/** Reads the booking first, so that one confirmed by a late approval is returned instead of cancelled. */
export async function dropUnpaidBooking(api: ApiClient, id: string): Promise<{ data: Booking }> {
  const current = await api.call(bookingApi.getBooking, { params: { id } });
  return isUnpaid(current.data) ? api.call(bookingApi.cancelBooking, { params: { id } }) : current;
}
