import { randomUUID } from 'node:crypto';
import { REQUEST_ID_HEADER, SERVER_TIME_HEADER } from '@buriti/contracts/headers';
import type { RequestHandler } from 'express';
import type { Context } from '../context';
import type { Metrics } from '../metrics';

/** Gives each request an id, then logs and times it. */
export function createRequestObserver({ logger, clock }: Context, metrics: Metrics | null): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    const requestId = randomUUID();
    response.locals.requestId = requestId;
    response.setHeader(REQUEST_ID_HEADER, requestId);
    response.setHeader(SERVER_TIME_HEADER, clock.now().getTime());

    response.on('close', () => {
      const durationMs = performance.now() - startTime;
      // The route pattern stands in for the URL, which can hold search words, coordinates and voucher codes.
      const route = (request.route as { path: string } | undefined)?.path ?? 'other';
      const labels = { method: request.method, route, status: response.statusCode };
      metrics?.requestDuration.observe(labels, durationMs / 1000);
      logger.log({
        level: 'info',
        message: 'request',
        requestId,
        ...labels,
        errorCode: response.locals.errorCode,
        durationMs: Math.round(durationMs),
      });
    });
    next();
  };
}
