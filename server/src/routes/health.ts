import { healthApi as api } from '@buriti/contracts/api/health';
import * as controller from '../controllers/health';
import { ANYONE } from './access';
import { defineRoute } from './route';

export const healthRoutes = [
  defineRoute(api.checkLiveness, ANYONE, controller.checkLiveness),
  defineRoute(api.checkReadiness, ANYONE, controller.checkReadiness),
];
