import { bookingApi } from '@buriti/contracts/api/bookings';
import { expect, onTestFinished, test } from 'vitest';
import { ApiClient } from '../support/apiClient';
import { createMember } from '../support/factories/accounts';
import { createOffer, createSlot } from '../support/factories/catalogue';
import { startServerProcess } from '../support/serverProcess';
import { setUpStack } from '../support/setUpStack';

const stack = await setUpStack();

/** Starts a server process, and returns clients of `memberCount` members that call it. */
async function connectMembers(memberCount: number): Promise<ApiClient[]> {
  const server = await startServerProcess({ entry: 'source', environment: stack.environment });
  onTestFinished(async () => {
    await server.kill();
  });
  const clients: ApiClient[] = [];
  while (clients.length < memberCount)
    clients.push(new ApiClient(server.url, (await createMember(stack)).api.headers));
  return clients;
}

/** Repeats a request that got 503, as it does on a slow machine when the wait for a connection times out. */
async function requestBooking(client: ApiClient, body: object): Promise<Response> {
  const response = await client.sendRequest(bookingApi.createBooking, { body });
  return response.status === 503 ? requestBooking(client, body) : response;
}

test('200 simultaneous bookings for 3 seats, through two server processes, leave exactly 3 holds', async () => {
  const slot = await createSlot(stack, (await createOffer(stack)).id, { capacity: 3 });
  const body = { offerId: slot.offer_id, slotId: slot.id };
  const clients = (await Promise.all([connectMembers(100), connectMembers(100)])).flat();

  const responses = await Promise.all(clients.map((client) => requestBooking(client, body)));

  const countResponses = (expected: number) => responses.filter(({ status }) => status === expected).length;
  expect({ created: countResponses(201), refused: countResponses(409) }).toEqual({
    created: 3,
    refused: 197,
  });
  expect(await stack.db('bookings').where({ slot_id: slot.id }).pluck('status')).toEqual(
    Array(3).fill('pending_payment'),
  );
});
