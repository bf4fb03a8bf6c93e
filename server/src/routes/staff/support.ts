import type { Route } from '../route';

export const staffSupportRoutes: Route[] = [];
