import { staffMemberApi as api } from '@buriti/contracts/staff/members';
import * as controller from '../../controllers/staff/members';
import { allowStaff } from '../access';
import { defineRoute } from '../route';

const SUPPORT = allowStaff('support');
const ADMIN = allowStaff();

export const staffMemberRoutes = [
  defineRoute(api.searchMembers, SUPPORT, controller.searchMembers),
  defineRoute(api.getMember, SUPPORT, controller.getMember),
  defineRoute(api.setSignInEmails, SUPPORT, controller.setSignInEmails),
  defineRoute(api.setRole, ADMIN, controller.setRole),
  defineRoute(api.listBookings, SUPPORT, controller.listBookings),
  defineRoute(api.cancelBooking, SUPPORT, controller.cancelBooking),
];
