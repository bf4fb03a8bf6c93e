import type { Route } from '../route';

export const receptionRoutes: Route[] = [];
