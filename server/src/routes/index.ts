import { activationRoutes } from './activation';
import { healthRoutes } from './health';
import { memberRoutes } from './member';
import { createOpenApiRoute } from './openApi';
import type { Route } from './route';
import { offerRoutes } from './offers';
import { bookingRoutes } from './bookings';
import { paymentRoutes } from './payments';
import { referralRoutes } from './referrals';
import { supportRoutes } from './support';
import { dependantRoutes } from './dependants';
import { accountRoutes } from './account';
import { financingRoutes } from './financing';
import { dashboardRoutes } from './staff/dashboard';
import { catalogueRoutes } from './staff/catalogue';
import { vocabularyRoutes } from './staff/vocabulary';
import { teamRoutes } from './staff/team';
import { auditRoutes } from './staff/audit';
import { staffMemberRoutes } from './staff/members';
import { employerRoutes } from './staff/employers';
import { importRoutes } from './staff/imports';
import { staffReferralRoutes } from './staff/referrals';
import { staffSupportRoutes } from './staff/support';
import { receptionRoutes } from './staff/reception';
import { agendaRoutes } from './staff/agenda';
import { financeRoutes } from './staff/finance';
import { staffSessionRoutes } from './staff/session';

// Express matches in order, so the most frequent calls come first.
const apiRoutes: Route[] = [
  ...offerRoutes,
  ...bookingRoutes,
  ...paymentRoutes,
  ...referralRoutes,
  ...supportRoutes,
  ...dependantRoutes,
  ...accountRoutes,
  ...financingRoutes,
  ...memberRoutes,
  ...activationRoutes,
  ...healthRoutes,
  ...staffSessionRoutes,
  ...dashboardRoutes,
  ...catalogueRoutes,
  ...vocabularyRoutes,
  ...teamRoutes,
  ...auditRoutes,
  ...staffMemberRoutes,
  ...employerRoutes,
  ...importRoutes,
  ...staffReferralRoutes,
  ...staffSupportRoutes,
  ...receptionRoutes,
  ...agendaRoutes,
  ...financeRoutes,
];

export const routes: Route[] = [...apiRoutes, createOpenApiRoute(apiRoutes)];
