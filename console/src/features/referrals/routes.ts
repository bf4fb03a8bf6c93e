import { FileText } from 'lucide-react';
import type { FeatureRoute } from '../../routes/featureRoute';

const roles: FeatureRoute['roles'] = ['admin', 'analyst'];
const loadQueuePage = async () => (await import('./pages/QueuePage')).QueuePage;

export const referralRoutes: FeatureRoute[] = [
  {
    path: '/referrals',
    roles,
    menu: { labelKey: 'referrals.title', icon: FileText },
    loadPage: loadQueuePage,
  },
  { path: '/referrals/answered', roles, loadPage: loadQueuePage },
  { path: '/referrals/:id', roles, loadPage: async () => (await import('./pages/ReviewPage')).ReviewPage },
];
