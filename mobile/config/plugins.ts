import { blue, darkColors } from '@buriti/contracts/tokens';
import type { ExpoConfig } from 'expo/config';
import type { BuildEnvironment } from './buildEnvironment';

export function listPlugins(environment: BuildEnvironment): ExpoConfig['plugins'] {
  // `false` removes the usage description that a plugin adds by default.
  const plugins: ExpoConfig['plugins'] = [
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
    // The system's add-event screen needs a permission only before iOS 17.
    [
      'expo-calendar',
      { writeOnlyAccess: true, writeOnlyCalendarPermission: false, remindersPermission: false },
    ],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: ['pt-BR', 'en'] }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: blue[600] }],
    // Its backup rules also exclude the token and the cache from Android's device-to-device transfer.
    ['expo-secure-store', { configureAndroidBackup: true, faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: blue[700],
        dark: { backgroundColor: darkColors.page },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: environment.ANDROID_MAPS_KEY }],
  ];
  // This plugin uploads source maps, and fails the native build if it has no project to upload to.
  if (environment.SENTRY_PROJECT) {
    plugins.push([
      '@sentry/react-native/expo',
      { organization: environment.SENTRY_ORG, project: environment.SENTRY_PROJECT },
    ]);
  }
  return plugins;
}
