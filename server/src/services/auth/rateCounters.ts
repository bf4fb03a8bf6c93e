import { addMinutes, differenceInSeconds } from 'date-fns';
import type { Context } from '../../context';
import { defineStatement } from '../../db/statement';
import { AppError } from '../../errors';
import { computeHmac } from '../secrets';

/** A fixed-window limit counted in PostgreSQL, so that it holds across processes. */
export interface RateLimit {
  name: string;
  maxHits: number;
  windowMinutes: number;
}

const incrementCounter = defineStatement<
  { keyHash: Buffer; now: Date; expiresAt: Date },
  { hit_count: number; expires_at: Date }
>(
  'increment_rate_counter',
  `insert into rate_counters as counter (key_hash, hit_count, expires_at) values (:keyHash, 1, :expiresAt)
   on conflict (key_hash) do update set
     hit_count = case when counter.expires_at > :now then counter.hit_count + 1 else 1 end,
     expires_at = case when counter.expires_at > :now then counter.expires_at else excluded.expires_at end
   returning hit_count, expires_at`,
);

function hashCounterKey(context: Context, limit: RateLimit, key: string): Buffer {
  return computeHmac(context.settings.APP_SECRET, [limit.name, key]);
}

/** Counts one hit for `key`, and throws rate_limited past `limit.maxHits`. */
export async function consumeRateLimit(context: Context, limit: RateLimit, key: string): Promise<void> {
  const now = context.clock.now();
  const [counter] = await incrementCounter(context.db, {
    keyHash: hashCounterKey(context, limit, key),
    now,
    expiresAt: addMinutes(now, limit.windowMinutes),
  });
  if (counter && counter.hit_count > limit.maxHits) {
    const retryAfterSeconds = differenceInSeconds(counter.expires_at, now, { roundingMethod: 'ceil' });
    throw new AppError('rate_limited', { retryAfterSeconds });
  }
}

/** Reverts one hit. Counting first and reverting later keeps concurrent requests within the limit. */
export async function revertRateLimit(context: Context, limit: RateLimit, key: string): Promise<void> {
  await context
    .db('rate_counters')
    .where({ key_hash: hashCounterKey(context, limit, key) })
    .where('hit_count', '>', 0)
    .decrement('hit_count');
}
