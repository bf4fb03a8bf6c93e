import { setTimeout as sleep } from 'node:timers/promises';
import { ConfigurationError } from '@buriti/server/config/settings';
import { execa } from 'execa';
import type { Lifecycle } from './lifecycle';
import { findFreePort, LOOPBACK_ADDRESS } from './network';

const POLL_INTERVAL_MS = 250;
const PREFERRED_PORTS = { webApp: 8081, nativeApp: 8111, console: 5173 };

/** Keeps Expo CLI from calling Expo's servers and from opening a browser. */
const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

interface BundlerCommand {
  workspace: string;
  executable: string;
  args: string[];
  environment: Record<string, string>;
}

function spawnBundler(
  lifecycle: Lifecycle,
  { workspace, executable, args, environment }: BundlerCommand,
): void {
  const subprocess = execa(executable, args, {
    cwd: new URL(`../../${workspace}`, import.meta.url),
    env: environment,
    preferLocal: true,
    // stdout carries the bundler's own address and progress. Build errors go to stderr.
    stdio: ['pipe', 'ignore', 'inherit'],
    cancelSignal: lifecycle.signal,
    reject: false,
  });
  const exit = subprocess.then(({ exitCode, signal }) => {
    lifecycle.requestShutdown(
      new ConfigurationError(`${executable} in ${workspace} exited with ${signal ?? `code ${exitCode}`}`),
    );
  });
  lifecycle.addCleanup(() => exit);
}

/** Polls `url` until its server accepts connections, and returns the response body. */
async function fetchWhenListening(url: URL | string, signal: AbortSignal): Promise<string> {
  for (;;) {
    // A signal of its own for each attempt, because fetch never removes its abort listener.
    const response = await fetch(url, { signal: AbortSignal.any([signal]) }).catch(() => null);
    if (response) return response.text();
    await sleep(POLL_INTERVAL_MS, undefined, { signal });
  }
}

/** Starts Metro for the browser build of the phone app, and returns its origin. */
export async function startWebAppBundler(lifecycle: Lifecycle): Promise<string> {
  const port = await findFreePort(PREFERRED_PORTS.webApp);
  spawnBundler(lifecycle, {
    workspace: 'dev/phone',
    executable: 'expo',
    args: ['start', '--localhost', '--port', String(port)],
    environment: EXPO_ENVIRONMENT,
  });
  return `http://${LOOPBACK_ADDRESS}:${port}`;
}

/** Starts Metro for the production entry point, and returns the address that Expo Go opens. */
export async function startNativeAppBundler(
  lifecycle: Lifecycle,
  lanAddress: string,
  apiUrl: string,
): Promise<string> {
  const port = await findFreePort(PREFERRED_PORTS.nativeApp);
  spawnBundler(lifecycle, {
    workspace: 'mobile',
    executable: 'expo',
    args: ['start', '--lan', '--port', String(port)],
    environment: {
      ...EXPO_ENVIRONMENT,
      REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
      APP_VARIANT: 'development',
      API_URL: apiUrl,
      SUPPORT_PHONE: '0800 000 0000',
    },
  });
  return `exp://${lanAddress}:${port}`;
}

/** Starts Vite, and returns the console's address. */
export async function startConsoleBundler(lifecycle: Lifecycle, apiUrl: string): Promise<string> {
  const port = await findFreePort(PREFERRED_PORTS.console);
  spawnBundler(lifecycle, {
    workspace: 'console',
    executable: 'vite',
    args: ['--host', LOOPBACK_ADDRESS, '--port', String(port), '--strictPort'],
    environment: { API_URL: apiUrl },
  });
  const url = `http://${LOOPBACK_ADDRESS}:${port}/console/`;
  await fetchWhenListening(url, lifecycle.signal);
  return url;
}

/** Metro builds on the first request, which would otherwise leave the first page load blank for a minute. */
export async function prebuildWebApp(appUrl: string, signal: AbortSignal): Promise<void> {
  const html = await fetchWhenListening(appUrl, signal);
  const bundlePath = /<script src="([^"]+\.bundle[^"]*)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`The page at ${appUrl} has no bundle script`);
  await fetchWhenListening(new URL(bundlePath, appUrl), signal);
}
