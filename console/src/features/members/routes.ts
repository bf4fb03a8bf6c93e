import { Contact } from 'lucide-react';
import type { FeatureRoute } from '../../routes/featureRoute';

const roles: FeatureRoute['roles'] = ['admin', 'support'];

export const memberRoutes: FeatureRoute[] = [
  {
    path: '/members',
    roles,
    menu: { labelKey: 'members.title', icon: Contact },
    loadPage: async () => (await import('./pages/MembersPage')).MembersPage,
  },
  {
    path: '/members/:memberId',
    roles,
    loadPage: async () => (await import('./pages/MemberPage')).MemberPage,
  },
];
