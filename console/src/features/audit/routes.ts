import type { FeatureRoute } from '../../routes/featureRoute';

export const auditRoutes: FeatureRoute[] = [];
