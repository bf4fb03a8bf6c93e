import type { FeatureRoute } from '../../routes/featureRoute';

export const dashboardRoutes: FeatureRoute[] = [];
