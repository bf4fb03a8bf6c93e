import { eventApi, HEARTBEAT_INTERVAL_MS, type LiveEvent } from '@buriti/contracts/api/events';
import { createParser } from 'eventsource-parser';
import type { EventStream } from '../device/eventStream';
import type { ApiClient } from './client';

const SILENCE_TIMEOUT_MS = HEARTBEAT_INTERVAL_MS * 1.5;
const INITIAL_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** Exponential back-off with jitter, so that phones do not all reconnect at once after a server restart. */
function getReconnectDelay(failureCount: number): number {
  const maxDelay = Math.min(INITIAL_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return (maxDelay * (1 + Math.random())) / 2;
}

/** Keeps the event stream connected until the returned function is called or the session is revoked. */
export function subscribeToLiveEvents(
  api: ApiClient,
  eventStream: EventStream,
  onEvent: (event: LiveEvent) => void,
): () => void {
  let isSubscribed = true;
  let failureCount = 0;
  let connection = new AbortController();
  // The silence watchdog while connected, the reconnect delay otherwise.
  let timer: ReturnType<typeof setTimeout> | undefined;

  function replaceTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    if (isSubscribed) timer = setTimeout(callback, delayMs);
  }

  function restartWatchdog(): void {
    replaceTimer(() => connection.abort(), SILENCE_TIMEOUT_MS);
  }

  function unsubscribe(): void {
    isSubscribed = false;
    clearTimeout(timer);
    connection.abort();
  }

  async function connect(): Promise<void> {
    connection = new AbortController();
    const parser = createParser({
      onEvent: ({ data }) => {
        failureCount = 0;
        onEvent(JSON.parse(data) as LiveEvent);
      },
    });
    restartWatchdog();

    const status = await eventStream.read(
      api.getRequestTarget(eventApi.streamEvents),
      connection.signal,
      (text) => {
        restartWatchdog();
        parser.feed(text);
      },
    );

    if (status === 401) {
      unsubscribe();
      api.createFailure(eventApi.streamEvents, status, null);
      return;
    }
    replaceTimer(() => void connect(), getReconnectDelay(failureCount));
    failureCount += 1;
  }

  void connect();
  return unsubscribe;
}
