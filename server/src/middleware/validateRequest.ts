import type { Endpoint } from '@buriti/contracts/endpoint';
import { collectFieldErrors, PARSE_OPTIONS } from '@buriti/contracts/fieldErrors';
import type { Request } from 'express';
import type * as z from 'zod';
import { AppError, InvalidInputError } from '../errors';

function parseInput(schema: z.ZodType, value: unknown, partName: string): unknown {
  const result = schema.safeParse(value, PARSE_OPTIONS);
  if (!result.success) throw new InvalidInputError(collectFieldErrors(result.error, partName));
  return result.data;
}

function parseParams(schema: z.ZodType, params: unknown): unknown {
  const result = schema.safeParse(params);
  // A malformed id names no resource.
  if (!result.success) throw new AppError('not_found');
  return result.data;
}

/** `?category=&city=` means no filter. */
function omitEmptyValues(query: Request['query']): object {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));
}

export function validateRequest(endpoint: Endpoint, request: Request) {
  return {
    params: endpoint.params && parseParams(endpoint.params, request.params),
    query: endpoint.query && parseInput(endpoint.query, omitEmptyValues(request.query), 'query'),
    body: endpoint.body && parseInput(endpoint.body, request.body ?? {}, 'body'),
  };
}
