import type { Context } from '../../context';
import { attemptGatewayOperation, requireGateway } from '../../integrations/paymentGateway';
import type { WebhookCall } from '../../integrations/paymentProvider';
import { settlePayment } from './settlePayment';

/**
 * A webhook only names a checkout to ask about. One that is forged, unknown or cannot be followed up is
 * acknowledged like any other, since the payment's poll job settles it.
 */
export async function receiveWebhook(context: Context, call: WebhookCall): Promise<void> {
  await attemptGatewayOperation(context, async () => {
    const ref = await requireGateway(context).readWebhook(call);
    const payment = ref && (await context.db('payments').where({ provider_ref: ref }).first());
    if (payment) await settlePayment(context, payment);
  });
}
