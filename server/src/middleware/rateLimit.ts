import type { RequestHandler } from 'express';
import { ipKeyGenerator, MemoryStore, type Options } from 'express-rate-limit';
import type { Context } from '../context';
import { AppError } from '../errors';
import { consumeRateLimit } from '../services/auth/rateCounters';

/** Limits each signed-in person. It counts in memory, per process, so that a read costs no database write. */
export function createActorRateLimiter({ settings }: Context) {
  const store = new MemoryStore();
  store.init({ windowMs: 60_000 } as Options);
  return async function limitActorRate(actorId: string): Promise<void> {
    const { totalHits, resetTime } = await store.increment(actorId);
    if (totalHits <= settings.RATE_LIMIT_PER_MINUTE) return;
    const retryAfterSeconds = Math.max(1, Math.ceil(((resetTime?.getTime() ?? 0) - Date.now()) / 1000));
    throw new AppError('rate_limited', { retryAfterSeconds });
  };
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
