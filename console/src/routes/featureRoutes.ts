import type { StaffRole } from '@buriti/contracts/staff/session';
import { agendaRoutes } from '../features/agenda/routes';
import { auditRoutes } from '../features/audit/routes';
import { catalogueRoutes } from '../features/catalogue/routes';
import { dashboardRoutes } from '../features/dashboard/routes';
import { employerRoutes } from '../features/employers/routes';
import { financeRoutes } from '../features/finance/routes';
import { memberRoutes } from '../features/members/routes';
import { receptionRoutes } from '../features/reception/routes';
import { referralRoutes } from '../features/referrals/routes';
import { supportRoutes } from '../features/support/routes';
import { teamRoutes } from '../features/team/routes';

/** In sidebar order. */
export const featureRoutes = [
  ...dashboardRoutes,
  ...referralRoutes,
  ...supportRoutes,
  ...memberRoutes,
  ...receptionRoutes,
  ...agendaRoutes,
  ...catalogueRoutes,
  ...employerRoutes,
  ...financeRoutes,
  ...teamRoutes,
  ...auditRoutes,
];

export function listMenuEntries(role: StaffRole) {
  return featureRoutes.flatMap(({ path, roles, menu }) =>
    menu && roles.includes(role) ? [{ path, ...menu }] : [],
  );
}
