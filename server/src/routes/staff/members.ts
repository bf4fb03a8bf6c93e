import type { Route } from '../route';

export const staffMemberRoutes: Route[] = [];
