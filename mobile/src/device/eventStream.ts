import type { RequestTarget } from '../api/client';

export interface EventStream {
  /**
   * Passes the response body to `onText` as it arrives. Resolves with the HTTP status when the response
   * ends, or with null if the connection fails or `signal` aborts it. Never rejects.
   */
  read: (
    target: RequestTarget,
    signal: AbortSignal,
    onText: (text: string) => void,
  ) => Promise<number | null>;
}
