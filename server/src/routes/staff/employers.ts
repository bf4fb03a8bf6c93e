import type { Route } from '../route';

export const employerRoutes: Route[] = [];
