import { Wallet } from 'lucide-react';
import type { FeatureRoute } from '../../routes/featureRoute';

const roles: FeatureRoute['roles'] = ['admin', 'finance'];

export const financeRoutes: FeatureRoute[] = [
  {
    path: '/finance',
    roles,
    menu: { labelKey: 'finance.title', icon: Wallet },
    loadPage: async () => (await import('./pages/PaymentsPage')).PaymentsPage,
  },
  {
    path: '/finance/refunds',
    roles,
    loadPage: async () => (await import('./pages/RefundsPage')).RefundsPage,
  },
  {
    path: '/finance/policies',
    roles,
    loadPage: async () => (await import('./pages/PoliciesPage')).PoliciesPage,
  },
  {
    path: '/finance/providers',
    roles,
    loadPage: async () => (await import('./pages/ProviderTotalsPage')).ProviderTotalsPage,
  },
  {
    path: '/finance/tax-records',
    roles,
    loadPage: async () => (await import('./pages/TaxRecordsPage')).TaxRecordsPage,
  },
];
