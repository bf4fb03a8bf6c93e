import type { Route } from './route';

export const referralRoutes: Route[] = [];
