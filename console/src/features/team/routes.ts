import type { FeatureRoute } from '../../routes/featureRoute';

export const teamRoutes: FeatureRoute[] = [];
