import { execa } from 'execa';
import path from 'node:path';

const MOBILE_DIRECTORY = path.join(import.meta.dirname, '../../mobile');

export const RELEASE_SETTINGS = {
  APP_VARIANT: 'release',
  API_URL: 'https://api.buriti.example',
  SUPPORT_PHONE: '0800 123 4567',
};

/** Runs the Expo CLI offline on the phone app's production entry. `overrides` replace build settings. */
export function runExpo(args: string[], overrides: Record<string, string> = {}) {
  return execa('expo', args, {
    cwd: MOBILE_DIRECTORY,
    preferLocal: true,
    env: {
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      ...RELEASE_SETTINGS,
      ...overrides,
    },
  });
}
