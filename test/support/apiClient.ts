import {
  buildPath,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from '@buriti/contracts/endpoint';
import type { ErrorResponse } from '@buriti/contracts/errors';

interface RequestExtras {
  headers?: Record<string, string>;
  /** Sent as the multipart part named `file`. */
  file?: { name: string; content: Uint8Array | string; contentType?: string };
}

/** Unchecked by the compiler, so that a test can send invalid input. */
export interface RawInput extends RequestExtras {
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

export class ApiClient {
  constructor(
    readonly baseUrl: string,
    readonly headers: Record<string, string> = {},
  ) {}

  sendRequest(endpoint: Endpoint, input: RawInput = {}): Promise<Response> {
    const url = new URL(buildPath(endpoint, input.params as Record<string, string>), this.baseUrl);
    for (const [name, value] of Object.entries((input.query ?? {}) as Record<string, string | undefined>)) {
      if (value !== undefined) url.searchParams.set(name, value);
    }
    const headers = new Headers({ ...this.headers, ...input.headers });
    let body: FormData | string | undefined;
    if (input.file) {
      const { name, content, contentType } = input.file;
      body = new FormData();
      body.set('file', new Blob([Buffer.from(content)], { type: contentType }), name);
    } else if (input.body !== undefined) {
      body = JSON.stringify(input.body);
      headers.set('Content-Type', 'application/json');
    }
    return fetch(url, { method: endpoint.method.toUpperCase(), headers, body });
  }

  /** Expects success, and checks the response against the endpoint's schema. */
  async call<E extends Endpoint>(
    endpoint: E,
    input?: Partial<EndpointInput<E>> & RequestExtras,
  ): Promise<EndpointResponse<E>> {
    const response = await this.sendRequest(endpoint, input);
    if (!response.ok) {
      throw new Error(
        `${endpoint.method} ${endpoint.path} responded ${response.status}: ${await response.text()}`,
      );
    }
    const body: unknown = await response.json();
    if (typeof endpoint.response !== 'string') endpoint.response.parse(body);
    // The unparsed body keeps fields that the schema would strip, so that a test can detect a leak.
    return body as EndpointResponse<E>;
  }

  /** Expects failure, and returns the error with its HTTP status. */
  async callForError(
    endpoint: Endpoint,
    input?: RawInput,
  ): Promise<ErrorResponse['error'] & { status: number }> {
    const response = await this.sendRequest(endpoint, input);
    if (response.ok)
      throw new Error(`${endpoint.method} ${endpoint.path} responded ${response.status}; expected an error`);
    const { error } = (await response.json()) as ErrorResponse;
    return { status: response.status, ...error };
  }
}
