import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { ConfigurationError } from '@buriti/server/config/settings';
import { program } from 'commander';
import { startBackend } from './launcher/backend';
import {
  prebuildWebApp,
  startConsoleBundler,
  startNativeAppBundler,
  startWebAppBundler,
} from './launcher/bundlers';
import { Lifecycle } from './launcher/lifecycle';
import { findFreePort, LOOPBACK_ADDRESS, selectLanAddress } from './launcher/network';
import { startPortal } from './portal/portal';
import { dropDatabase, ensureDatabase } from './postgres';

const DATABASE_NAME = 'buriti_dev';
const PREFERRED_PORTS = { api: 3000, portal: 4000 };

interface LaunchOptions {
  lan?: boolean;
  reset?: boolean;
}

async function startServices(lifecycle: Lifecycle, options: LaunchOptions): Promise<void> {
  const host = options.lan ? selectLanAddress(networkInterfaces()) : LOOPBACK_ADDRESS;
  if (options.reset) await dropDatabase(DATABASE_NAME);
  const databaseUrl = await ensureDatabase(DATABASE_NAME);
  console.log('Starting Buriti. The first run takes a minute or two to build the app.');

  const appUrl = await startWebAppBundler(lifecycle);
  const port = await findFreePort(PREFERRED_PORTS.api);
  const { apiUrl, inbox } = await startBackend(lifecycle, { databaseUrl, host, port, appUrl });
  const [consoleUrl, expoGoUrl] = await Promise.all([
    startConsoleBundler(lifecycle, apiUrl),
    options.lan ? startNativeAppBundler(lifecycle, host, apiUrl) : null,
    prebuildWebApp(appUrl, lifecycle.signal),
  ]);

  const portal = await startPortal({
    port: await findFreePort(PREFERRED_PORTS.portal),
    messages: inbox.messages,
    links: { appUrl: `${appUrl}/?api=${apiUrl}`, apiUrl, consoleUrl, expoGoUrl },
  });
  lifecycle.addCleanup(() => portal.stop());
  console.log(`\nBuriti is ready at ${portal.url}\nPress Ctrl-C to stop.`);
}

const options = program
  .name('npm run dev --')
  .option('--lan', 'listen on the local network, for the app on your own phone')
  .option('--reset', `drop the ${DATABASE_NAME} database and seed it again`)
  .parse()
  .opts<LaunchOptions>();

const lifecycle = new Lifecycle();
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => lifecycle.requestShutdown());

await startServices(lifecycle, options).catch((error: unknown) => lifecycle.requestShutdown(error));
if (!lifecycle.signal.aborted) await once(lifecycle.signal, 'abort');

const { failure } = lifecycle;
if (failure) console.error(failure instanceof ConfigurationError ? failure.message : failure);
await lifecycle.runCleanups();
process.exit(failure ? 1 : 0);
