import type { dashboardApi } from '@buriti/contracts/staff/dashboard';
import * as dashboard from '../../services/dashboard/getDashboard';
import { serializeDashboard } from '../../transformers/dashboard';
import type { StaffController } from '../controller';

export const getDashboard: StaffController<typeof dashboardApi.getDashboard> = async ({
  context,
  query,
}) => ({
  data: serializeDashboard(await dashboard.getDashboard(context, query)),
});
