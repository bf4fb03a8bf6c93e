import Constants from 'expo-constants';
import type { Settings } from './settings';

/** Returns the settings that app.config.ts validated and embedded at build time. */
export function readBuildSettings(): Settings {
  const settings = Constants.expoConfig?.extra?.settings as Settings | undefined;
  if (!settings) throw new Error('The Expo config has no extra.settings');
  return settings;
}
