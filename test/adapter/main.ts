import { parseArgs } from 'node:util';
import { AppError } from '@buriti/server/errors';
import { loadPaymentAdapter } from '@buriti/server/integrations/loadPaymentAdapter';
import { requireGateway } from '@buriti/server/integrations/paymentGateway';
import { checkPaymentAndRefund, UNATTENDED_CHECKS } from './conformanceChecks';

async function runCheck(name: string, check: () => Promise<void>): Promise<void> {
  try {
    await check();
    console.log(`PASS ${name}`);
  } catch (error) {
    // requireGateway wraps the adapter's own error, which is the one to show.
    console.error(`FAIL ${name}\n${String(error instanceof AppError ? error.cause : error)}\n`);
    process.exitCode = 1;
  }
}

async function checkAdapter(): Promise<void> {
  const { values } = parseArgs({ options: { unattended: { type: 'boolean' } } });
  if (!process.env.PAYMENT_ADAPTER) throw new Error('Set PAYMENT_ADAPTER to the path of the adapter module.');
  // The same timeouts and result validation as in the server.
  const provider = requireGateway({ paymentProvider: await loadPaymentAdapter(process.env.PAYMENT_ADAPTER) });

  for (const [name, check] of Object.entries(UNATTENDED_CHECKS)) await runCheck(name, () => check(provider));
  if (values.unattended) return;
  await runCheck('a paid checkout is approved and can be refunded', () =>
    checkPaymentAndRefund(provider, (url) => console.log(`Pay with a sandbox card that approves: ${url}`)),
  );
}

try {
  await checkAdapter();
} catch (error) {
  console.error(String(error));
  process.exitCode = 1;
}
// The adapter may hold sockets or timers that would keep the process alive.
process.exit();
