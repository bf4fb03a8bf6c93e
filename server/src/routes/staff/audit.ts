import { auditApi } from '@buriti/contracts/staff/audit';
import { listEntries } from '../../controllers/staff/audit';
import { allowStaff } from '../access';
import { defineRoute } from '../route';

export const auditRoutes = [defineRoute(auditApi.listEntries, allowStaff(), listEntries)];
