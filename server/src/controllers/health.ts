import type { healthApi } from '@buriti/contracts/api/health';
import { AppError } from '../errors';
import type { PublicController } from './controller';

type Api = typeof healthApi;

const READINESS_TIMEOUT_MS = 2_000;

export const checkLiveness: PublicController<Api['checkLiveness']> = () => ({ data: { status: 'ok' } });

// SMTP, storage and the gateway are left out: without one of them most calls still succeed.
export const checkReadiness: PublicController<Api['checkReadiness']> = async ({ context }) => {
  try {
    await context.db.raw('select 1').timeout(READINESS_TIMEOUT_MS);
  } catch (error) {
    throw new AppError('database_unavailable', { cause: error });
  }
  return { data: { status: 'ok' } };
};
