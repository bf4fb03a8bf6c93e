import { receptionApi as api } from '@buriti/contracts/staff/reception';
import * as controller from '../../controllers/staff/reception';
import { allowStaff } from '../access';
import { defineRoute } from '../route';

const PROVIDER = allowStaff('provider');

export const receptionRoutes = [
  defineRoute(api.getProviderSettings, PROVIDER, controller.getProviderSettings),
  defineRoute(api.saveJoiningInstructions, PROVIDER, controller.saveJoiningInstructions),
  defineRoute(api.listVisits, PROVIDER, controller.listVisits),
  defineRoute(api.getVisitTotals, PROVIDER, controller.getVisitTotals),
  defineRoute(api.findVoucher, PROVIDER, controller.findVoucher),
  defineRoute(api.completeVisit, PROVIDER, controller.completeVisit),
  defineRoute(api.setNoShow, PROVIDER, controller.setNoShow),
];
