import { ERRORS, type ErrorCode, type ErrorResponse } from '@buriti/contracts/errors';
import type { FieldErrors } from '@buriti/contracts/fieldErrors';

/** `network` and `timeout` mean that no response arrived, so the server may have processed the request. */
export type ApiErrorCode = ErrorCode | 'network' | 'timeout';

export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    readonly status?: number,
    readonly fields?: FieldErrors,
  ) {
    super(`API call failed with code ${code}`);
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** A proxy's error page, or a code newer than this build, becomes `internal_error`. */
export function parseApiError(status: number, body: unknown): ApiError {
  const error = (body as Partial<ErrorResponse> | null | undefined)?.error;
  if (!error || !(error.code in ERRORS)) return new ApiError('internal_error', status);
  return new ApiError(error.code, status, error.fields);
}
