import type { Route } from './route';

export const dependantRoutes: Route[] = [];
