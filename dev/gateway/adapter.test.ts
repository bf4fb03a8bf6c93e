import { randomUUID } from 'node:crypto';
import type { PaymentProvider } from '@buriti/server/integrations/paymentProvider';
import { execa } from 'execa';
import { afterAll, expect, test } from 'vitest';
import { checkPaymentAndRefund, UNATTENDED_CHECKS } from '../../test/adapter/conformanceChecks';
import { TEST_CARDS } from './testCards';
import { startTestGateway } from './testGateway';

const gateway = await startTestGateway();
const { provider } = gateway;
afterAll(() => gateway.stop());

function payAtUrl(url: string): Promise<Response> {
  return fetch(url, {
    method: 'POST',
    body: new URLSearchParams({ cardNumber: TEST_CARDS.approved.number }),
    redirect: 'manual',
  });
}

test('the adapter passes the conformance command', async () => {
  const { stdout } = await execa({ env: gateway.environment })`npm run test:adapter -- --unattended`;
  expect(stdout.match(/^PASS/gm)).toHaveLength(Object.keys(UNATTENDED_CHECKS).length);
});

test('the adapter passes the payment and refund check', async () => {
  await expect(checkPaymentAndRefund(provider, payAtUrl)).resolves.toBeUndefined();
});

test('plain Node can load the adapter', async () => {
  const script =
    'import(process.env.PAYMENT_ADAPTER).then((adapter) => console.log(typeof adapter.default().refund))';
  const { stdout } = await execa(process.execPath, ['--eval', script], { env: gateway.environment });
  expect(stdout).toBe('function');
});

test('the checks reject an adapter that ignores paymentId', async () => {
  const faulty: PaymentProvider = {
    ...provider,
    createCheckout: (order) => provider.createCheckout({ ...order, paymentId: randomUUID() }),
  };
  await expect(UNATTENDED_CHECKS['a repeated paymentId returns the same checkout'](faulty)).rejects.toThrow(
    /strictly equal/,
  );
});

test('the checks reject an adapter that charges the rounded instalment times the count', async () => {
  const faulty: PaymentProvider = {
    ...provider,
    createCheckout: (order) =>
      provider.createCheckout({
        ...order,
        amountCents: Math.ceil(order.amountCents / order.instalments) * order.instalments,
      }),
  };
  await expect(checkPaymentAndRefund(faulty, payAtUrl)).rejects.toThrow(/10002/);
});
