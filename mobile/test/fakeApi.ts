import type { Endpoint, EndpointResponse, ValidatedInput } from '@buriti/contracts/endpoint';
import { ERRORS } from '@buriti/contracts/errors';
import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { ApiError } from '../src/api/ApiError';

type FakeRequest<E extends Endpoint> = ValidatedInput<E> & { headers: Record<string, unknown> };
type Handler<E extends Endpoint> = (
  request: FakeRequest<E>,
) => EndpointResponse<E> | Promise<EndpointResponse<E>>;

export type FakeApi = ReturnType<typeof createFakeApi>;

function matchPath({ method, path }: Endpoint, config: InternalAxiosRequestConfig): RegExpExecArray | null {
  const pattern = new RegExp(`^${path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  return config.method === method ? pattern.exec(config.url ?? '') : null;
}

function parseRequest<E extends Endpoint>(endpoint: E, config: InternalAxiosRequestConfig): FakeRequest<E> {
  const request: Record<string, unknown> = {
    params: { ...matchPath(endpoint, config)?.groups },
    query: config.params ?? {},
    body: typeof config.data === 'string' ? JSON.parse(config.data) : undefined,
    headers: config.headers.toJSON(),
  };
  return request as FakeRequest<E>;
}

function buildResponse(config: InternalAxiosRequestConfig, status: number, data: unknown): AxiosResponse {
  return { config, status, data, statusText: '', headers: {} };
}

function buildErrorResponse(config: InternalAxiosRequestConfig, { code, fields }: ApiError): AxiosResponse {
  if (code === 'network') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  if (code === 'timeout') throw new AxiosError('Timeout exceeded', AxiosError.ETIMEDOUT, config);
  const [status, message] = ERRORS[code];
  return buildResponse(config, status, { error: { code, message, fields } });
}

/** Replaces only axios's transport, so the app's real client runs. A call without a handler gets a 404. */
export function createFakeApi() {
  const handlers = new Map<Endpoint, (config: InternalAxiosRequestConfig) => unknown>();
  const receivedConfigs: InternalAxiosRequestConfig[] = [];

  async function handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    receivedConfigs.push(config);
    const [, handler] = [...handlers].find(([endpoint]) => matchPath(endpoint, config)) ?? [];
    if (!handler) return buildErrorResponse(config, new ApiError('not_found'));
    try {
      return buildResponse(config, 200, await handler(config));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return buildErrorResponse(config, error);
    }
  }

  return {
    /** Serves the API clients that are created after this call. */
    install(): void {
      axios.defaults.adapter = handleRequest;
    },
    /** `handler` returns the response body, or throws an ApiError. */
    respond<E extends Endpoint>(endpoint: E, handler: Handler<E>): void {
      handlers.set(endpoint, (config) => handler(parseRequest(endpoint, config)));
    },
    getRequests<E extends Endpoint>(endpoint: E): FakeRequest<E>[] {
      return receivedConfigs
        .filter((config) => matchPath(endpoint, config))
        .map((config) => parseRequest(endpoint, config));
    },
  };
}
