import type { Express, RequestHandler } from 'express';
import type { Context } from '../context';
import { createAuthorizer } from '../middleware/authorize';
import { getBodyParsers } from '../middleware/parseBody';
import { createSignInRateLimiter } from '../middleware/rateLimit';
import { readIdempotency } from '../middleware/readIdempotency';
import { setDocumentHeaders } from '../middleware/securityHeaders';
import { sendResponse } from '../middleware/sendResponse';
import { validateRequest } from '../middleware/validateRequest';
import type { Route } from './route';

function createRouteHandler(context: Context, { endpoint, controller }: Route): RequestHandler {
  return async (request, response) => {
    const actor = response.locals.actor ?? null;
    const input = validateRequest(endpoint, request);
    const idempotency = endpoint.creates && actor ? readIdempotency(context, request, actor.id, input) : null;
    // defineRoute has already checked this argument's type against the endpoint and the access rule.
    const result = await controller({ context, actor, idempotency, request, response, ...input } as never);
    await sendResponse(endpoint, response, result);
  };
}

export function mountRoutes(app: Express, context: Context, routes: Route[]): void {
  const authorizeCaller = createAuthorizer(context);
  const limitSignInRate = createSignInRateLimiter(context);

  for (const route of routes) {
    const { endpoint, access } = route;
    const handlers: RequestHandler[] = [];
    if (endpoint.response === 'file') handlers.push(setDocumentHeaders);
    if (access.caller !== 'anyone') handlers.push(authorizeCaller(access));
    else if (access.isSignIn) handlers.push(limitSignInRate);
    app[endpoint.method](
      endpoint.path,
      ...handlers,
      ...getBodyParsers(route),
      createRouteHandler(context, route),
    );
  }
}
