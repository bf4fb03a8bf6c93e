import {
  buildPath,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from '@buriti/contracts/endpoint';
import { IDEMPOTENCY_KEY_HEADER, SERVER_TIME_HEADER } from '@buriti/contracts/headers';
import axios, { AxiosError, isAxiosError, isCancel } from 'axios';
import type { Device } from '../device/device';
import { ApiError, parseApiError } from './ApiError';
import { createIdempotentSender } from './idempotency';
import { recordServerTime } from './serverClock';

const REQUEST_TIMEOUT_MS = 20_000;

/** Lets a native module make an authorized request, such as an upload, a download or an image load. */
export interface RequestTarget {
  url: string;
  headers: Record<string, string>;
}

interface RequestInput {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

interface CallOptions {
  signal?: AbortSignal;
  /** Replaces the automatic key of a `creates` call, for an action with an identity of its own. */
  idempotencyKey?: string;
}

interface ApiClientOptions {
  baseUrl: string;
  token: string | undefined;
  device: Pick<Device, 'crashReporter' | 'network'>;
  onUnauthorized: () => void;
}

export type ApiClient = ReturnType<typeof createApiClient>;

export function createApiClient({ baseUrl, token, device, onUnauthorized }: ApiClientOptions) {
  const authHeaders: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
  const sendIdempotently = createIdempotentSender();
  const http = axios.create({
    baseURL: baseUrl,
    headers: authHeaders,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
  });

  function reportFailure({ method, path }: Endpoint, { code, status }: ApiError): void {
    device.crashReporter.reportFailedCall({ route: `${method.toUpperCase()} ${path}`, code, status });
  }

  /** Converts an error response. A 401 ends the session, and a 5xx is reported. */
  function createFailure(endpoint: Endpoint, status: number, body: unknown): ApiError {
    const failure = parseApiError(status, body);
    if (status === 401) onUnauthorized();
    if (status >= 500) reportFailure(endpoint, failure);
    return failure;
  }

  function throwTransportFailure(endpoint: Endpoint, error: unknown): never {
    const code = isAxiosError(error) && error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'network';
    if (isCancel(error) || !isAxiosError(error)) throw error;
    const failure = new ApiError(code);
    reportFailure(endpoint, failure);
    device.network.checkReachability();
    throw failure;
  }

  async function sendRequest<Body>(
    endpoint: Endpoint,
    input: RequestInput,
    options: CallOptions,
  ): Promise<Body> {
    const response = await http
      .request<Body>({
        method: endpoint.method,
        url: buildPath(endpoint, input.params),
        params: input.query,
        data: input.body,
        headers: { [IDEMPOTENCY_KEY_HEADER]: options.idempotencyKey },
        signal: options.signal,
      })
      .catch((error: unknown) => throwTransportFailure(endpoint, error));

    recordServerTime(Number(response.headers[SERVER_TIME_HEADER.toLowerCase()]));
    if (response.status >= 400) throw createFailure(endpoint, response.status, response.data);
    // axios returns a body that is not valid JSON, such as a truncated one, as a string.
    if (typeof response.data !== 'object') throw new ApiError('network');
    return response.data;
  }

  function call<E extends Endpoint>(endpoint: E, input: EndpointInput<E>, options: CallOptions = {}) {
    const send = (idempotencyKey?: string) =>
      sendRequest<EndpointResponse<E>>(endpoint, input as RequestInput, { ...options, idempotencyKey });
    if (!endpoint.creates || options.idempotencyKey) return send(options.idempotencyKey);
    return sendIdempotently(JSON.stringify([endpoint.path, input]), send);
  }

  function getRequestTarget(endpoint: Endpoint, params?: Record<string, string>): RequestTarget {
    return { url: baseUrl + buildPath(endpoint, params), headers: authHeaders };
  }

  return { call, getRequestTarget, createFailure };
}
