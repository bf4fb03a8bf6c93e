import { REQUEST_ID_HEADER, SERVER_TIME_HEADER } from '@buriti/contracts/headers';
import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Context } from './context';
import { AppError } from './errors';
import type { Metrics } from './metrics';
import { createErrorHandler } from './middleware/handleError';
import { createRequestObserver } from './middleware/observeRequest';
import { createConsoleRouter } from './middleware/serveConsole';
import { routes } from './routes';
import { mountRoutes } from './routes/mountRoutes';

export function createApp(context: Context, metrics: Metrics | null, consoleDirectory?: string): Express {
  const { settings, logger } = context;
  const app = express();
  app.set('trust proxy', settings.TRUST_PROXY);
  // API responses are no-store, so hashing each body for an ETag would be wasted work.
  app.disable('etag');
  app.disable('x-powered-by');

  app.use(createRequestObserver(context, metrics));
  // Pages use relative URLs only, and upgrade-insecure-requests would break a loopback PUBLIC_URL.
  app.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }));
  if (settings.CORS_ORIGINS.length > 0) {
    const exposedHeaders = [REQUEST_ID_HEADER, SERVER_TIME_HEADER, 'Retry-After'];
    app.use(cors({ origin: settings.CORS_ORIGINS, exposedHeaders, maxAge: 7200 }));
  }
  app.use(compression());

  mountRoutes(app, context, routes);
  if (consoleDirectory) app.use('/console', createConsoleRouter(consoleDirectory));
  app.use(() => {
    throw new AppError('not_found');
  });
  app.use(createErrorHandler(logger));
  return app;
}
