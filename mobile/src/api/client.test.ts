import { bookingApi } from '@buriti/contracts/api/bookings';
import { memberApi } from '@buriti/contracts/api/member';
import { offerApi } from '@buriti/contracts/api/offers';
import { defineEndpoint, emptyResponse } from '@buriti/contracts/endpoint';
import { IDEMPOTENCY_KEY_HEADER } from '@buriti/contracts/headers';
import axios, { type AxiosResponse } from 'axios';
import * as z from 'zod';
import { createFakeApi } from '../../test/fakeApi';
import { createFakeDevice } from '../../test/fakes/device';
import { ApiError, type ApiErrorCode } from './ApiError';
import { createApiClient } from './client';
import { getServerNow } from './serverClock';

const createNote = defineEndpoint({
  method: 'post',
  path: '/notes',
  summary: 'Create a note',
  body: z.object({ text: z.string() }),
  response: emptyResponse,
  creates: true,
});

function createClient() {
  const device = createFakeDevice();
  const onUnauthorized = jest.fn();
  const client = createApiClient({
    baseUrl: 'https://api.buriti.test',
    token: 'secret',
    device,
    onUnauthorized,
  });
  return { client, device, onUnauthorized };
}

function setUpFakeServer() {
  const server = createFakeApi();
  server.install();
  return { server, ...createClient() };
}

function setUpRawResponse(response: Pick<AxiosResponse, 'status' | 'data' | 'headers'>) {
  axios.defaults.adapter = (config) => Promise.resolve({ ...response, config, statusText: '' });
  return createClient();
}

/** Sends one request for each attempt, and returns how many distinct keys the server saw. */
async function countIdempotencyKeys(attempts: { text: string; failure?: ApiErrorCode }[]): Promise<number> {
  const { server, client } = setUpFakeServer();
  for (const { text, failure } of attempts) {
    server.respond(createNote, () => (failure ? Promise.reject(new ApiError(failure)) : { data: {} }));
    await Promise.allSettled([client.call(createNote, { body: { text } })]);
  }
  return new Set(
    server
      .getRequests(createNote)
      .map(({ headers }) => headers[IDEMPOTENCY_KEY_HEADER])
      .filter(Boolean),
  ).size;
}

afterEach(() => jest.useRealTimers());

describe('Idempotency-Key', () => {
  test.each(['network', 'timeout', 'internal_error', 'rate_limited'] as const)(
    'is reused after %s',
    async (failure) => {
      expect(await countIdempotencyKeys([{ text: 'a', failure }, { text: 'a' }])).toBe(1);
    },
  );

  test('is new after a success', async () => {
    expect(await countIdempotencyKeys([{ text: 'a' }, { text: 'a' }])).toBe(2);
  });

  test('is new after a refusal', async () => {
    expect(await countIdempotencyKeys([{ text: 'a', failure: 'slot_full' }, { text: 'a' }])).toBe(2);
  });

  test('is new when the body changes', async () => {
    expect(await countIdempotencyKeys([{ text: 'a', failure: 'timeout' }, { text: 'b' }])).toBe(2);
  });
});

test('a call times out after 20 seconds', async () => {
  const adapter = jest.fn().mockResolvedValue({ status: 200, data: { data: null }, headers: {} });
  axios.defaults.adapter = adapter;

  await createClient().client.call(memberApi.getMember, {});

  expect(adapter).toHaveBeenCalledWith(expect.objectContaining({ timeout: 20_000 }));
});

test('a 401 ends the session', async () => {
  const { server, client, onUnauthorized } = setUpFakeServer();
  server.respond(memberApi.getMember, () => Promise.reject(new ApiError('signed_out')));

  await expect(client.call(memberApi.getMember, {})).rejects.toMatchObject({ code: 'signed_out' });
  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test.each(['network', 'timeout', 'database_unavailable'] as const)('%s keeps the session', async (code) => {
  const { server, client, onUnauthorized } = setUpFakeServer();
  server.respond(memberApi.getMember, () => Promise.reject(new ApiError(code)));

  await expect(client.call(memberApi.getMember, {})).rejects.toMatchObject({ code });
  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('a failed call is reported by its route, without its query', async () => {
  const { server, client, device } = setUpFakeServer();
  server.respond(offerApi.searchOffers, () => Promise.reject(new ApiError('internal_error')));

  await expect(client.call(offerApi.searchOffers, { query: { q: 'oncologista' } })).rejects.toThrow(ApiError);
  expect(device.crashReporter.reportFailedCall).toHaveBeenCalledWith({
    route: 'GET /offers',
    code: 'internal_error',
    status: 500,
  });
});

test("a proxy's error page becomes internal_error", async () => {
  const { client } = setUpRawResponse({ status: 502, data: '<html>Bad Gateway</html>', headers: {} });
  await expect(client.call(memberApi.getMember, {})).rejects.toMatchObject({
    code: 'internal_error',
    status: 502,
  });
});

test('a truncated success response counts as a lost connection', async () => {
  const { client } = setUpRawResponse({ status: 200, data: '{"data":[{"id', headers: {} });
  await expect(client.call(bookingApi.listBookings, { query: {} })).rejects.toMatchObject({
    code: 'network',
  });
});

test("the server's clock replaces a wrong device clock", async () => {
  jest.useFakeTimers({ now: 1_000_000 });
  const { client } = setUpRawResponse({
    status: 200,
    data: { data: null },
    headers: { 'x-server-time': '9000000' },
  });

  await client.call(memberApi.getMember, {});
  jest.advanceTimersByTime(500);

  expect(getServerNow()).toBe(9_000_500);
});
