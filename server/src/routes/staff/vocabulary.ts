import { vocabularyApi as api } from '@buriti/contracts/staff/vocabulary';
import * as controller from '../../controllers/staff/vocabulary';
import { allowStaff } from '../access';
import { defineRoute } from '../route';

const ADMIN = allowStaff();

export const vocabularyRoutes = [
  defineRoute(api.listSearchTerms, ADMIN, controller.listSearchTerms),
  defineRoute(api.createSearchTerm, ADMIN, controller.createSearchTerm),
  defineRoute(api.updateSearchTerm, ADMIN, controller.updateSearchTerm),
  defineRoute(api.deleteSearchTerm, ADMIN, controller.deleteSearchTerm),
];
