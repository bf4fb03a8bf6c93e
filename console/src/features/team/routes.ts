import { UserCog } from 'lucide-react';
import type { FeatureRoute } from '../../routes/featureRoute';

export const teamRoutes: FeatureRoute[] = [
  {
    path: '/team',
    roles: ['admin'],
    menu: { labelKey: 'team.title', icon: UserCog },
    loadPage: async () => (await import('./pages/TeamPage')).TeamPage,
  },
];
