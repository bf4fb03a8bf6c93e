import { rename } from 'node:fs/promises';
import { healthApi } from '@buriti/contracts/api/health';
import { paymentApi } from '@buriti/contracts/api/payments';
import { expect, onTestFinished, test, vi } from 'vitest';
import { ApiClient } from '../support/apiClient';
import { startCluster, type Cluster } from './cluster';
import { startLoad, type Load, type RequestRecord } from './load';
import { listRecoveryViolations } from './recovery';

const WAIT_OPTIONS = { timeout: 300_000, interval: 250 };

/** Returns each distinct failure. A full slot is a normal result of members competing for seats. */
function listFailures(records: RequestRecord[]): string[] {
  const failures = records.filter(({ outcome }) => outcome !== 'ok' && outcome !== 'slot_full');
  return [...new Set(failures.map(({ scenario, outcome }) => `${scenario}: ${outcome}`))].sort();
}

/** Runs `injectFault` under load, expects the servers to recover by themselves, and returns all requests. */
async function runDrill(
  injectFault: (cluster: Cluster, load: Load) => Promise<void>,
): Promise<RequestRecord[]> {
  const cluster = await startCluster();
  const { stack } = cluster;
  const load = await startLoad(cluster);
  onTestFinished(() => load.stop());

  await load.waitForIterations(5);
  await injectFault(cluster, load);
  await load.waitForIterations(1);
  const firstIndexAfterFault = load.records.length;
  await load.waitForIterations(3);
  await load.stop();

  expect(listFailures(load.records.slice(firstIndexAfterFault))).toEqual([]);
  await expect.poll(() => listRecoveryViolations(stack), WAIT_OPTIONS).toEqual([]);

  const { checkouts, refunds } = stack.gateway.ledger;
  const failedCount = load.records.filter((record) => listFailures([record]).length > 0).length;
  console.log(
    `${load.records.length} requests, ${failedCount} failed, ${checkouts.size} checkouts, ${refunds.size} refunds`,
  );
  return load.records;
}

test('one process is killed in the middle of a payment', async () => {
  let killedUrl = '';
  const records = await runDrill(async ({ stack, servers }, load) => {
    // The hanging gateway performs each call, and keeps the process from learning the result.
    stack.gateway.setAvailability('hanging');
    const firstIndex = load.records.length;
    const initialCheckoutCount = stack.gateway.ledger.checkouts.size;
    const isPaying = (url: string) =>
      load.records
        .slice(firstIndex)
        .some(
          (record) =>
            record.serverUrl === url &&
            record.endpoint === paymentApi.createPayment &&
            record.outcome === 'in_flight',
        );
    const server = await vi.waitUntil(
      () =>
        stack.gateway.ledger.checkouts.size > initialCheckoutCount &&
        servers.find(({ url }) => isPaying(url)),
      WAIT_OPTIONS,
    );
    killedUrl = server.url;
    await server.kill();
    load.removeServer(killedUrl);
    stack.gateway.setAvailability('up');
  });
  expect(listFailures(records)).toContain('booking: connection_lost');
  const survivorRecords = records.filter(({ serverUrl }) => serverUrl !== killedUrl);
  expect(listFailures(survivorRecords)).toBeOneOf([[], ['booking: gateway_unavailable']]);
});

test('the database connections are cut repeatedly, and then refused', async () => {
  const records = await runDrill(async ({ databaseProxy, servers: [server] }, load) => {
    for (let count = 0; count < 5; count++) {
      databaseProxy.dropConnections();
      await load.waitForIterations(2);
    }
    databaseProxy.stop();
    await load.waitForIterations(10);
    expect((await new ApiClient(server.url).sendRequest(healthApi.checkReadiness)).status).toBe(503);
    await databaseProxy.restart();
  });
  expect(listFailures(records)).toEqual(
    ['booking', 'browsing', 'referral', 'signIn'].map((scenario) => `${scenario}: database_unavailable`),
  );
});

test('the SMTP server is away', async () => {
  const records = await runDrill(async ({ smtpProxy }, load) => {
    smtpProxy.stop();
    await load.waitForIterations(5);
    await smtpProxy.restart();
  });
  expect(listFailures(records)).toEqual(['signIn: mail_unavailable']);
});

test.each([
  ['down', 10],
  ['hanging', 3],
] as const)('the gateway is %s', async (availability, iterationCount) => {
  const records = await runDrill(async ({ stack }, load) => {
    stack.gateway.setAvailability(availability);
    await load.waitForIterations(iterationCount);
    stack.gateway.setAvailability('up');
  });
  expect(listFailures(records)).toEqual(['booking: gateway_unavailable']);
});

test('the storage is away', async () => {
  const records = await runDrill(async ({ stack: { storageDirectory } }, load) => {
    await rename(storageDirectory, `${storageDirectory}-unmounted`);
    await load.waitForIterations(5);
    await rename(`${storageDirectory}-unmounted`, storageDirectory);
  });
  expect(listFailures(records)).toEqual(['referral: storage_unavailable']);
});
