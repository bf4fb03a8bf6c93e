import { supportApi as api } from '@buriti/contracts/api/support';
import * as controller from '../controllers/support';
import { MEMBER } from './access';
import { defineRoute } from './route';

export const supportRoutes = [
  defineRoute(api.listMessages, MEMBER, controller.listMessages),
  defineRoute(api.sendMessage, MEMBER, controller.sendMessage),
  defineRoute(api.getUnreadCount, MEMBER, controller.getUnreadCount),
  defineRoute(api.markRead, MEMBER, controller.markRead),
];
