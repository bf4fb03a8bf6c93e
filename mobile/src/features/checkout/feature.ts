import type { Feature } from '../../navigation/types';
import { BookingConfirmedScreen } from './screens/BookingConfirmedScreen';
import { BookingScreen } from './screens/BookingScreen';
import { CheckoutScreen } from './screens/CheckoutScreen';

export type CheckoutRoutes = {
  Booking: { offerId: string; slotId?: string; dependantId?: string; insurance?: boolean };
  Checkout: { bookingId: string };
  BookingConfirmed: { bookingId: string };
};

export const checkoutFeature: Feature<CheckoutRoutes> = {
  screens: { Booking: BookingScreen, Checkout: CheckoutScreen, BookingConfirmed: BookingConfirmedScreen },
};
