import type { Route } from '../route';

export const agendaRoutes: Route[] = [];
