import type { ExpoConfig } from 'expo/config';
import { describe, expect, test } from 'vitest';
import { RELEASE_SETTINGS, runExpo } from './phoneBuild';

interface XmlElement {
  $: Record<string, string>;
}

/** The config with every plugin applied to the native files. */
interface IntrospectedConfig extends Omit<ExpoConfig, '_internal' | 'locales'> {
  locales: Record<string, { ios: Record<string, string> }>;
  _internal: {
    modResults: {
      ios: { infoPlist: Record<string, unknown>; entitlements: object };
      android: {
        manifest: {
          manifest: {
            'uses-permission': XmlElement[];
            application: [XmlElement & { 'meta-data': XmlElement[] }];
          };
        };
      };
    };
  };
}

const OPTIONAL_SETTINGS = {
  APP_ID: 'br.com.example.saude',
  BUILD_NUMBER: '42',
  ANDROID_MAPS_KEY: 'example-maps-key',
  SENTRY_DSN: 'https://key@sentry.example/1',
};

async function introspectConfig(overrides: Record<string, string>): Promise<IntrospectedConfig> {
  const { stdout } = await runExpo(['config', '--type', 'introspect', '--json'], overrides);
  return JSON.parse(stdout) as IntrospectedConfig;
}

const config = await introspectConfig(OPTIONAL_SETTINGS);
const { infoPlist, entitlements } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;
const [application] = manifest.application;
const usageDescriptionKeys = Object.keys(infoPlist)
  .filter((key) => key.endsWith('UsageDescription'))
  .sort();

describe('build settings', () => {
  test.each([
    ['API_URL', ''],
    ['API_URL', 'http://api.buriti.example'],
    ['SUPPORT_PHONE', ''],
  ])('a release fails when %s is "%s"', async (name, value) => {
    await expect(runExpo(['config'], { [name]: value })).rejects.toThrow(`at ${name}`);
  });

  test('the app receives them', () => {
    expect(config.extra?.settings).toEqual({
      apiUrl: RELEASE_SETTINGS.API_URL,
      supportPhone: RELEASE_SETTINGS.SUPPORT_PHONE,
      sentryDsn: OPTIONAL_SETTINGS.SENTRY_DSN,
      hasMapsKey: true,
      appVersion: config.version,
    });
  });

  test('they set the identifiers of both platforms', () => {
    expect(config).toMatchObject({
      scheme: 'buriti',
      ios: { bundleIdentifier: OPTIONAL_SETTINGS.APP_ID, buildNumber: '42' },
      android: { package: OPTIONAL_SETTINGS.APP_ID, versionCode: 42 },
    });
  });

  test('without a Maps key the app is told to hide the map', async () => {
    const { extra } = await introspectConfig({ ANDROID_MAPS_KEY: '' });
    expect(extra?.settings).toMatchObject({ hasMapsKey: false });
  });
});

describe('Android', () => {
  test('requests only the permissions that the app uses', () => {
    const permissions = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']?.replace('android.permission.', ''));
    expect(permissions.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('backs up nothing', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  test('allows https only', () => {
    expect(application.$['android:usesCleartextTraffic']).toBe('false');
  });

  test('has the Maps key', () => {
    expect(application['meta-data']).toContainEqual({
      $: {
        'android:name': 'com.google.android.geo.API_KEY',
        'android:value': OPTIONAL_SETTINGS.ANDROID_MAPS_KEY,
      },
    });
  });
});

describe('iOS', () => {
  test('declares only the permissions that the app uses', () => {
    expect(usageDescriptionKeys).toEqual([
      'NSCalendarsUsageDescription',
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test.each(['pt-BR', 'en'])('explains every permission in %s', (language) => {
    expect(Object.keys(config.locales[language]?.ios ?? {}).sort()).toEqual(usageDescriptionKeys);
  });

  test('has no entitlement', () => {
    expect(entitlements).toEqual({});
  });

  test('allows https only', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test('the privacy manifest declares no tracking', () => {
    expect(config.ios?.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
    });
  });

  test.each([
    ['PurchaseHistory', true],
    ['EmailAddress', true],
    ['OtherUserContent', true],
    ['UserID', true],
    ['Health', true],
    ['CoarseLocation', false],
    ['CrashData', false],
  ])('the privacy manifest declares %s with linked = %s', (dataType, isLinked) => {
    expect(config.ios?.privacyManifests?.NSPrivacyCollectedDataTypes).toContainEqual(
      expect.objectContaining({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: isLinked,
      }),
    );
  });
});
