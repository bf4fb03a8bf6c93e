import { agendaApi as api } from '@buriti/contracts/staff/agenda';
import * as controller from '../../controllers/staff/agenda';
import { allowStaff } from '../access';
import { defineRoute } from '../route';

const PROVIDER = allowStaff('provider');

export const agendaRoutes = [
  defineRoute(api.listOfferOptions, PROVIDER, controller.listOfferOptions),
  defineRoute(api.listSlots, PROVIDER, controller.listSlots),
  defineRoute(api.createSlot, PROVIDER, controller.createSlot),
  defineRoute(api.setCapacity, PROVIDER, controller.setCapacity),
  defineRoute(api.cancelSlot, PROVIDER, controller.cancelSlot),
  defineRoute(api.listPatterns, PROVIDER, controller.listPatterns),
  defineRoute(api.createPattern, PROVIDER, controller.createPattern),
  defineRoute(api.deletePattern, PROVIDER, controller.deletePattern),
  defineRoute(api.listClosedDays, PROVIDER, controller.listClosedDays),
  defineRoute(api.previewClosure, PROVIDER, controller.previewClosure),
  defineRoute(api.closeDays, PROVIDER, controller.closeDays),
  defineRoute(api.reopenDay, PROVIDER, controller.reopenDay),
];
