import type { Feature } from '../../navigation/types';
import { BookingDetailScreen } from './screens/BookingDetailScreen';
import { RescheduleScreen } from './screens/RescheduleScreen';

export type BookingRoutes = {
  BookingDetail: { bookingId: string };
  Reschedule: { bookingId: string; offerId: string };
};

export const bookingsFeature: Feature<BookingRoutes> = {
  screens: { BookingDetail: BookingDetailScreen, Reschedule: RescheduleScreen },
  clearAccountData: (device) => Promise.resolve().then(device.sharing.deleteDownloads),
};
