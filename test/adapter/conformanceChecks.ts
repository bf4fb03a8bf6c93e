import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { getMaxInstalments } from '@buriti/contracts/rules/instalments';
import type { CheckoutOrder, PaymentProvider } from '@buriti/server/integrations/paymentProvider';
import { addMinutes } from 'date-fns';

// Not a whole number of reais, and not divisible by 3: a unit or rounding error changes it.
const AMOUNT_CENTS = 10_001;
const POLL_INTERVAL_MS = 2_000;

async function createCheckout(provider: PaymentProvider, preferredInstalments = 3) {
  const order: CheckoutOrder = {
    paymentId: randomUUID(),
    amountCents: AMOUNT_CENTS,
    instalments: Math.min(preferredInstalments, getMaxInstalments(AMOUNT_CENTS, provider.limits)),
    expiresAt: addMinutes(new Date(), 15),
    returnUrl: 'https://buriti.example/payments/return',
  };
  return { order, ...(await provider.createCheckout(order)) };
}

/** Checks that need no card. Each throws if `provider` breaks the contract. */
export const UNATTENDED_CHECKS = {
  'a new checkout is pending': async (provider) => {
    const { ref } = await createCheckout(provider);
    assert.equal((await provider.getCheckout(ref)).status, 'pending');
  },
  'the highest instalment count that the limits allow is accepted': async (provider) => {
    await assert.doesNotReject(createCheckout(provider, Infinity));
  },
  'a repeated paymentId returns the same checkout': async (provider) => {
    const { order, ref } = await createCheckout(provider);
    assert.equal((await provider.createCheckout(order)).ref, ref);
  },
  'different paymentIds get different checkouts': async (provider) => {
    assert.notEqual((await createCheckout(provider)).ref, (await createCheckout(provider)).ref);
  },
  'a checkout can be closed twice, and read afterwards': async (provider) => {
    const { ref } = await createCheckout(provider);
    await provider.closeCheckout(ref);
    await provider.closeCheckout(ref);
    assert.notEqual((await provider.getCheckout(ref)).status, 'approved');
  },
  'an unauthenticated webhook reads as null': async (provider) => {
    const { ref } = await createCheckout(provider);
    for (const body of ['', 'not JSON', JSON.stringify({ ref, id: ref, data: { id: ref } })]) {
      const call = { rawBody: Buffer.from(body), headers: new Headers(), query: new URLSearchParams() };
      assert.equal(await provider.readWebhook(call), null);
    }
  },
} satisfies Record<string, (provider: PaymentProvider) => Promise<void>>;

/** Pays one checkout and refunds it. `payAtUrl` must get an approving card submitted to the hosted form. */
export async function checkPaymentAndRefund(
  provider: PaymentProvider,
  payAtUrl: (url: string) => unknown,
): Promise<void> {
  const { order, ref, url } = await createCheckout(provider);
  await payAtUrl(url);
  while ((await provider.getCheckout(ref)).status === 'pending' && new Date() < order.expiresAt) {
    await setTimeout(POLL_INTERVAL_MS);
  }
  const { status, amountCents, instalments } = await provider.getCheckout(ref);
  assert.deepEqual(
    { status, amountCents, instalments },
    { status: 'approved', amountCents: order.amountCents, instalments: order.instalments },
  );

  await provider.closeCheckout(ref);
  assert.equal((await provider.getCheckout(ref)).status, 'approved', 'closeCheckout must not undo a payment');

  const refund = { refundId: randomUUID(), ref, amountCents };
  assert.notEqual(await provider.refund(refund), 'failed', 'a full refund must be accepted');
  assert.notEqual(
    await provider.refund(refund),
    'failed',
    'a repeated refundId must report on the same refund',
  );
}
