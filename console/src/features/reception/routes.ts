import { Ticket } from 'lucide-react';
import type { FeatureRoute } from '../../routes/featureRoute';

export const receptionRoutes: FeatureRoute[] = [
  {
    path: '/reception',
    roles: ['admin', 'provider'],
    menu: { labelKey: 'reception.title', icon: Ticket },
    loadPage: async () => (await import('./pages/ReceptionPage')).ReceptionPage,
  },
];
