import { employerApi as api } from '@buriti/contracts/staff/employers';
import * as controller from '../../controllers/staff/employers';
import { allowStaff } from '../access';
import { defineRoute } from '../route';

export const employerRoutes = [
  defineRoute(api.listEmployers, allowStaff(), controller.listEmployers),
  defineRoute(api.createEmployer, allowStaff(), controller.createEmployer),
  defineRoute(api.getEmployer, allowStaff('employer'), controller.getEmployer),
  defineRoute(api.renameEmployer, allowStaff(), controller.renameEmployer),
  defineRoute(api.searchEligibility, allowStaff('employer'), controller.searchEligibility),
  defineRoute(api.addEligibility, allowStaff('employer'), controller.addEligibility),
  defineRoute(api.updateEligibility, allowStaff('employer'), controller.updateEligibility),
];
