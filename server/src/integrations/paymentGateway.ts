import { refundStatusSchema } from '@buriti/contracts/api/payments';
import { defineTextField } from '@buriti/contracts/fields';
import * as z from 'zod';
import type { Context } from '../context';
import { AppError } from '../errors';
import type { PaymentProvider } from './paymentProvider';

const GATEWAY_TIMEOUT_MS = 8_000;

const refSchema = z.string().regex(/^[^\p{Cc}]{1,500}$/u);
const checkoutSchema = z.object({ ref: refSchema, url: z.url({ protocol: /^https?$/ }) });
const checkoutStateSchema = z
  .object({
    status: z.enum(['pending', 'approved', 'declined']),
    amountCents: z.int32(),
    instalments: z.int32(),
    // An unusable reason must not keep the decline itself from being recorded.
    declineReason: defineTextField(500).optional().catch(undefined),
  })
  .refine(
    (state) => state.status !== 'approved' || (state.amountCents > 0 && state.instalments > 0),
    'An approved checkout needs positive amountCents and instalments',
  );

async function callProvider<Result>(
  schema: z.ZodType<Result>,
  call: () => Promise<unknown>,
): Promise<Result> {
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`The payment adapter timed out after ${GATEWAY_TIMEOUT_MS} ms`)),
      GATEWAY_TIMEOUT_MS,
    );
  });
  try {
    return schema.parse(await Promise.race([call(), timeout]));
  } catch (error) {
    throw new AppError('gateway_unavailable', { cause: error });
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Wraps the operator's adapter. An error, a timeout and an invalid result all throw gateway_unavailable,
 * which means that the outcome is unknown. Never call it inside a transaction.
 */
export function requireGateway({
  paymentProvider: provider,
}: Pick<Context, 'paymentProvider'>): PaymentProvider {
  if (!provider) throw new AppError('payments_unavailable');
  return {
    limits: provider.limits,
    createCheckout: (order) => callProvider(checkoutSchema, () => provider.createCheckout(order)),
    getCheckout: (ref) => callProvider(checkoutStateSchema, () => provider.getCheckout(ref)),
    async closeCheckout(ref) {
      await callProvider(z.unknown(), () => provider.closeCheckout(ref));
    },
    refund: (order) => callProvider(refundStatusSchema, () => provider.refund(order)),
    readWebhook: (call) => callProvider(refSchema.nullable(), () => provider.readWebhook(call)),
  };
}

/** Runs `operation`, and logs a gateway failure in place of throwing it. Returns whether it succeeded. */
export async function attemptGatewayOperation(
  { logger }: Context,
  operation: () => Promise<void>,
): Promise<boolean> {
  try {
    await operation();
    return true;
  } catch (error) {
    const isGatewayFailure =
      error instanceof AppError && ['gateway_unavailable', 'payments_unavailable'].includes(error.code);
    if (!isGatewayFailure) throw error;
    logger.warn('gateway call failed', { error });
    return false;
  }
}
