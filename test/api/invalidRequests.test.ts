import { routes } from '@buriti/server/routes/index';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createStaff } from '../support/factories/staff';
import { listLogLeaks } from '../support/logLeaks';
import { setUpStack } from '../support/setUpStack';
import { buildInvalidRequests } from './invalidRequests';
import { buildSampleInput, createSampleRecords, formatEndpoint } from './sampleRequests';

const REQUEST_COUNT = Number(process.env.FUZZ_REQUESTS ?? 3000);
const SEED = Number(process.env.FUZZ_SEED ?? 1);

const stack = await setUpStack({
  environment: { RATE_LIMIT_PER_MINUTE: '1000000', SIGN_IN_LIMIT_PER_MINUTE: '1000000' },
});
const readOnlyRecords = await createSampleRecords(stack);
const admin = await createStaff(stack, 'admin');

const cases = routes.map((route, index) => ({
  ...route,
  name: formatEndpoint(route.endpoint),
  seed: SEED + index,
}));

test.each(cases)('$name never responds 5xx', async ({ endpoint, seed }) => {
  const records = endpoint.method === 'get' ? readOnlyRecords : await createSampleRecords(stack);
  const numRuns = Math.ceil(REQUEST_COUNT / routes.length);
  const requests = fc.sample(buildInvalidRequests(endpoint, buildSampleInput(endpoint, records)), {
    seed,
    numRuns,
  });

  for (const { path, headers, body } of requests) {
    const response = await fetch(stack.url + path, {
      method: endpoint.method.toUpperCase(),
      headers: { ...records.member.api.headers, ...admin.api.headers, ...headers },
      body,
    });
    await (endpoint.response === 'eventStream' ? response.body?.cancel() : response.arrayBuffer());
    expect(response.status, `${path.slice(0, 300)} ${String(body).slice(0, 300)}`).toBeLessThan(500);
  }
});

test('no refused value reaches the log', () => {
  expect(listLogLeaks(stack.logLines)).toEqual([]);
});
