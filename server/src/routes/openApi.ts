import { openApiEndpoint } from '@buriti/contracts/api/openApi';
import { buildOpenApiDocument } from '../transformers/openApi';
import { ANYONE } from './access';
import { defineRoute, type Route } from './route';

export function createOpenApiRoute(documentedRoutes: Route[]): Route {
  // Built on the first request only: the route is public, and converting every schema is CPU-bound.
  let document: ReturnType<typeof buildOpenApiDocument> | undefined;
  return defineRoute(openApiEndpoint, ANYONE, ({ context }) => {
    document ??= buildOpenApiDocument(documentedRoutes, context.settings.PUBLIC_URL);
    return document;
  });
}
