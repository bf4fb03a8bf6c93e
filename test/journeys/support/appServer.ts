import { execa } from 'execa';
import express from 'express';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

const DEV_PHONE_DIRECTORY = path.join(import.meta.dirname, '../../../dev/phone');
/** APP_EXPORT_DIR names an existing export, which skips the build. */
const APP_EXPORT_DIRECTORY = process.env.APP_EXPORT_DIR || path.join(DEV_PHONE_DIRECTORY, 'dist');

/** Builds the minified web export. */
export async function exportApp(): Promise<void> {
  if (process.env.APP_EXPORT_DIR) return;
  await execa('expo', ['export', '--platform', 'web', '--output-dir', APP_EXPORT_DIRECTORY], {
    cwd: DEV_PHONE_DIRECTORY,
    preferLocal: true,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Serves the phone app's web export on a free loopback port. */
export async function startAppServer() {
  const server = express().use(express.static(APP_EXPORT_DIRECTORY)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop(): void {
      server.close().closeAllConnections();
    },
  };
}
