// Expo compiles only this file. tsx lets it import other TypeScript files.
import 'tsx/cjs';
import { blue } from '@buriti/contracts/tokens';
import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';
import { parseBuildEnvironment } from './config/buildEnvironment';
import { ANDROID_PERMISSIONS, BLOCKED_ANDROID_PERMISSIONS, PERMISSION_TEXTS } from './config/permissions';
import { listPlugins } from './config/plugins';
import { PRIVACY_MANIFEST } from './config/privacyManifest';
import { withBackupExclusion } from './config/withBackupExclusion';
import { version } from './package.json';
import type { Settings } from './src/config/settings';

const environment = parseBuildEnvironment(process.env);

const settings: Settings = {
  apiUrl: environment.API_URL,
  supportPhone: environment.SUPPORT_PHONE,
  appVersion: version,
  hasMapsKey: environment.ANDROID_MAPS_KEY !== undefined,
  sentryDsn: environment.SENTRY_DSN,
};

const config: ExpoConfig = {
  name: 'Buriti',
  slug: 'buriti',
  scheme: 'buriti',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: blue[600],
  icon: './assets/icon.png',
  locales: { 'pt-BR': { ios: PERMISSION_TEXTS['pt-BR'] }, en: { ios: PERMISSION_TEXTS.en } },
  ios: {
    bundleIdentifier: environment.APP_ID,
    buildNumber: String(environment.BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: PRIVACY_MANIFEST,
    infoPlist: {
      ...PERMISSION_TEXTS['pt-BR'],
      CFBundleDevelopmentRegion: 'pt-BR',
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: environment.APP_VARIANT === 'development',
      },
    },
  },
  android: {
    package: environment.APP_ID,
    versionCode: environment.BUILD_NUMBER,
    allowBackup: false,
    permissions: ANDROID_PERMISSIONS,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: blue[700],
    },
  },
  plugins: listPlugins(environment),
  extra: { settings },
};

// expo-notifications always adds the push entitlement, but reminders are local notifications.
export default withEntitlementsPlist(withBackupExclusion(config), (modConfig) => {
  delete modConfig.modResults['aps-environment'];
  return modConfig;
});
