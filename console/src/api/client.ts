import {
  buildPath,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from '@buriti/contracts/endpoint';
import type { ErrorResponse } from '@buriti/contracts/errors';
import { IDEMPOTENCY_KEY_HEADER } from '@buriti/contracts/headers';
import { BACKGROUND_REQUEST_HEADER } from '@buriti/contracts/staff/session';
import axios, { AxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { ApiError } from './ApiError';
import { isUserActive } from './userActivity';

const REQUEST_TIMEOUT_MS = 20_000;
const TRANSFER_TIMEOUT_MS = 10 * 60_000;

export interface UploadInput {
  /** Sent as the multipart part named `file`. */
  file?: File;
  onUploadProgress?: (fraction: number) => void;
}

interface RequestInput extends UploadInput {
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

interface CallOptions {
  signal?: AbortSignal;
  idempotencyKey?: string;
}

function buildRequest(
  endpoint: Endpoint,
  input: RequestInput,
  options: CallOptions = {},
): AxiosRequestConfig {
  const { params, query, body, file, onUploadProgress } = input;
  const isBackground = endpoint.method === 'get' && !isUserActive();
  return {
    method: endpoint.method,
    url: buildPath(endpoint, params as Record<string, string> | undefined),
    params: query,
    data: file ? axios.toFormData({ file }) : body,
    headers: {
      [IDEMPOTENCY_KEY_HEADER]: options.idempotencyKey,
      [BACKGROUND_REQUEST_HEADER]: isBackground ? '1' : undefined,
    },
    timeout: file || endpoint.response === 'file' ? TRANSFER_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    signal: options.signal,
    onUploadProgress: onUploadProgress && ((event) => onUploadProgress(event.progress ?? 0)),
  };
}

async function convertToApiError({ code, response }: AxiosError): Promise<ApiError> {
  if (code === AxiosError.ETIMEDOUT) return new ApiError('timeout');
  // A failed download delivers its JSON error as a Blob.
  const data = response?.data;
  const isJsonBlob = data instanceof Blob && data.type.startsWith('application/json');
  const body = (isJsonBlob ? JSON.parse(await data.text()) : data) as Partial<ErrorResponse> | undefined;
  const error = body?.error;
  return error?.code ? new ApiError(error.code, error.fields, error.message) : new ApiError('unreachable');
}

async function sendRequest<Data>(request: AxiosRequestConfig): Promise<AxiosResponse<Data>> {
  try {
    return await axios.request<Data>(request);
  } catch (error) {
    throw axios.isAxiosError(error) ? await convertToApiError(error) : error;
  }
}

/** Calls a JSON endpoint. Rejects with an ApiError. */
export async function callApi<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E> & UploadInput,
  options?: CallOptions,
): Promise<EndpointResponse<E>> {
  const response = await sendRequest<EndpointResponse<E>>(buildRequest(endpoint, input, options));
  return response.data;
}

/** Calls a file endpoint. The file takes its name from Content-Disposition. */
export async function fetchFile<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E> & UploadInput,
): Promise<File> {
  const response = await sendRequest<Blob>({ ...buildRequest(endpoint, input), responseType: 'blob' });
  const fileName = /filename="?([^";]+)/.exec(String(response.headers['content-disposition']))?.[1];
  return new File([response.data], fileName ?? 'buriti', { type: response.data.type });
}

export function buildApiUrl<E extends Endpoint>(endpoint: E, input: EndpointInput<E>): string {
  return axios.getUri(buildRequest(endpoint, input));
}
