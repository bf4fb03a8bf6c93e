import type { Route } from '../route';

export const staffReferralRoutes: Route[] = [];
