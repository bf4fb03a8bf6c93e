import type { ErrorCode } from '@buriti/contracts/errors';
import type { FieldErrors } from '@buriti/contracts/fieldErrors';

/** `timeout` and `unreachable` mean that no API response arrived. */
export type ApiErrorCode = ErrorCode | 'timeout' | 'unreachable';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    readonly fields: FieldErrors = {},
    readonly serverMessage = '',
  ) {
    super(`API call failed with code ${code}`);
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
