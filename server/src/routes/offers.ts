import type { Route } from './route';

export const offerRoutes: Route[] = [];
