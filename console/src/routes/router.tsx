import { createBrowserRouter, type RouteObject } from 'react-router';
import { queryClient } from '../api/queryClient';
import { sessionQuery } from '../api/sessionQuery';
import { SplashScreen } from '../components/layout/SplashScreen';
import { CrashPage } from './CrashPage';
import type { FeatureRoute } from './featureRoute';
import { featureRoutes } from './featureRoutes';
import { LandingRedirect } from './LandingRedirect';
import { NotFoundPage } from './NotFoundPage';
import { RequireRole } from './RequireRole';
import { SessionGate } from './SessionGate';

function buildRoute({ path, roles, loadPage }: FeatureRoute): RouteObject {
  return {
    element: <RequireRole roles={roles} />,
    children: [{ path, lazy: async () => ({ Component: await loadPage() }) }],
  };
}

// The router renders nothing until the page's chunk arrives, so the session is fetched alongside it.
void queryClient.prefetchQuery(sessionQuery);

export const router = createBrowserRouter(
  [
    {
      Component: SessionGate,
      HydrateFallback: SplashScreen,
      ErrorBoundary: CrashPage,
      children: [
        {
          // This second boundary keeps the sidebar on screen when a page crashes.
          ErrorBoundary: CrashPage,
          children: [
            { index: true, Component: LandingRedirect },
            ...featureRoutes.map(buildRoute),
            { path: '*', Component: NotFoundPage },
          ],
        },
      ],
    },
  ],
  { basename: import.meta.env.BASE_URL },
);
