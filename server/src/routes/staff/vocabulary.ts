import type { Route } from '../route';

export const vocabularyRoutes: Route[] = [];
