import { MessagesSquare } from 'lucide-react';
import type { FeatureRoute } from '../../routes/featureRoute';

const roles: FeatureRoute['roles'] = ['admin', 'support'];
const loadInboxPage = async () => (await import('./pages/InboxPage')).InboxPage;

export const supportRoutes: FeatureRoute[] = [
  {
    path: '/support',
    roles,
    menu: { labelKey: 'support.title', icon: MessagesSquare },
    loadPage: loadInboxPage,
  },
  { path: '/support/answered', roles, loadPage: loadInboxPage },
  {
    path: '/support/:memberId',
    roles,
    loadPage: async () => (await import('./pages/ThreadPage')).ThreadPage,
  },
];
