import { MAX_IMPORT_BYTES, MAX_IMPORT_MEGABYTES } from '@buriti/contracts/staff/importColumns';
import type { RequestHandler } from 'express';
import multer from 'multer';
import { AppError } from '../errors';

// Each import holds its file in memory and one connection of the pool.
const MAX_CONCURRENT_IMPORTS = 3;

const parseMultipart = multer({
  storage: multer.memoryStorage(),
  limits: { fileSize: MAX_IMPORT_BYTES, files: 1, fields: 0 },
}).single('file');

let activeImportCount = 0;

function convertUploadError(error: unknown): AppError {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return new AppError('file_too_large', { message: `file exceeds ${MAX_IMPORT_MEGABYTES} MB.` });
  }
  return new AppError('malformed_request', {
    message: 'The body must hold exactly one part, a file named "file".',
  });
}

export const parseImportUpload: RequestHandler = (request, response, next) => {
  if (request.is('multipart/form-data') === false && request.get('Content-Length') !== '0') {
    throw new AppError('unsupported_media_type', { message: 'Content-Type must be multipart/form-data.' });
  }
  // The client disconnected during authorization, so no 'close' event would decrement the count.
  if (response.closed) return;
  if (activeImportCount >= MAX_CONCURRENT_IMPORTS) throw new AppError('rate_limited');
  activeImportCount += 1;
  response.once('close', () => {
    activeImportCount -= 1;
  });
  parseMultipart(request, response, (error: unknown) => next(error ? convertUploadError(error) : undefined));
};
