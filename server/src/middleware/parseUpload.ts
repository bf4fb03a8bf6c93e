import type { RequestHandler } from 'express';
import multer from 'multer';
import { AppError } from '../errors';
import { getDeclaredBytes, requireContentType } from './bodyHeaders';

const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

/** Throws if the process cannot take the upload now; otherwise returns the function that releases it. */
type ReserveCapacity = (actorId: string, bodyBytes: number) => () => void;

/** Reads the one multipart part, named `file`, into memory. */
export function createUploadParser(maxFileBytes: number, reserveCapacity: ReserveCapacity): RequestHandler {
  const maxBodyBytes = maxFileBytes + MULTIPART_OVERHEAD_BYTES;
  const parseFilePart = multer({
    storage: multer.memoryStorage(),
    limits: { fileSize: maxFileBytes, files: 1, fields: 0 },
  }).single('file');

  function createSizeError(): AppError {
    return new AppError('file_too_large', {
      message: `The file exceeds the size limit of ${maxFileBytes / 2 ** 20} MB.`,
    });
  }

  /** With memory storage, every multer failure is caused by the request. */
  function convertMulterError(error: unknown): AppError {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') return createSizeError();
    return new AppError('malformed_request', {
      message: 'The body must be multipart/form-data with exactly one part, a file named "file".',
    });
  }

  return (request, response, next) => {
    requireContentType(request, 'multipart/form-data');
    const bodyBytes = getDeclaredBytes(request, maxBodyBytes);
    if (bodyBytes > maxBodyBytes) throw createSizeError();
    // The client may have disconnected during the access check; `close` would then never fire again.
    if (response.closed) return;
    response.once('close', reserveCapacity(response.locals.actor?.id ?? '', bodyBytes));
    void parseFilePart(request, response, (error: unknown) =>
      next(error ? convertMulterError(error) : undefined),
    );
  };
}
