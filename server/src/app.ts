import { REQUEST_ID_HEADER, SERVER_TIME_HEADER } from '@buriti/contracts/headers';
import cors from 'cors';
import express, { type Express } from 'express';
import type { Context } from './context';
import { AppError } from './errors';
import type { Metrics } from './metrics';
import { compressResponse } from './middleware/compressResponse';
import { createErrorHandler } from './middleware/handleError';
import { createRequestObserver } from './middleware/observeRequest';
import { BASE_SECURITY_HEADERS, setDocumentHeaders } from './middleware/securityHeaders';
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
  app.use(BASE_SECURITY_HEADERS);
  if (settings.CORS_ORIGINS.length > 0) {
    const exposedHeaders = [REQUEST_ID_HEADER, SERVER_TIME_HEADER, 'Retry-After'];
    app.use(cors({ origin: settings.CORS_ORIGINS, exposedHeaders, maxAge: 7200 }));
  }
  app.use(compressResponse);

  mountRoutes(app, context, routes);
  if (consoleDirectory) app.use('/console', setDocumentHeaders, createConsoleRouter(consoleDirectory));
  app.use(() => {
    throw new AppError('not_found');
  });
  app.use(createErrorHandler(logger));
  return app;
}
