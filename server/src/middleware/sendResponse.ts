import { pipeline } from 'node:stream/promises';
import type { Endpoint } from '@buriti/contracts/endpoint';
import type { Response } from 'express';
import type { FileResult } from '../controllers/controller';

async function sendFile(response: Response, { content, contentType, fileName }: FileResult): Promise<void> {
  if (fileName) response.attachment(fileName);
  response.type(contentType);
  if (Buffer.isBuffer(content)) response.send(content);
  else await pipeline(content, response);
}

/** `response.json` also parses the content type and checks freshness, which no API response needs. */
function sendJson(response: Response, status: number, body: unknown): void {
  response.statusCode = status;
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.end(JSON.stringify(body));
}

export async function sendResponse(endpoint: Endpoint, response: Response, result: unknown): Promise<void> {
  // The controller of an event stream writes the response itself.
  if (endpoint.response === 'eventStream') return;
  response.setHeader('Cache-Control', 'no-store');
  if (endpoint.response === 'file') await sendFile(response, result as FileResult);
  else sendJson(response, endpoint.creates ? 201 : 200, result);
}
