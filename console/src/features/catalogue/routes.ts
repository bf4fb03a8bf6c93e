import type { FeatureRoute } from '../../routes/featureRoute';

export const catalogueRoutes: FeatureRoute[] = [];
