import * as z from 'zod';

/** One HTTP call. The server's router, the clients and the OpenAPI document all read this description. */
export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'delete';
  /** Express path syntax, such as `/bookings/:id`. */
  path: string;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  /** Schema of the JSON body. */
  body?: z.ZodType;
  /** Set in place of `body` when the request is not JSON. `multipart` carries one part named `file`. */
  bodyFormat?: 'multipart' | 'raw';
  /** Schema of the whole JSON response, or the kind of a response that is not JSON. */
  response: z.ZodType | 'file' | 'eventStream';
  /** The call creates a resource: it responds 201 and accepts an Idempotency-Key header. */
  creates?: true;
}

export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
  return endpoint;
}

export function wrapItem<S extends z.ZodType>(schema: S) {
  return z.object({ data: schema });
}

export function wrapPage<S extends z.ZodType>(schema: S) {
  return z.object({ data: z.array(schema), nextCursor: z.string().nullable() });
}

export const emptyResponse = wrapItem(z.object({}));

export interface Page<Item> {
  data: Item[];
  nextCursor: string | null;
}

type RequestPart = 'params' | 'query' | 'body';

/** What a client passes to call `E`: only the parts that `E` declares. */
export type EndpointInput<E extends Endpoint> = { [Part in keyof E & RequestPart]: z.input<E[Part]> };

/** The parts of a request to `E` after validation. */
export type ValidatedInput<E extends Endpoint> = { [Part in keyof E & RequestPart]: z.output<E[Part]> };

export type EndpointResponse<E extends Endpoint> = z.output<E['response']>;

export function buildPath(endpoint: Endpoint, params: Record<string, string> = {}): string {
  return endpoint.path.replace(/:(\w+)/g, (_match, name: string) => {
    const value = params[name];
    if (value === undefined) throw new Error(`Path ${endpoint.path} requires params.${name}`);
    return encodeURIComponent(value);
  });
}
