import { ScrollText } from 'lucide-react';
import type { FeatureRoute } from '../../routes/featureRoute';

export const auditRoutes: FeatureRoute[] = [
  {
    path: '/audit',
    roles: ['admin'],
    menu: { labelKey: 'audit.title', icon: ScrollText },
    loadPage: async () => (await import('./pages/AuditPage')).AuditPage,
  },
];
