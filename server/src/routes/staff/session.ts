import { STAFF_ROLES, staffSessionApi as api } from '@buriti/contracts/staff/session';
import { streamEvents } from '../../controllers/events';
import * as controller from '../../controllers/staff/session';
import { allowStaff, SIGNING_IN } from '../access';
import { defineRoute } from '../route';

const ANY_STAFF = allowStaff(...STAFF_ROLES);

export const staffSessionRoutes = [
  defineRoute(api.requestCode, SIGNING_IN, controller.requestCode),
  defineRoute(api.verifyCode, SIGNING_IN, controller.verifyCode),
  defineRoute(api.getCurrentUser, ANY_STAFF, controller.getCurrentUser),
  defineRoute(api.signOut, ANY_STAFF, controller.signOut),
  defineRoute(api.streamEvents, ANY_STAFF, streamEvents),
];
