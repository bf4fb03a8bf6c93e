import { test } from '@playwright/test';
import { execa } from 'execa';
import { APP_EXPORT_DIRECTORY, DEV_PHONE_DIRECTORY } from './appServer';

test('export the phone app for the browser', async () => {
  if (process.env.APP_EXPORT_DIR) return;
  await execa('expo', ['export', '--platform', 'web', '--output-dir', APP_EXPORT_DIRECTORY], {
    cwd: DEV_PHONE_DIRECTORY,
    preferLocal: true,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
});
