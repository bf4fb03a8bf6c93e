import { dependantApi as api } from '@buriti/contracts/api/dependants';
import * as controller from '../controllers/dependants';
import { MEMBER } from './access';
import { defineRoute } from './route';

export const dependantRoutes = [
  defineRoute(api.listDependants, MEMBER, controller.listDependants),
  defineRoute(api.createDependant, MEMBER, controller.createDependant),
  defineRoute(api.updateDependant, MEMBER, controller.updateDependant),
  defineRoute(api.deleteDependant, MEMBER, controller.deleteDependant),
];
