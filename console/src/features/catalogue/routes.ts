import { Tags } from 'lucide-react';
import type { FeatureRoute } from '../../routes/featureRoute';

export const catalogueRoutes: FeatureRoute[] = [
  {
    path: '/catalogue',
    roles: ['admin'],
    menu: { labelKey: 'catalogue.title', icon: Tags },
    loadPage: async () => (await import('./pages/OffersPage')).OffersPage,
  },
  {
    path: '/catalogue/providers',
    roles: ['admin'],
    loadPage: async () => (await import('./pages/ProvidersPage')).ProvidersPage,
  },
  {
    path: '/catalogue/insurance',
    roles: ['admin'],
    loadPage: async () => (await import('./pages/InsurancePage')).InsurancePage,
  },
  {
    path: '/catalogue/financing',
    roles: ['admin'],
    loadPage: async () => (await import('./pages/PartnersPage')).PartnersPage,
  },
  {
    path: '/catalogue/vocabulary',
    roles: ['admin'],
    loadPage: async () => (await import('./pages/VocabularyPage')).VocabularyPage,
  },
];
