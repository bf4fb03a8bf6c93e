import type { ErrorResponse } from '@buriti/contracts/errors';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from '../config/logger';
import { isDatabaseUnavailable } from '../db/errors';
import { AppError } from '../errors';

const UNAVAILABLE_RETRY_SECONDS = 5;

function convertToAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  // Express and its body parsers set `status` on the errors that the client caused.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 404) return new AppError('not_found');
  if (status === 413) return new AppError('body_too_large');
  if (status === 415) return new AppError('unsupported_media_type');
  if (status >= 400 && status < 500) return new AppError('malformed_request');
  return new AppError(isDatabaseUnavailable(error) ? 'database_unavailable' : 'internal_error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    // The client closed the connection during a download.
    if ((error as NodeJS.ErrnoException | null)?.code === 'ERR_STREAM_PREMATURE_CLOSE' && response.destroyed)
      return;
    const { status, code, message, fields, retryAfterSeconds } = convertToAppError(error);
    response.locals.errorCode = code;
    if (status >= 500) {
      logger.log(status === 500 ? 'error' : 'warn', 'request failed', {
        requestId: response.locals.requestId,
        error,
      });
    }
    if (response.headersSent) {
      // Destroying the socket keeps a truncated download from looking complete.
      response.destroy();
      return;
    }
    if (status === 429 || status === 503)
      response.setHeader('Retry-After', retryAfterSeconds ?? UNAVAILABLE_RETRY_SECONDS);
    response.setHeader('Cache-Control', 'no-store');
    response.status(status).json({ error: { code, message, fields } } satisfies ErrorResponse);
  };
}
