import express, { type RequestHandler } from 'express';
import { AppError } from '../errors';
import type { Route } from '../routes/route';

const parseJsonBody = express.json({ limit: '64kb', inflate: false });
const parseRawBody = express.raw({ limit: '256kb', inflate: false, type: () => true });

const requireJsonContentType: RequestHandler = (request, _response, next) => {
  // An empty body passes, so that validation can name the missing fields.
  const hasOtherContent = request.is('application/json') === false && request.get('Content-Length') !== '0';
  if (hasOtherContent) {
    throw new AppError('unsupported_media_type', { message: 'Content-Type must be application/json.' });
  }
  next();
};

export function getBodyParsers({ endpoint, uploadParser }: Route): RequestHandler[] {
  if (uploadParser) return [uploadParser];
  if (endpoint.bodyFormat === 'raw') return [parseRawBody];
  return endpoint.body ? [requireJsonContentType, parseJsonBody] : [];
}
