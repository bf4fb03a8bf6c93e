import { activationApi as api } from '@buriti/contracts/api/activation';
import * as controller from '../controllers/activation';
import { SIGNED_IN, SIGNING_IN } from './access';
import { defineRoute } from './route';

export const activationRoutes = [
  defineRoute(api.requestCode, SIGNING_IN, controller.requestCode),
  defineRoute(api.verifyCode, SIGNING_IN, controller.verifyCode),
  defineRoute(api.signOut, SIGNED_IN, controller.signOut),
];
