import { financingApi } from '@buriti/contracts/api/financing';
import { listPartners } from '../controllers/financing';
import { SIGNED_IN } from './access';
import { defineRoute } from './route';

export const financingRoutes = [defineRoute(financingApi.listPartners, SIGNED_IN, listPartners)];
