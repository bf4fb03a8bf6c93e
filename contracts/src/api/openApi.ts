import * as z from 'zod';
import { defineEndpoint } from '../endpoint';

export const openApiEndpoint = defineEndpoint({
  method: 'get',
  path: '/openapi.json',
  summary: 'Get the OpenAPI 3.1 description of this API',
  response: z.looseObject({
    openapi: z.string(),
    paths: z.record(z.string(), z.record(z.string(), z.unknown())),
  }),
});
