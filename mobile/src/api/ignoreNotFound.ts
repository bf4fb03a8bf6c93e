import { hasErrorCode } from './ApiError';

/** Catch handler for a DELETE. A retry after a lost response gets not_found, which means that it succeeded. */
export function ignoreNotFound(error: unknown): void {
  if (!hasErrorCode(error, 'not_found')) throw error;
}
