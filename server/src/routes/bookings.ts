import { bookingApi as api } from '@buriti/contracts/api/bookings';
import * as controller from '../controllers/bookings';
import { ACTIVE_MEMBER, MEMBER } from './access';
import { defineRoute } from './route';

export const bookingRoutes = [
  defineRoute(api.listBookings, MEMBER, controller.listBookings),
  defineRoute(api.createBooking, ACTIVE_MEMBER, controller.createBooking),
  defineRoute(api.getBooking, MEMBER, controller.getBooking),
  defineRoute(api.cancelBooking, MEMBER, controller.cancelBooking),
  defineRoute(api.dropBooking, MEMBER, controller.dropBooking),
  defineRoute(api.rescheduleBooking, MEMBER, controller.rescheduleBooking),
  defineRoute(api.getReceipt, MEMBER, controller.getReceipt),
];
