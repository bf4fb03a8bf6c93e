import { once } from 'node:events';
import { createServer, type RequestListener, type ServerOptions } from 'node:http';
import type { AddressInfo } from 'node:net';
import { ConfigurationError } from './config/settings';

const DRAIN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 50;
// Longer than the 60 s that common load balancers keep an idle connection, so that they close it first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface HttpServer {
  port: number;
  /** Stops accepting connections and waits up to `drainTimeoutMs` for in-flight requests. */
  close(drainTimeoutMs?: number): Promise<void>;
}

export async function startHttpServer(
  listener: RequestListener,
  host: string,
  port: number,
  options: ServerOptions = {},
): Promise<HttpServer> {
  const server = createServer({ ...options, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, listener);
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    throw new ConfigurationError(`Cannot listen on HOST ${host}, PORT ${port}: ${String(error)}`);
  }

  return {
    port: (server.address() as AddressInfo).port,
    async close(drainTimeoutMs = DRAIN_TIMEOUT_MS) {
      // close() alone keeps a busy keep-alive connection open after its response ends.
      const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      const drainTimer = setTimeout(() => server.closeAllConnections(), drainTimeoutMs);
      server.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
      await new Promise((resolve) => server.close(resolve));
      clearInterval(idleTimer);
      clearTimeout(drainTimer);
    },
  };
}
