import { Building2, Users } from 'lucide-react';
import type { FeatureRoute } from '../../routes/featureRoute';

const loadEligibilityPage = async () => (await import('./pages/EligibilityPage')).EligibilityPage;

export const employerRoutes: FeatureRoute[] = [
  {
    path: '/employers',
    roles: ['admin'],
    menu: { labelKey: 'employers.title', icon: Building2 },
    loadPage: async () => (await import('./pages/EmployersPage')).EmployersPage,
  },
  { path: '/employers/:employerId', roles: ['admin'], loadPage: loadEligibilityPage },
  {
    path: '/employees',
    roles: ['employer'],
    menu: { labelKey: 'employers.list.title', icon: Users },
    loadPage: loadEligibilityPage,
  },
];
