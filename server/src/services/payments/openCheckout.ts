import { paymentApi } from '@buriti/contracts/api/payments';
import type { Context } from '../../context';
import type { PaymentRow } from '../../db/tables/bookings';
import { AppError } from '../../errors';
import { requireGateway } from '../../integrations/paymentGateway';

/**
 * Creates the checkout of a saved payment and stores its reference. The gateway is idempotent on the
 * payment's id, so repeating this recovers a reference lost to a timeout or a crash.
 */
export async function openCheckout(
  context: Context,
  payment: PaymentRow,
): Promise<{ payment: PaymentRow; url: string }> {
  const { ref, url } = await requireGateway(context).createCheckout({
    paymentId: payment.id,
    amountCents: payment.requested_amount_cents,
    instalments: payment.requested_instalments,
    expiresAt: payment.expires_at,
    returnUrl: context.settings.PUBLIC_URL + paymentApi.showReturnPage.path,
  });
  const [row] = await context
    .db('payments')
    .where({ id: payment.id })
    .update({ provider_ref: context.db.raw('coalesce(provider_ref, ?)', [ref]) })
    .returning('*');
  // Money paid at the URL of a checkout that is not stored could never be found.
  if (row?.provider_ref !== ref) throw new AppError('gateway_unavailable');
  return { payment: row, url };
}
