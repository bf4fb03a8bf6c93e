import type { Endpoint, EndpointInput } from '@buriti/contracts/endpoint';
import type { QueryKey } from '@tanstack/react-query';

export const SESSION_QUERY_KEY = ['session'];

/** Without `input`, the key matches every query of `endpoint`. */
export function getQueryKey<E extends Endpoint>(endpoint: E, input?: EndpointInput<E>): QueryKey {
  return input ? [endpoint.path, input] : [endpoint.path];
}
