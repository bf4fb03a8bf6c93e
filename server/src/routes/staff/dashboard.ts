import { dashboardApi } from '@buriti/contracts/staff/dashboard';
import { getDashboard } from '../../controllers/staff/dashboard';
import { allowStaff } from '../access';
import { defineRoute } from '../route';

export const dashboardRoutes = [defineRoute(dashboardApi.getDashboard, allowStaff(), getDashboard)];
