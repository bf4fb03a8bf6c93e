import { CalendarDays } from 'lucide-react';
import type { FeatureRoute } from '../../routes/featureRoute';

const roles: FeatureRoute['roles'] = ['admin', 'provider'];
const loadPages = () => import('./pages/AgendaPages');

export const agendaRoutes: FeatureRoute[] = [
  {
    path: '/agenda',
    roles,
    menu: { labelKey: 'agenda.title', icon: CalendarDays },
    loadPage: async () => (await loadPages()).SlotsPage,
  },
  { path: '/agenda/patterns', roles, loadPage: async () => (await loadPages()).PatternsPage },
  { path: '/agenda/closed-days', roles, loadPage: async () => (await loadPages()).ClosedDaysPage },
  { path: '/agenda/telemedicine', roles, loadPage: async () => (await loadPages()).TelemedicinePage },
];
