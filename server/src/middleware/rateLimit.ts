import type { RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit, type AugmentedRequest } from 'express-rate-limit';
import type { Context } from '../context';
import { AppError } from '../errors';
import { consumeRateLimit } from '../services/auth/rateCounters';

/** Limits each signed-in person. It counts in memory, per process, so that a read costs no database write. */
export function createActorRateLimiter({ settings }: Context): RequestHandler {
  return rateLimit({
    windowMs: 60_000,
    limit: settings.RATE_LIMIT_PER_MINUTE,
    legacyHeaders: false,
    keyGenerator: (_request, response) => response.locals.actor?.id ?? '',
    handler: (request, _response, next) => {
      const resetTime = (request as AugmentedRequest).rateLimit?.resetTime?.getTime() ?? 0;
      const retryAfterSeconds = Math.max(1, Math.ceil((resetTime - Date.now()) / 1000));
      next(new AppError('rate_limited', { retryAfterSeconds }));
    },
  });
}

/** Limits sign-in calls per IP address. The limit is high because a whole company may share one address. */
export function createSignInRateLimiter(context: Context): RequestHandler {
  const limit = {
    name: 'sign_in_address',
    maxHits: context.settings.SIGN_IN_LIMIT_PER_MINUTE,
    windowMinutes: 1,
  };
  return async (request, _response, next) => {
    await consumeRateLimit(context, limit, ipKeyGenerator(request.ip ?? ''));
    next();
  };
}
