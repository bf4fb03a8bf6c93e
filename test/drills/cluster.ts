import { paymentApi } from '@buriti/contracts/api/payments';
import pg from 'pg';
import { expect, onTestFinished } from 'vitest';
import { startServerProcess } from '../support/serverProcess';
import { startTestStack } from '../support/stack';
import { startTcpProxy } from './tcpProxy';

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

async function startDatabaseProxy(databaseUrl: string) {
  const { host, port, user, password, database } = new pg.Client(databaseUrl);
  const proxy = await startTcpProxy(
    host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  const credentials = [user, password].map((part) => encodeURIComponent(part ?? '')).join(':');
  return { ...proxy, url: `postgres://${credentials}@127.0.0.1:${proxy.port}/${database}` };
}

/**
 * Starts two server processes, with their job workers, for the current test. The stack's own server gets no
 * request and runs no job: it only provides the services, and a database connection that no drill cuts.
 */
export async function startCluster() {
  const stack = await startTestStack();
  const databaseProxy = await startDatabaseProxy(stack.database.url);
  const smtpProxy = await startTcpProxy({ host: '127.0.0.1', port: stack.inbox.port });
  onTestFinished(async () => {
    databaseProxy.stop();
    smtpProxy.stop();
    await stack.stop();
  });
  const environment = {
    ...stack.environment,
    DATABASE_URL: databaseProxy.url,
    SMTP_URL: `smtp://127.0.0.1:${smtpProxy.port}`,
  };

  async function startServer() {
    const server = await startServerProcess({ entry: 'source', environment });
    onTestFinished(async () => {
      await server.kill();
      expect(server.logLines.filter((line) => line.includes('"level":"error"'))).toEqual([]);
    });
    return server;
  }
  const servers = await Promise.all([startServer(), startServer()]);
  stack.gateway.webhooks.urls = servers.map(({ url }) => url + paymentApi.receiveWebhook.path);
  return { stack, servers, databaseProxy, smtpProxy };
}
