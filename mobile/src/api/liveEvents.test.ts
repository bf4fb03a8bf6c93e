import { HEARTBEAT_INTERVAL_MS } from '@buriti/contracts/api/events';
import { createFakeDevice } from '../../test/fakes/device';
import type { EventStream } from '../device/eventStream';
import { createApiClient } from './client';
import { subscribeToLiveEvents } from './liveEvents';

interface Connection {
  sendText: (text: string) => void;
  close: (status: number | null) => void;
}

function startSubscription() {
  const connections: Connection[] = [];
  const eventStream: EventStream = {
    read: (_target, signal, sendText) =>
      new Promise((close) => {
        signal.addEventListener('abort', () => close(null));
        connections.push({ sendText, close });
      }),
  };
  const onEvent = jest.fn();
  const onUnauthorized = jest.fn();
  const api = createApiClient({
    baseUrl: 'https://api.buriti.test',
    token: 'secret',
    device: createFakeDevice(),
    onUnauthorized,
  });
  return {
    connections,
    onEvent,
    onUnauthorized,
    unsubscribe: subscribeToLiveEvents(api, eventStream, onEvent),
  };
}

/** Closes the latest connection, and returns the fake time that passes until the next one opens. */
async function measureReconnectDelay(connections: Connection[]): Promise<number> {
  const closedAt = Date.now();
  connections.at(-1)?.close(null);
  await jest.advanceTimersToNextTimerAsync();
  return Date.now() - closedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
});

afterEach(() => {
  jest.useRealTimers();
  jest.mocked(Math.random).mockRestore();
});

test('an event split across chunks is delivered once', () => {
  const { connections, onEvent } = startSubscription();

  connections[0]?.sendText('data: {"topic":"sup');
  connections[0]?.sendText('port"}\n\n');

  expect(onEvent.mock.calls).toEqual([[{ topic: 'support' }]]);
});

test('the reconnect delay doubles up to its limit', async () => {
  const { connections } = startSubscription();
  const delays = [];

  for (let attempt = 0; attempt < 7; attempt += 1) delays.push(await measureReconnectDelay(connections));

  expect(delays).toEqual([750, 1500, 3000, 6000, 12_000, 22_500, 22_500]);
});

test('an event resets the reconnect delay', async () => {
  const { connections } = startSubscription();
  const initialDelay = await measureReconnectDelay(connections);

  connections.at(-1)?.sendText('data: {"topic":"all"}\n\n');

  expect(await measureReconnectDelay(connections)).toBe(initialDelay);
});

test('a connection that misses its heartbeat is replaced', async () => {
  const { connections } = startSubscription();

  await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS * 2);

  expect(connections).toHaveLength(2);
});

test('heartbeats keep a connection open', async () => {
  const { connections } = startSubscription();

  for (let heartbeat = 0; heartbeat < 4; heartbeat += 1) {
    await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);
    connections[0]?.sendText(':\n\n');
  }

  expect(connections).toHaveLength(1);
});

test('a 401 ends the session instead of reconnecting', async () => {
  const { connections, onUnauthorized } = startSubscription();

  connections[0]?.close(401);
  await jest.runAllTimersAsync();

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
  expect(connections).toHaveLength(1);
});

test('unsubscribing stops reconnection', async () => {
  const { connections, unsubscribe } = startSubscription();

  unsubscribe();
  await jest.runAllTimersAsync();

  expect(connections).toHaveLength(1);
});
