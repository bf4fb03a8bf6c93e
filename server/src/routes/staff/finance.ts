import { financeApi as api } from '@buriti/contracts/staff/finance';
import * as controller from '../../controllers/staff/finance';
import { allowStaff } from '../access';
import { defineRoute } from '../route';

const FINANCE = allowStaff('finance');

export const financeRoutes = [
  defineRoute(api.getSummary, FINANCE, controller.getSummary),
  defineRoute(api.listPayments, FINANCE, controller.listPayments),
  defineRoute(api.listRefunds, FINANCE, controller.listRefunds),
  defineRoute(api.listPolicies, FINANCE, controller.listPolicies),
  defineRoute(api.listProviderTotals, FINANCE, controller.listProviderTotals),
  defineRoute(api.listTaxRecords, FINANCE, controller.listTaxRecords),
  defineRoute(api.retryRefund, FINANCE, controller.retryRefund),
  defineRoute(api.exportReport, FINANCE, controller.exportReport),
];
