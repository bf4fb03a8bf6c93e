import { staffSupportApi as api } from '@buriti/contracts/staff/support';
import * as controller from '../../controllers/staff/support';
import { allowStaff } from '../access';
import { defineRoute } from '../route';

const SUPPORT = allowStaff('support');

export const staffSupportRoutes = [
  defineRoute(api.listThreads, SUPPORT, controller.listThreads),
  defineRoute(api.getFigures, SUPPORT, controller.getFigures),
  defineRoute(api.listMessages, SUPPORT, controller.listMessages),
  defineRoute(api.sendReply, SUPPORT, controller.sendReply),
  defineRoute(api.resolveThread, SUPPORT, controller.resolveThread),
];
