import { hash } from 'node:crypto';
import { IDEMPOTENCY_KEY_HEADER } from '@buriti/contracts/headers';
import { addDays } from 'date-fns';
import type { Request } from 'express';
import type { Context } from '../context';
import { InvalidInputError } from '../errors';
import type { Idempotency } from '../services/idempotency';
import { computeHmac } from '../services/secrets';

const MAX_KEY_LENGTH = 255;
const KEY_TTL_DAYS = 7;

export function readIdempotency(
  context: Context,
  request: Request,
  actorId: string,
  input: object,
): Idempotency | null {
  const key = request.get(IDEMPOTENCY_KEY_HEADER);
  if (!key) return null;
  if (key.length > MAX_KEY_LENGTH) throw new InvalidInputError({ [IDEMPOTENCY_KEY_HEADER]: 'too_long' });
  const { APP_SECRET } = context.settings;
  const fileHash = request.file?.buffer && hash('sha256', request.file.buffer);
  return {
    keyHash: computeHmac(APP_SECRET, [actorId, request.path, key]),
    requestHash: computeHmac(APP_SECRET, [key, input, fileHash]),
    expiresAt: addDays(context.clock.now(), KEY_TTL_DAYS),
  };
}
