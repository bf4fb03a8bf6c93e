import type { Request } from 'express';
import { AppError } from '../errors';

/** An empty body passes, so that validation can name the missing fields. */
export function requireContentType(request: Request, contentType: string): void {
  if (request.is(contentType) === false && request.get('Content-Length') !== '0') {
    throw new AppError('unsupported_media_type', { message: `Content-Type must be ${contentType}.` });
  }
}

/**
 * Returns Content-Length, or `maxBytes` for a chunked body. Check it before parsing: the parsers enforce
 * their limits too, but only respond once they have received the whole body.
 */
export function getDeclaredBytes(request: Request, maxBytes: number): number {
  return Number(request.get('Content-Length') ?? maxBytes);
}
