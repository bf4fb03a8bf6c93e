import { healthApi } from '@buriti/contracts/api/health';
import getPort from 'get-port';
import { expect, test } from 'vitest';
import { createMember } from '../../test/support/factories/accounts';
import { createHeldBooking, startCheckout } from '../../test/support/factories/bookings';
import { setUpStack } from '../../test/support/setUpStack';

const metricsPort = await getPort({ host: '127.0.0.1' });
const stack = await setUpStack({ environment: { METRICS_PORT: String(metricsPort) } });

async function readMetrics(): Promise<string> {
  return (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text();
}

test('latency is labelled by route', async () => {
  await stack.api.call(healthApi.checkReadiness);
  expect(await readMetrics()).toContain(
    'duration_seconds_count{method="GET",route="/health/ready",status="200"} 1',
  );
});

test('the age of the oldest unsettled payment is reported', async () => {
  stack.clock.freezeAt(new Date());
  const member = await createMember(stack);
  await startCheckout(member, (await createHeldBooking(stack, member)).id);
  stack.clock.advanceBy({ seconds: 90 });
  expect(await readMetrics()).toContain('buriti_oldest_unsettled_payment_seconds 90\n');
});

test('every gauge has a value', async () => {
  expect((await readMetrics()).match(/^buriti_(job|oldest)\w+ [\d.-]+$/gm)).toHaveLength(4);
});

test('the public port does not serve metrics', async () => {
  expect((await fetch(`${stack.url}/metrics`)).status).toBe(404);
});
