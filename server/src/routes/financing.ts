import type { Route } from './route';

export const financingRoutes: Route[] = [];
