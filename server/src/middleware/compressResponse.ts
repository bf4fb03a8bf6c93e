import { constants } from 'node:zlib';
import compression from 'compression';
import type { RequestHandler } from 'express';

// The fastest levels: on JSON of a few kilobytes, higher ones cost much more CPU for few bytes.
const compressBody = compression({
  level: constants.Z_BEST_SPEED,
  brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } },
});

/** A proxy that compresses responses itself omits Accept-Encoding; the response is then not wrapped at all. */
export const compressResponse: RequestHandler = (request, response, next) =>
  request.headers['accept-encoding'] === undefined ? next() : compressBody(request, response, next);
