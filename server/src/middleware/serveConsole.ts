import express, { type Router } from 'express';

/** Serves the built console from `directory`. Any path outside /assets is a client-side route. */
export function createConsoleRouter(directory: string): Router {
  const router = express.Router();
  router.use(
    '/assets',
    express.static(`${directory}/assets`, { immutable: true, maxAge: '1y', fallthrough: false }),
  );
  router.use(express.static(directory));
  router.get('/{*path}', (_request, response) => response.sendFile('index.html', { root: directory }));
  return router;
}
