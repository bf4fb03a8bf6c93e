import { LayoutGrid } from 'lucide-react';
import type { FeatureRoute } from '../../routes/featureRoute';

export const dashboardRoutes: FeatureRoute[] = [
  {
    path: '/dashboard',
    roles: ['admin'],
    menu: { labelKey: 'dashboard.title', icon: LayoutGrid },
    loadPage: async () => (await import('./pages/DashboardPage')).DashboardPage,
  },
];
