export const IDEMPOTENCY_KEY_HEADER = 'Idempotency-Key';
export const REQUEST_ID_HEADER = 'X-Request-Id';
/** The server's clock in Unix milliseconds. Clients derive deadlines from it, since a phone's may be wrong. */
export const SERVER_TIME_HEADER = 'X-Server-Time';
