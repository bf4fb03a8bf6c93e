import { MAX_FILE_BYTES } from '@buriti/contracts/rules/referrals';
import type { RequestHandler } from 'express';
import multer from 'multer';
import { AppError } from '../errors';
import { MemoryBudget } from '../services/referrals/files/memoryBudget';

const MULTIPART_OVERHEAD_BYTES = 16 * 1024;
const MAX_BODY_BYTES = MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES;

const receiveBudget = new MemoryBudget();
const parseFilePart = multer({
  storage: multer.memoryStorage(),
  limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 0 },
}).single('file');

function createSizeError(): AppError {
  return new AppError('file_too_large', {
    message: `The file exceeds the size limit of ${MAX_FILE_BYTES} bytes.`,
  });
}

/** With memory storage, every multer failure is caused by the request. */
function convertMulterError(error: unknown): AppError {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') return createSizeError();
  return new AppError('malformed_request', {
    message: 'The body must be multipart/form-data with exactly one part, a file named "file".',
  });
}

export const parseReferralUpload: RequestHandler = (request, response, next) => {
  // An empty body passes, so that the controller can name the missing part.
  if (request.is('multipart/form-data') === false && request.get('Content-Length') !== '0') {
    throw new AppError('unsupported_media_type', { message: 'Content-Type must be multipart/form-data.' });
  }
  const bodyBytes = Number(request.get('Content-Length') ?? MAX_BODY_BYTES);
  if (bodyBytes > MAX_BODY_BYTES) throw createSizeError();
  // The client may have disconnected during the access check; `close` would then never fire again.
  if (response.closed) return;
  response.once('close', receiveBudget.reserveBytes(response.locals.actor?.id ?? '', bodyBytes));
  void parseFilePart(request, response, (error: unknown) =>
    next(error ? convertMulterError(error) : undefined),
  );
};
