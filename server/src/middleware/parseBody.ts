import express, { type RequestHandler } from 'express';
import { AppError } from '../errors';
import type { Route } from '../routes/route';
import { getDeclaredBytes, requireContentType } from './bodyHeaders';

const MAX_JSON_BYTES = 64 * 1024;
const MAX_RAW_BYTES = 256 * 1024;

function createHeaderCheck(maxBytes: number, contentType?: string): RequestHandler {
  return (request, _response, next) => {
    if (contentType) requireContentType(request, contentType);
    if (getDeclaredBytes(request, maxBytes) > maxBytes) throw new AppError('body_too_large');
    next();
  };
}

const JSON_PARSERS = [
  createHeaderCheck(MAX_JSON_BYTES, 'application/json'),
  express.json({ limit: MAX_JSON_BYTES, inflate: false }),
];
const RAW_PARSERS = [
  createHeaderCheck(MAX_RAW_BYTES),
  express.raw({ limit: MAX_RAW_BYTES, inflate: false, type: () => true }),
];

export function getBodyParsers({ endpoint, uploadParser }: Route): RequestHandler[] {
  if (uploadParser) return [uploadParser];
  if (endpoint.bodyFormat === 'raw') return RAW_PARSERS;
  return endpoint.body ? JSON_PARSERS : [];
}
