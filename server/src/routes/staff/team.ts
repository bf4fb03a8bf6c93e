import { organizationApi } from '@buriti/contracts/staff/organizations';
import { teamApi } from '@buriti/contracts/staff/team';
import * as controller from '../../controllers/staff/team';
import { allowStaff } from '../access';
import { defineRoute } from '../route';

const ADMIN = allowStaff();

export const teamRoutes = [
  defineRoute(teamApi.listStaff, ADMIN, controller.listAccounts),
  defineRoute(teamApi.addStaff, ADMIN, controller.addAccount),
  defineRoute(teamApi.changeRole, ADMIN, controller.changeRole),
  defineRoute(teamApi.setActive, ADMIN, controller.setActive),
  defineRoute(organizationApi.listProviderOptions, allowStaff('finance'), controller.listProviderOptions),
  defineRoute(organizationApi.listEmployerOptions, ADMIN, controller.listEmployerOptions),
];
